/** Empty on web unless set, where the backend serves the app and so shares its origin. */
export function apiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? '';
}
