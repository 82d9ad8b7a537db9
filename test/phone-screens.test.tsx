import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { PhoneApp, fillField, pressButton } from './phone-app';

const BARCODE = '4006381333931';

/** The buttons that lead from Home to a screen, and a text that the screen shows once its records have loaded. */
const SCREEN_PATHS = [
  [['Categories'], 'No categories yet'],
  [['Movements'], 'Enamel mug'],
  [['Sales orders'], '£30.00'],
  [['Customers'], 'No customers yet'],
  [['Statistics'], '£30.00'],
  [['Statistics', 'More actions', 'Margins'], '£18.00'],
  [['Statistics', 'More actions', 'Stock value'], '£28.00'],
  [['Products', 'More actions', 'Barcode labels'], '1 label'],
  [['Products', 'More actions', 'Stock count', 'Count everything'], 'Enamel mug'],
  [[/Stock alerts/, 'Reorder'], 'No supplier yet'],
  [[/Owed to you/], 'No customer owes you anything'],
  [[/Walk-in/, 'Sign'], 'Save and email'],
  [[/Walk-in/, 'More actions', 'Return goods'], 'Enamel mug'],
  [['Catalogue'], 'Generate catalogue'],
  [['Import/Export'], 'Download template'],
  [['Backup'], 'Erase all data'],
];

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  await render(<PhoneApp />);
});

function listConsoleProblems() {
  return [...console.error.mock.calls, ...console.warn.mock.calls];
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function returnToHome() {
  while (screen.queryByLabelText('Back')) await fireEvent.press(screen.getByLabelText('Back'));
}

async function emitDeviceEvent(name, event) {
  await act(() => DeviceEventEmitter.emit(name, event));
}

async function scanBarcode(data) {
  await screen.findByLabelText('Camera view');
  const { onBarcodeScanned } = jest.requireMock('expo-camera').CameraView.mock.lastCall[0];
  await act(() => onBarcodeScanned({ type: 'ean13', data }));
}

function getNativeScreen(routeName) {
  let element = screen.getByTestId(`screen-${routeName}`);
  while (element.type !== 'RNSScreen') element = element.parent;
  return element;
}

test('creates, stocks and sells a product, and shows the result on the main screens', async () => {
  await pressButton('Settings');
  await fillField('Company name', 'Harbour Goods');
  await fireEvent.press(screen.getByRole('switch', { name: 'Track payments' }));
  await pressButtons('Save', 'Scan');
  await scanBarcode(BARCODE);
  await pressButton(/^Create/);
  await fillField('Name', 'Enamel mug');
  await fillField('Sale price', '10');
  await fillField('Purchase price', '4');
  await fillField('Min stock', '8');
  await pressButtons('Save', 'Add input');
  await fillField('Quantity', '10');
  await pressButton('Save');
  await screen.findByText('£40.00');
  await returnToHome();

  await pressButtons('New sale', 'Add line', 'Enamel mug', 'Done');
  await fillField('Quantity of Enamel mug', '3');
  await pressButton('Complete');
  await screen.findByText('Completed');

  for (const [buttonNames, expectedText] of SCREEN_PATHS) {
    await returnToHome();
    await pressButtons(...buttonNames);
    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  }
  expect(listConsoleProblems()).toEqual([]);
});

test('ignores a tap on a screen that another is starting to cover', async () => {
  const backupTile = await screen.findByText('Backup');
  await pressButton('Categories');
  await fireEvent.press(backupTile);
  expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
});

test('keeps the footer and a dialog above a keyboard that was open before them', async () => {
  await pressButton('Categories');
  await emitDeviceEvent('keyboardDidShow', { endCoordinates: { height: 300 } });
  await pressButton('Add');
  expect(screen.getByLabelText('Close', { includeHiddenElements: true }).parent).toHaveStyle({
    paddingBottom: 300,
  });
  await pressButtons('Cancel', 'Back', 'In');
  const footer = screen.getByTestId('screen-MovementEntry').children.at(-1);
  expect(footer).toHaveStyle({ paddingBottom: 300 });
  await emitDeviceEvent('keyboardDidHide');
  expect(footer).toHaveStyle({ paddingBottom: 0 });
});

test('closes the keyboard when a calendar or a question covers its field', async () => {
  await pressButton('In');
  await fillField('Quantity', '3');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Date');
  await screen.findByText('Cancel');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  await pressButtons('Cancel', 'Back');
  await screen.findByText('Keep editing');
  expect(dismissKeyboard).toHaveBeenCalledTimes(2);
});

test("gives the height of an order's footer to the product search while the keyboard is open", async () => {
  await pressButtons('New sale', 'Add line');
  await emitDeviceEvent('keyboardDidShow', { endCoordinates: { height: 300 } });
  expect(screen.queryByText('Complete')).toBeNull();

  // The shortcut bar of an external keyboard or scanner.
  await emitDeviceEvent('keyboardDidShow', { endCoordinates: { height: 69 } });
  expect(screen.getByText('Complete')).toBeOnTheScreen();
  await emitDeviceEvent('keyboardDidHide');
});

test('stops selecting a number once its input has the focus', async () => {
  await pressButton('In');
  const input = await screen.findByLabelText('Quantity');
  await fireEvent(input, 'focus');
  expect(input).toHaveProp('selectTextOnFocus', false);
  await fireEvent(input, 'blur');
  expect(input).toHaveProp('selectTextOnFocus', true);
});

if (Platform.OS === 'android') {
  test('Back closes the dialog, then the product picker, then the order', async () => {
    await pressButtons('New sale', 'Add line');
    await fireEvent(screen.getByLabelText('Name, SKU or barcode'), 'submitEditing', {
      nativeEvent: { text: BARCODE },
    });
    await screen.findByText('Unknown barcode');
    for (const expectedText of ['Add products', 'Add line', 'Open orders']) {
      await emitDeviceEvent('hardwareBackPress');
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  });
}

if (Platform.OS === 'ios') {
  test('a swipe does not leave the order from its product picker', async () => {
    await pressButtons('New sale', 'Add line');
    expect(getNativeScreen('OrderEdit')).toHaveProp('gestureEnabled', false);

    await pressButton('Done');
    expect(getNativeScreen('OrderEdit')).not.toHaveProp('gestureEnabled', false);
  });

  test("only a swipe from the edge goes back from a chart, because a slide shows the chart's values", async () => {
    await pressButton(/sample data/);
    await screen.findByText('Recent orders');
    await pressButton('Statistics');
    await screen.findByRole('img');
    expect(getNativeScreen('Statistics')).toHaveProp('fullScreenSwipeEnabled', 'false');
  });
}
