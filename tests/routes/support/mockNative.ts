import { createHash as mockHash } from 'node:crypto';
import * as mockFs from 'node:fs';

import { phone as mockPhone } from './phone';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'NativePdf');
jest.mock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `protocolquizstudy://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: `${mockPhone().root}/documents` } },
  ios: { excludeFromBackupKey: async (path) => void mockPhone().excludedFromBackup.push(path) },
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone().keyValues.get(key) ?? null,
  setItem: async (key, value) => void mockPhone().keyValues.set(key, value),
  removeItem: async (key) => void mockPhone().keyValues.delete(key),
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => Uint8Array.from(mockHash(algorithm).update(bytes).digest()).buffer,
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        localUri: `file://${process.cwd()}/assets/generated/sample-protocol.pdf`,
      }),
    }),
  },
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { root, nextPick } = mockPhone();
    const copy = `${root}/cache/DocumentPicker/picked.pdf`;
    mockFs.mkdirSync(`${root}/cache/DocumentPicker`, { recursive: true });
    mockFs.writeFileSync(copy, nextPick!);
    return {
      canceled: false,
      assets: [{ name: 'protocol.pdf', size: nextPick!.length, uri: `file://${copy}` }],
    };
  },
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone().online }),
  addNetworkStateListener(listener) {
    mockPhone().networkListeners.add(listener);
    return { remove: () => mockPhone().networkListeners.delete(listener) };
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: async () => ({ status: mockPhone().notificationsAllowed ? 'granted' : 'denied' }),
  scheduleNotificationAsync: async ({ identifier, trigger }) =>
    mockPhone().notifications.set(identifier, trigger),
  cancelAllScheduledNotificationsAsync: async () => mockPhone().notifications.clear(),
}));
