import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'com.fieldvouch.app';
// Expo cannot import TypeScript from this file. These equal `colors` in constants/theme.ts.
const PRIMARY_COLOR = '#2e78b7';
const BACKGROUND_COLOR = '#f3f4f6';

const config: ExpoConfig = {
  name: 'Fieldvouch',
  slug: 'fieldvouch',
  scheme: 'fieldvouch',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  backgroundColor: BACKGROUND_COLOR,
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Keeps inspection records out of the user's personal cloud backup.
    allowBackup: false,
    // Without it, Android 12 and later can deliver a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and the libraries' own manifests declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission:
          'Fieldvouch uses the camera to photograph what you find on an inspection.',
        microphonePermission: false,
        recordAudioAndroid: false,
        // Omits Google's ML Kit. It takes effect only with `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldvouch records where you start a job, answer a step, take a photo or sign, to show that the work was done on site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-router', { sitemap: false }],
    // Its rules also exclude the token, database and photos from a phone-to-phone transfer.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

// expo-notifications always adds the push entitlement. The app shows only local notifications, and
// without the entitlement it can be signed by a team that has no push capability.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});
