import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'org.protocolquizstudy.app';
const MAROON = '#7A1F2B';

const config: ExpoConfig = {
  name: 'Protocol Quiz Study',
  slug: 'protocol-quiz-study',
  scheme: 'protocolquizstudy',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: MAROON },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/brand/icon.png', themeColor: MAROON, lang: 'en' },
  plugins: [
    'expo-router',
    '@config-plugins/react-native-pdf',
    ['expo-splash-screen', { image: './assets/brand/mark.png', imageWidth: 220, backgroundColor: MAROON }],
  ],
};

export default config;
