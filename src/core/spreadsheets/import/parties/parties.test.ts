import { createOrder, createParty, createTestStore } from '../../../../../test/core';
import {
  dumpImportedTables,
  exportFile,
  formatIssues,
  importFile,
  listChanges,
} from '../../../../../test/imports';
import { editWorkbook } from '../../../../../test/spreadsheets';

const CUSTOMERS = { entity: 'customers' };

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function listStoredParties() {
  return (await dumpImportedTables(store)).parties;
}

test('matches by name and email, or by name where either side has no email', async () => {
  await createParty(store, { name: 'Ann', email: 'ann@example.com' });
  await createParty(store, { name: 'Bo', email: 'bo@example.com' });
  await createParty(store, { name: 'Cy' });
  await importFile(
    store,
    'Name,Email,Phone\nAnn,ann@example.com,1\nAnn,other@example.com,2\nBo,,3\nCy,cy@example.com,4',
    CUSTOMERS,
  );
  expect(await listStoredParties()).toMatchObject([
    { name: 'Ann', phone: '1' },
    { name: 'Bo', email: 'bo@example.com', phone: '3' },
    { name: 'Cy', email: 'cy@example.com' },
    { name: 'Ann', email: 'other@example.com', kind: 'customer' },
  ]);
});

test('keeps the payment terms of an updated party', async () => {
  await createParty(store, { name: 'Ann', paymentTermDays: '30' });
  await importFile(store, 'Name,Phone\nAnn,1\nBo,2', CUSTOMERS);
  expect(await listStoredParties()).toMatchObject([
    { phone: '1', paymentTermDays: 30 },
    { phone: '2', paymentTermDays: null },
  ]);
});

test('rejects ambiguous, repeated and invalid rows', async () => {
  await createParty(store, { name: 'Ann', email: 'a@example.com' });
  await createParty(store, { name: 'Ann', email: 'b@example.com' });
  const preview = await importFile(
    store,
    'Name,Email,Kind\nAnn,,\nBo,,\nBO,,\nCy,nowhere,\nDi,,friend\n,e@example.com,',
    CUSTOMERS,
  );
  expect(formatIssues(preview.errors)).toEqual([
    '2 name matchAmbiguous',
    '4 name rowRepeated',
    '5 email emailInvalid',
    '6 kind partyKindInvalid',
    '7 name required',
  ]);
  expect(await listStoredParties()).toHaveLength(3);
});

test('a party that matches one in the other role becomes both', async () => {
  await createParty(store, { name: 'Ann', kind: 'customer' });
  await importFile(store, 'Name\nAnn\nBo', { entity: 'suppliers' });
  expect(await listStoredParties()).toMatchObject([{ kind: 'both' }, { kind: 'supplier' }]);
  expect(listChanges(await importFile(store, 'Name,Kind\nAnn,customer', CUSTOMERS))).toEqual([]);
});

test('a known export can change a name or an email, and tells namesakes apart', async () => {
  await createParty(store, { name: 'Ann', email: 'ann@example.com', notes: 'Old' });
  await createParty(store, { name: 'Bo', email: 'bo@example.com' });
  await createParty(store, { name: 'Cy', phone: '1' });
  await createParty(store, { name: 'Cy', phone: '2' });
  const bytes = editWorkbook(await exportFile(store, 'customers'), {
    A2: 'Anne',
    G2: null,
    C3: 'new@example.com',
    D5: '3',
  });
  expect((await importFile(store, bytes, CUSTOMERS)).errors).toEqual([]);
  expect(await listStoredParties()).toMatchObject([
    { name: 'Anne', notes: null },
    { email: 'new@example.com' },
    { phone: '1' },
    { phone: '3' },
  ]);
  expect(listChanges(await importFile(store, bytes, CUSTOMERS))).toEqual([]);
});

test('a known export cannot remove a role that an open order needs', async () => {
  await createOrder(store, { partyId: await createParty(store, { name: 'Ann' }) });
  await createParty(store, { name: 'Bo' });
  const preview = await importFile(
    store,
    editWorkbook(await exportFile(store, 'customers'), { H2: 'supplier', H3: 'Supplier' }),
    CUSTOMERS,
  );
  expect(formatIssues(preview.errors)).toEqual(['2 kind customerRoleInUse']);
  expect(await listStoredParties()).toMatchObject([{ kind: 'both' }, { kind: 'supplier' }]);
});
