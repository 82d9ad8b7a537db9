import assert from 'node:assert/strict';
import { getCurrencyScale, indexBy } from '../../../src/core/lib';
import {
  PAYMENT_METHODS,
  recordOpeningBalance,
  recordPayment,
  reverseEntry,
  toAccountKey,
} from '../../../src/core/payments';
import { updateSettings } from '../../../src/core/settings';

function pickEntryInput({ pickDecimal, pickDate }, { currency }, maxAmount) {
  return { amount: pickDecimal(maxAmount, getCurrencyScale(currency)), date: pickDate(), note: '' };
}

function pickPaymentCall(picker, account, type, orderId) {
  const input = pickEntryInput(picker, account, type === 'refund' ? 40 : 300);
  return [
    recordPayment,
    toAccountKey(account),
    { ...input, type, orderId, method: picker.pickItem(PAYMENT_METHODS) },
  ];
}

export const commands = {
  setPaymentTracking: ({ pickName, getBoolean }) => [
    updateSettings,
    { companyName: pickName(), hasPaymentTracking: getBoolean(0.7) },
  ],
  enablePaymentTracking: ({ pickName }) => [
    updateSettings,
    { companyName: pickName(), hasPaymentTracking: true },
  ],
  async payOrder(picker) {
    const order = await picker.pickRow('orders', { status: picker.pickItem(['confirmed', 'completed']) });
    return pickPaymentCall(picker, order, 'payment', order.id);
  },
  payOnAccount: async (picker) => pickPaymentCall(picker, await picker.pickRow('accounts'), 'payment', null),
  async recordRefund(picker) {
    const { accountId, orderId } = await picker.pickRow('ledgerEntries', {
      type: picker.pickItem(['payment', 'creditNote']),
    });
    return pickPaymentCall(picker, await picker.pickRow('accounts', { id: accountId }), 'refund', orderId);
  },
  async recordOpeningBalance(picker) {
    const account = toAccountKey(await picker.pickRow('orders'));
    return [
      recordOpeningBalance,
      account,
      { ...pickEntryInput(picker, account, 300), isCredit: picker.getBoolean(0.3) },
    ];
  },
  reverseEntry: async ({ pickId, pickItem }) => [
    reverseEntry,
    await pickId('ledgerEntries', { type: pickItem(['payment', 'refund', 'openingBalance']) }),
  ],
};

export const fixtureCommandNames = ['enablePaymentTracking', 'payOrder', 'payOnAccount'];

export const invariants = {
  "each balance is the sum of its account's entries": `
    select id from accounts where balance <> (select total(amount) from ledgerEntries where accountId = accounts.id)`,
  "an account's open items add up to what it owes apart from deposits": `
    select id from accounts
    where (select total(unpaidAmount) from openItems where accountId = accounts.id) <> max(0, (
      select total(amount) from ledgerEntries left join orders on orders.id = orderId
      where accountId = accounts.id and status is not 'confirmed'))`,
  "no open item exceeds what its order's own entries leave to pay": `
    select orderId from openItems
    where unpaidAmount > (select sum(amount) from ledgerEntries where orderId = openItems.orderId)`,
  'the walk-in customer has no account':
    'select accounts.id from accounts join parties on parties.id = partyId where isWalkIn',
};

/**
 * Each balance changes by the new opening balances and completed orders, less the new credit notes, payments and
 * what was settled at once. The orders and credit notes are read from their own tables, not from the ledger.
 */
export function assertTransition(previousState, state) {
  const previousEntries = previousState.ledgerEntries;
  assert.deepEqual(state.ledgerEntries.slice(0, previousEntries.length), previousEntries);
  const differences = new Map();
  function addAmount(account, amount) {
    const key = JSON.stringify(toAccountKey(account));
    differences.set(key, (differences.get(key) ?? 0) + amount);
  }

  const walkInId = state.parties.find((party) => party.isWalkIn)?.id;
  const isOwed = ({ partyId }) => state.settings[0].hasPaymentTracking && partyId !== walkInId;
  const previousOrders = indexBy(previousState.orders, (order) => order.id);
  for (const order of state.orders) {
    if (order.status !== 'completed' || previousOrders.get(order.id)?.status === 'completed') continue;
    const deposit = state.ledgerEntries.reduce(
      (sum, { orderId, type, amount }) =>
        sum - (orderId === order.id && ['payment', 'refund'].includes(type) ? amount : 0),
      0,
    );
    addAmount(order, isOwed(order) ? order.total : Math.min(deposit, order.total));
  }
  for (const creditNote of state.creditNotes.slice(previousState.creditNotes.length))
    if (isOwed(creditNote)) addAmount(creditNote, -creditNote.total);
  const accounts = indexBy(state.accounts, (account) => account.id);
  for (const { accountId, type, amount } of state.ledgerEntries.slice(previousEntries.length))
    if (['openingBalance', 'payment', 'refund'].includes(type)) addAmount(accounts.get(accountId), amount);

  for (const account of previousState.accounts) addAmount(account, account.balance);
  for (const account of state.accounts) addAmount(account, -account.balance);
  for (const [key, difference] of differences)
    assert.ok(difference === 0, `the balance of ${key} is ${difference} below the expected one`);
}
