import fs from 'node:fs';
import { join } from 'node:path';
import { render, screen, waitFor } from '@testing-library/react-native';
import { SetUpCard } from '../src/ui/screens/home/SetUpCard';
import { fakeSqlite } from './fake-expo-storage';
import { PhoneApp, fillField, pressButton } from './phone-app';

jest.mock('../src/ui/screens/home/SetUpCard', () => ({
  SetUpCard: jest.fn(jest.requireActual('../src/ui/screens/home/SetUpCard').SetUpCard),
}));

const SplashScreen = jest.requireMock('expo-splash-screen');
const databaseDirectory = fakeSqlite.defaultDatabaseDirectory;

beforeEach(() => SplashScreen.hide.mockClear());

test("starts in the region's currency, and finds the company again after a restart", async () => {
  await render(<PhoneApp />);
  expect(await screen.findByRole('button', { name: /Sales this month/ })).toHaveTextContent(/£0\.00/);
  await pressButton('Set up your company');
  await fillField('Company name', 'Harbour Goods');
  await pressButton('Save');
  await screen.findByText('Harbour Goods');
  await screen.unmount();

  await render(<PhoneApp />);
  expect(await screen.findByText('Harbour Goods')).toBeOnTheScreen();
});

test('keeps the splash screen until the database is open and Home is mounted', async () => {
  const { openDatabaseAsync } = fakeSqlite;
  let resumeOpening;
  const openingGate = new Promise((resolve) => (resumeOpening = resolve));
  jest
    .spyOn(fakeSqlite, 'openDatabaseAsync')
    .mockImplementationOnce((...parameters) => openingGate.then(() => openDatabaseAsync(...parameters)));

  await render(<PhoneApp />);
  await waitFor(() => expect(fakeSqlite.openDatabaseAsync).toHaveBeenCalled());
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  resumeOpening();
  await screen.findByText('Set up your company');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('offers recovery for a database that fails to open, and leaves its file unchanged', async () => {
  const databasePath = join(databaseDirectory, 'stock-orders.db');
  const damagedContent = 'not a database'.repeat(100);
  fs.mkdirSync(databaseDirectory, { recursive: true });
  fs.writeFileSync(databasePath, damagedContent);

  await render(<PhoneApp />);
  await pressButton('Try again');
  expect(await screen.findByText('Your records could not be opened')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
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
