import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = join(__dirname, '..');
const projectDirectory = mkdtempSync(join(tmpdir(), 'stock-orders-prebuild-'));

function readOutput(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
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

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets'])
    if (existsSync(join(ROOT_DIRECTORY, name)))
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
  expect(infoPlist.match(/(?<=NS)\w+(?=UsageDescription)/g).sort()).toEqual([
    'Camera',
    'Contacts',
    'PhotoLibrary',
  ]);
  expect(infoPlist).not.toMatch(/Allow \$\(PRODUCT_NAME\)|UIFileSharingEnabled/);
});
