import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.stockorders.manager';

const config: ExpoConfig = {
  name: 'Stock Orders',
  slug: 'stock-orders-manager',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  android: { package: APPLICATION_ID },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
};

export default config;
