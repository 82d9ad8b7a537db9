import fs from 'node:fs';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '..';
import { rootDirectory } from './fake-expo-storage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./fake-expo-storage').fakeFileSystem);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('./fake-expo-storage').fakeSqlite);
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

configure({ asyncUtilTimeout: 30_000 });

// Queries and timers run on their own schedule, so an update outside `act` is expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true, force: true }));

/** The root component of the phone entry point, with the Expo adapters over fake native modules. */
export const [[PhoneApp]] = registerRootComponent.mock.calls;

/** Finds the control by its label or text, because a query by role is slow and counts an icon's glyph as text. */
export async function pressButton(name) {
  const button = await waitFor(() => {
    const element = screen.queryByLabelText(name) ?? screen.getAllByText(name).at(-1);
    for (let node = element; node.parent; node = node.parent) expect(node).toBeEnabled();
    return element;
  });
  await fireEvent.press(button);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
