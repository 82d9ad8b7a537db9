import { convertContactToParty } from './contacts';

const EMPTY_CONTACT = { name: '', company: '', phones: [], emails: [], addresses: [] };

test('the primary number fills the field, and each other entry is noted once', () => {
  const party = convertContactToParty({
    ...EMPTY_CONTACT,
    phones: [
      { label: 'work', value: '091 555 010' },
      { label: 'mobile', value: '+353 87 555 0199', isPrimary: true },
      { label: 'mobile', value: '+353875550199' },
      { label: 'home', value: '' },
    ],
    emails: [{ value: 'ann@example.com' }, { value: 'Ann@Example.com' }, { value: 'a.nn@example.com' }],
    addresses: [{ value: '1 Quay Street\nGalway' }, { label: 'depot', value: '2 Dock Road\nGalway' }],
  });
  expect(party).toMatchObject({
    phone: '+353 87 555 0199',
    email: 'ann@example.com',
    address: '1 Quay Street\nGalway',
    notes: 'work: 091 555 010\na.nn@example.com\ndepot: 2 Dock Road, Galway',
  });
});

test.each([
  ['Ann Byrne', 'Corner Café', { name: 'Ann Byrne', company: 'Corner Café' }],
  ['', 'Corner Café', { name: 'Corner Café', company: '' }],
  ['Corner Café', 'Corner Café', { name: 'Corner Café', company: '' }],
  ['', '', { name: '', company: '' }],
])('name %j with company %j gives %j', (name, company, expected) => {
  expect(convertContactToParty({ ...EMPTY_CONTACT, name, company })).toMatchObject(expected);
});
