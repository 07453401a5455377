export const storageKeys = {
  preferences: 'study.preferences',
} as const;
