import type { Contact } from '../../src/core/parties';

const EMPTY_CONTACT: Contact = { name: '', company: '', phones: [], emails: [], addresses: [] };

/** Fictional contacts, in the shapes that an address book holds: several numbers, only a company, no name. */
export const ADDRESS_BOOK: Contact[] = [
  {
    name: 'Aoife Brennan',
    company: 'Brennan’s Deli',
    phones: [
      { label: 'work', value: '+353 20 912 0100' },
      { label: 'mobile', value: '+353 89 011 0142', isPrimary: true },
    ],
    emails: [{ label: 'work', value: 'aoife@example.com' }],
    addresses: [{ label: 'work', value: '4 Market Square\nKinsale\nIreland' }],
  },
  {
    ...EMPTY_CONTACT,
    name: 'Élodie Marchand',
    phones: [{ label: 'mobile', value: '+33 6 39 98 01 23' }],
    emails: [{ label: 'home', value: 'elodie@example.org' }],
  },
  { ...EMPTY_CONTACT, company: 'Northside Packaging', emails: [{ value: 'orders@northside.example' }] },
  { ...EMPTY_CONTACT, name: 'يوسف الحداد', phones: [{ value: '+44 7700 900461' }] },
  { ...EMPTY_CONTACT, phones: [{ value: '+1 202 555 0175' }] },
];
