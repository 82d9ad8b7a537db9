import type { ExpoConfig } from 'expo/config';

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
  cameraPermission: 'The camera scans barcodes and takes photos of your products, logo and stamp.',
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
  plugins: [
    ['expo-camera', { ...CAMERA_OPTIONS, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        ...CAMERA_OPTIONS,
        photosPermission: 'The picture that you choose becomes a product photo, your logo or your stamp.',
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'The contact that you choose fills in a customer’s or supplier’s details.' },
    ],
    'expo-mail-composer',
    './plugins/with-android-permissions.ts',
    './plugins/with-icloud-exclusion.ts',
  ],
};

export default config;
