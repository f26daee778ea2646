import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BLACK = '#000000';
const APP_ID = 'app.drillwright.coach';

/** AsyncStorage stops at 6 MB on Android unless told otherwise, and ten seasons need more. */
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' } as const;

const config: ExpoConfig = {
  name: 'Drillwright',
  slug: 'drillwright',
  scheme: 'drillwright',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BLACK },
    // The roster stays out of device backups; it comes back from the server.
    allowBackup: false,
    // Expo's template requests these. Files go through the system picker and share sheet, which need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: BLACK }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The UI is English only, and a mirrored layout would misplace the designer's absolutely positioned objects.
    ['expo-localization', { supportsRTL: false }],
  ],
};

export default withGradleProperties(config, (gradle) => {
  const others = gradle.modResults.filter(
    (line) => line.type !== 'property' || line.key !== STORAGE_SIZE.key,
  );
  return { ...gradle, modResults: [...others, STORAGE_SIZE] };
});
