import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import permissionTexts from './src/ui/i18n/translations/permissions.json';

const APPLICATION_ID = 'app.stockorders.manager';
const SPLASH_IMAGE_PATH = './assets/splash.png';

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
  version,
  icon: './assets/icon.png',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: '#0B6B5D',
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  locales: permissionTexts,
  experiments: { reactCompiler: true },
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
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE_PATH,
        imageWidth: 144,
        backgroundColor: '#F4F6F5',
        dark: { image: SPLASH_IMAGE_PATH, backgroundColor: '#0E1413' },
      },
    ],
    './plugins/with-android-permissions.ts',
    './plugins/with-icloud-exclusion.ts',
  ],
};

export default config;
