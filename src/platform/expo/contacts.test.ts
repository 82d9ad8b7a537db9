import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { createExpoContacts } from './contacts';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function pickContact(contact, permission = { granted: true, accessPrivileges: 'limited' }) {
  requestPermissionsAsync.mockResolvedValue(permission);
  presentContactPickerAsync.mockClear().mockResolvedValue(contact);
  return createExpoContacts().pickContact();
}

test('the picker does not open without permission', async () => {
  expect(await pickContact({}, { granted: false })).toBe('denied');
  expect(presentContactPickerAsync).not.toHaveBeenCalled();
});

test.each([null, undefined])('the result %s means cancelled', async (result) => {
  expect(await pickContact(result)).toBe('cancelled');
});

test('a contact with no fields is empty', async () => {
  expect(await pickContact({ id: '1' })).toEqual({
    name: '',
    company: '',
    phones: [],
    emails: [],
    addresses: [],
  });
});

test('a contact without `name` is named from its parts', async () => {
  const contact = await pickContact({
    firstName: 'Ann',
    lastName: 'Byrne',
    phoneNumbers: [{ label: 'work', number: '091 555 010', isPrimary: true }, { label: 'home' }],
    emails: [{ label: 'work', email: 'ann@example.com' }],
  });
  expect(contact).toMatchObject({
    name: 'Ann Byrne',
    phones: [{ label: 'work', value: '091 555 010', isPrimary: true }, { value: '' }],
    emails: [{ value: 'ann@example.com' }],
  });
});

test.each([
  [
    '3 rue Oberkampf\n75011 Paris\nFrance',
    { street: '3 rue Oberkampf', postalCode: '75011', city: 'Paris', country: 'France' },
  ],
  ['Portland OR 97205', { city: 'Portland', region: 'OR', postalCode: '97205' }],
  ['Leeds LS1 4AP', { city: 'Leeds', postalCode: 'LS1 4AP' }],
])('an address reads %j', async (expectedText, address) => {
  expect(await pickContact({ addresses: [address] })).toMatchObject({ addresses: [{ value: expectedText }] });
});
