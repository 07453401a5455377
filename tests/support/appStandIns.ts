/** What the stores need of a phone, for tests that run them in Node. Hand each to `vi.mock`. */
export const stored = new Map<string, string>();
export const network = { online: true };

export const asyncStorageModule = {
  default: {
    getItem: async (key: string) => stored.get(key) ?? null,
    setItem: async (key: string, value: string) => void stored.set(key, value),
    removeItem: async (key: string) => void stored.delete(key),
  },
};
export const networkModule = { isOnline: async () => network.online };
export const reactNativeModule = { Platform: { OS: 'web' } };
