import { join } from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Overrides the main manifest's removal of INTERNET in debug builds, so that a release needs no switch. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const path = join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'AndroidManifest.xml',
        );
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION]);
        const attributes = { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' };
        (document.manifest['uses-permission'] ??= []).push({ $: attributes });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, document);
      }
      return modConfig;
    },
  ]);

/** Taking a photo needs the storage permission only below Android 10, which is API level 29. */
const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? [])
      if (attributes['android:name'] === STORAGE_PERMISSION)
        Object.assign(attributes, { 'android:maxSdkVersion': '28' });
    return modConfig;
  });

const withAndroidPermissions: ConfigPlugin = (config) => withLegacyStorageLimit(withDebugInternet(config));

export default withAndroidPermissions;
