import fs from 'node:fs';
import { join } from 'node:path';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '..';
import { SetUpCard } from '../src/ui/screens/home/SetUpCard';
import { fakeSqlite, rootDirectory } from './fake-expo-storage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./fake-expo-storage').fakeFileSystem);
jest.mock('expo-sqlite', () => jest.requireActual('./fake-expo-storage').fakeSqlite);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));
jest.mock('../src/ui/screens/home/SetUpCard', () => ({
  SetUpCard: jest.fn(jest.requireActual('../src/ui/screens/home/SetUpCard').SetUpCard),
}));

configure({ asyncUtilTimeout: 30_000 });

const [[PhoneApp]] = registerRootComponent.mock.calls;
const databaseDirectory = fakeSqlite.defaultDatabaseDirectory;

afterEach(() => fs.rmSync(rootDirectory, { recursive: true, force: true }));

async function pressButton(label) {
  await fireEvent.press(await screen.findByText(label));
}

test("starts in the region's currency, and finds the company again after a restart", async () => {
  await render(<PhoneApp />);
  expect(await screen.findByRole('button', { name: /Sales this month/ })).toHaveTextContent(/£0\.00/);
  await pressButton('Set up your company');
  await fireEvent.changeText(await screen.findByLabelText('Company name'), 'Harbour Goods');
  await pressButton('Save');
  await screen.findByText('Harbour Goods');
  await screen.unmount();

  await render(<PhoneApp />);
  expect(await screen.findByText('Harbour Goods')).toBeOnTheScreen();
});

test('offers recovery for a database that fails to open, and leaves its file unchanged', async () => {
  const databasePath = join(databaseDirectory, 'stock-orders.db');
  const damagedContent = 'not a database'.repeat(100);
  fs.mkdirSync(databaseDirectory, { recursive: true });
  fs.writeFileSync(databasePath, damagedContent);

  await render(<PhoneApp />);
  await pressButton('Try again');
  expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();
  expect(fs.readFileSync(databasePath, 'utf8')).toBe(damagedContent);
});

test('restarts the screens after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await SetUpCard.withImplementation(
    () => {
      throw new Error('injected failure');
    },
    async () => {
      await render(<PhoneApp />);
      expect(await screen.findByText(/Nothing has been erased.*injected failure/s)).toBeOnTheScreen();
    },
  );
  consoleError.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Set up your company')).toBeOnTheScreen();
});
