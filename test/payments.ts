import { getOrderSummary } from '../src/core/orders';
import {
  getBalance,
  getPaymentStatus,
  listEntries,
  recordOpeningBalance,
  recordPayment,
  reverseEntry,
} from '../src/core/payments';
import { updateSettings } from '../src/core/settings';
import { completeOrderAndSettle } from '../src/core/workflows';
import { assertInvariants } from './consistency/state';
import { TEST_DATE, createOrder, createParty, createProduct, createTestStore } from './core';
import { returnLines } from './fulfilment';

/** Opens a store that tracks payments, with one party on 30 days. Amounts are in whole euros, and a unit costs 1. */
export async function createTestAccount() {
  const store = await createTestStore();
  const changeSettings = (changes) => store.runCommand(updateSettings, changes);
  await changeSettings({ companyName: 'Harbour Goods', hasPaymentTracking: true });
  const partyId = await createParty(store, { paymentTermDays: '30' });
  const productId = await createProduct(store);
  const key = { partyId, kind: 'sale', currency: 'EUR' };
  const createInput = (amount, input) => ({ amount: String(amount), date: TEST_DATE, note: '', ...input });
  const addPayment = (amount, input, keyChanges) =>
    store.runCommand(
      recordPayment,
      { ...key, ...keyChanges },
      createInput(amount, { type: 'payment', orderId: null, method: 'cash', ...input }),
    );

  return {
    store,
    key,
    productId,
    changeSettings,
    addPayment,
    addRefund: (amount, input) => addPayment(amount, { type: 'refund', ...input }),
    addOpeningBalance: (amount, input) =>
      store.runCommand(
        recordOpeningBalance,
        key,
        createInput(Math.abs(amount), { isCredit: amount < 0, ...input }),
      ),
    addOrder: (total, input) =>
      createOrder(store, {
        partyId,
        status: 'completed',
        lines: [{ productId, qty: String(total), unitPrice: '1' }],
        ...input,
      }),
    completeOrder: (orderId) =>
      store.runCommand(completeOrderAndSettle, orderId, { allowNegativeStock: true }),
    addReturn: (orderId, total) => returnLines(store, orderId, [total]),
    async reverseLastEntry(type) {
      const { rows } = await store.runQuery(listEntries, { account: key });
      await store.runCommand(
        reverseEntry,
        rows.find((entry) => entry.type === type && !entry.reversedEntryId).id,
      );
    },
    /** Also checks every invariant of the database. */
    async getBalance(keyChanges) {
      await store.runQuery(assertInvariants);
      return (await store.runQuery(getBalance, { ...key, ...keyChanges }, TEST_DATE)).balance / 100;
    },
    /** Returns the order's payment status and unpaid amount. */
    async getStatus(orderId, today = TEST_DATE) {
      const order = await store.runQuery(getOrderSummary, orderId);
      return [getPaymentStatus(order, today), order.unpaidAmount / 100];
    },
  };
}
