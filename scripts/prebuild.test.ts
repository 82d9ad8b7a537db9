import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decode } from 'fast-png';
import { dependencies, version } from '../package.json';
import { LANGUAGES } from '../src/ui/i18n/languages';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/theme/colors';

const ROOT_DIRECTORY = join(__dirname, '..');
const projectDirectory = mkdtempSync(join(tmpdir(), 'stock-orders-prebuild-'));

function readOutput(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readImage(path) {
  return decode(readFileSync(join(projectDirectory, path)));
}

function readAndroidResource(path) {
  return readOutput(`android/app/src/main/res/${path}`);
}

function readManifest(sourceSet) {
  return readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)].map(
    ([element, name]) => ({
      name,
      element,
      isRemoved: element.includes('tools:node="remove"'),
    }),
  );
}

function listUsageDescriptions(text) {
  return text.match(/(?<=NS)\w+(?=UsageDescription)/g).sort();
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets', 'src/ui/i18n/translations'])
    cpSync(join(ROOT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'run-expo.ts'), 'prebuild', projectDirectory, '--no-install'],
    { stdio: 'pipe' },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('an Android release holds only the permissions that a feature uses', () => {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(projectDirectory, path)))
    .map(readOutput);
  const permissions = [readManifest('main'), ...libraryManifests].flatMap(listPermissions);
  const grantedNames = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoved } of permissions) if (isRemoved) grantedNames.delete(name);
  expect([...grantedNames].sort()).toEqual(['CAMERA', 'READ_CONTACTS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  expect(permissions.find(({ name }) => name === 'WRITE_EXTERNAL_STORAGE').element).toContain(
    'maxSdkVersion="28"',
  );
});

test.each(['debug', 'debugOptimized'])('an Android %s build can reach Metro', (sourceSet) => {
  const { element } = listPermissions(readManifest(sourceSet)).find(({ name }) => name === 'INTERNET');
  expect(element).toContain('tools:node="replace"');
});

test('Android’s cloud backup is off', () => {
  expect(readManifest('main')).toMatch(/<application [^>]*android:allowBackup="false"/);
});

test('iOS excludes the directory of expo-sqlite from iCloud backup before React Native starts', () => {
  expect(readOutput('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
  expect(readOutput('ios/StockOrders/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*= ReactNativeDelegate\(\)/s,
  );
});

test('iOS explains only the permissions that a feature uses, and does not expose the documents', () => {
  const infoPlist = readOutput('ios/StockOrders/Info.plist');
  expect(listUsageDescriptions(infoPlist)).toEqual(['Camera', 'Contacts', 'PhotoLibrary']);
  expect(infoPlist).not.toMatch(/Allow \$\(PRODUCT_NAME\)|UIFileSharingEnabled/);
});

test.each(Object.keys(LANGUAGES))('iOS has the permission texts in %s', (language) => {
  const texts = readOutput(`ios/StockOrders/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(listUsageDescriptions(texts)).toEqual(
    listUsageDescriptions(readOutput('ios/StockOrders/Info.plist')),
  );
});

test('both projects have the app name and the version of package.json', () => {
  expect(readAndroidResource('values/strings.xml')).toContain('<string name="app_name">Stock Orders<');
  expect(readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  const infoPlist = readOutput('ios/StockOrders/Info.plist').replace(/>\s+</g, '><');
  expect(infoPlist).toContain('CFBundleDisplayName</key><string>Stock Orders<');
  expect(infoPlist).toContain(`CFBundleShortVersionString</key><string>${version}<`);
});

test('the iOS icon is 1024 pixels square and has no alpha channel', () => {
  const { width, height, channels, data } = readImage(
    'ios/StockOrders/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  );
  expect({ width, height, channels }).toEqual({ width: 1024, height: 1024, channels: 3 });
  expect(`#${Buffer.from(data.subarray(0, 3)).toString('hex').toUpperCase()}`).toBe(LIGHT_COLORS.primary);
});

test.each(['foreground', 'monochrome'])(
  'the Android icon has a %s layer within the safe zone',
  (layerName) => {
    expect(readAndroidResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layerName} `);
    const { width, channels, data } = readImage(`assets/android-${layerName}.png`);
    let maxRadius = 0;
    for (let pixelIndex = 0; pixelIndex < data.length / channels; pixelIndex++)
      if (data[(pixelIndex + 1) * channels - 1] > 0)
        maxRadius = Math.max(
          maxRadius,
          Math.hypot((pixelIndex % width) - width / 2, pixelIndex / width - width / 2),
        );
    expect(maxRadius).toBeGreaterThan(0);
    expect((2 * maxRadius) / width).toBeLessThan(66 / 108);
  },
);

test('the icon and splash backgrounds are those of the theme', () => {
  const lightColors = readAndroidResource('values/colors.xml');
  expect(lightColors).toContain(`"iconBackground">${LIGHT_COLORS.primary}<`);
  expect(lightColors).toContain(`"splashscreen_background">${LIGHT_COLORS.background}<`);
  expect(readAndroidResource('values-night/colors.xml')).toContain(
    `"splashscreen_background">${DARK_COLORS.background}<`,
  );
  const { colors } = JSON.parse(
    readOutput('ios/StockOrders/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
  );
  expect(colors.map(({ appearances }) => appearances?.[0].value)).toEqual([undefined, 'dark']);
});
