import { createOrder, createParty, createTestStore } from '../../../test/core';
import { cancelOrder } from '../orders';
import { countParties, deleteParty, getParty, setPartyArchived } from '.';

test('lists a party of both kinds under each role, and finds it by phone digits', async () => {
  const store = await createTestStore();
  await createParty(store, { kind: 'both', phone: '+353 1 555-0100' });
  await createParty(store, { kind: 'supplier' });
  expect(await store.runQuery(countParties, { role: 'customer' })).toBe(1);
  expect(await store.runQuery(countParties, { role: 'supplier' })).toBe(2);
  expect(await store.runQuery(countParties, { searchText: '5550100 CAFE' })).toBe(1);
});

test('keeps a role while an open order needs it', async () => {
  const store = await createTestStore();
  const id = await createParty(store);
  const orderId = await createOrder(store, { partyId: id });
  await expect(createParty(store, { id, kind: 'supplier' })).rejects.toThrow('customerRoleInUse');
  await store.runCommand(cancelOrder, orderId);
  await createParty(store, { id, kind: 'supplier' });
  expect((await store.runQuery(getParty, id)).kind).toBe('supplier');
});

test('archives a party with orders instead of deleting it', async () => {
  const store = await createTestStore();
  const partyId = await createParty(store);
  await createOrder(store, { partyId });
  await expect(store.runCommand(deleteParty, partyId)).rejects.toThrow('partyHasOrders');
  await store.runCommand(setPartyArchived, partyId, true);
  expect(await store.runQuery(countParties, {})).toBe(0);
  expect(await store.runQuery(countParties, { isArchived: true })).toBe(1);
});

test.each(['a@example.com\nBcc: b@example.com', 'a@example.com, b@example.com', 'example.com'])(
  'rejects the email %j',
  async (email) => {
    await expect(createParty(await createTestStore(), { email })).rejects.toThrow('emailInvalid');
  },
);
