import type { ExpoConfig } from 'expo/config';
import permissionTexts from './src/ui/i18n/translations/permissions.json';

const APPLICATION_ID = 'app.stockorders.manager';

/** Declared by the project template or a library. Debug builds get INTERNET back, to reach Metro. */
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

const CAMERA_OPTIONS = {
  cameraPermission: permissionTexts.en.ios.NSCameraUsageDescription,
  microphonePermission: false,
};

const config: ExpoConfig = {
  name: 'Stock Orders',
  slug: 'stock-orders-manager',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  locales: permissionTexts,
  plugins: [
    ['expo-camera', { ...CAMERA_OPTIONS, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        ...CAMERA_OPTIONS,
        photosPermission: permissionTexts.en.ios.NSPhotoLibraryUsageDescription,
      },
    ],
    ['expo-contacts', { contactsPermission: permissionTexts.en.ios.NSContactsUsageDescription }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: true }],
    'expo-mail-composer',
    './plugins/with-android-permissions.ts',
    './plugins/with-icloud-exclusion.ts',
  ],
};

export default config;
