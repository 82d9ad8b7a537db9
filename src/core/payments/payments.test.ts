import { TEST_DATE, createParty } from '../../../test/core';
import { createTestAccount } from '../../../test/payments';
import { deleteParty, getParty, saveParty, toPartyInput } from '../parties';
import {
  MAX_STATEMENT_ENTRY_COUNT,
  findOrderPayments,
  getDefaultMethod,
  getStatement,
  listBalances,
  listPartyBalances,
  postEntries,
  sumBalances,
} from '.';

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

describe('payments', () => {
  test('take an order from unpaid through part paid to paid', async () => {
    const orderId = await account.addOrder(100);
    expect(await account.getStatus(orderId)).toEqual(['unpaid', 100]);
    await account.addPayment('39,99', { orderId });
    expect(await account.getStatus(orderId)).toEqual(['partPaid', 60.01]);
    await account.addPayment(60.01, { orderId, method: 'card' });
    expect(await account.getStatus(orderId)).toEqual(['paid', 0]);
    expect(await account.getBalance()).toBe(0);
    expect(await account.store.runQuery(getDefaultMethod, account.key)).toBe('card');
  });

  test('on account pay the opening balance, then the orders by date, and skip a paid order', async () => {
    const newestId = await account.addOrder(50, { date: '2026-03-09' });
    const oldestId = await account.addOrder(100, { date: '2026-03-01' });
    const paidId = await account.addOrder(70, { date: '2026-03-05' });
    await account.addOpeningBalance(20);
    await account.addPayment(70, { orderId: paidId });
    await account.addPayment(20);
    expect(await account.getStatus(oldestId)).toEqual(['unpaid', 100]);
    await account.addPayment(110);
    expect(await account.getStatus(oldestId)).toEqual(['paid', 0]);
    expect(await account.getStatus(newestId)).toEqual(['partPaid', 40]);
    expect(await account.store.runQuery(findOrderPayments, newestId)).toMatchObject({
      payableAmount: 4000,
      paidOnAccountAmount: 1000,
    });
    expect(await account.getBalance()).toBe(40);
  });

  test('on account stay with their orders when an older debt is added or reopened', async () => {
    const paidId = await account.addOrder(50, { date: '2026-03-08' });
    const partPaidId = await account.addOrder(50);
    await account.addPayment(70);
    const olderId = await account.addOrder(100, { date: '2026-03-01' });
    await account.addOpeningBalance(500);
    await account.addPayment(100, { orderId: olderId });
    await account.reverseLastEntry('payment');
    const listStatuses = () => Promise.all([olderId, paidId, partPaidId].map((id) => account.getStatus(id)));
    expect(await listStatuses()).toEqual([
      ['unpaid', 100],
      ['paid', 0],
      ['partPaid', 30],
    ]);
    await account.addRefund(25);
    expect(await listStatuses()).toEqual([
      ['unpaid', 100],
      ['partPaid', 5],
      ['unpaid', 50],
    ]);
    expect(await account.getBalance()).toBe(655);
  });

  test('beyond an order become credit that pays the next order', async () => {
    const orderId = await account.addOrder(100);
    await account.addPayment(130, { orderId });
    expect(await account.getBalance()).toBe(-30);
    expect((await account.store.runQuery(findOrderPayments, orderId)).refundableAmount).toBe(3000);
    expect(await account.getStatus(await account.addOrder(50))).toEqual(['partPaid', 20]);
    expect((await account.store.runQuery(findOrderPayments, orderId)).refundableAmount).toBe(0);
  });

  test('are reversed once, by an opposite entry that reopens the order', async () => {
    const orderId = await account.addOrder(100);
    await account.addPayment(100);
    await account.reverseLastEntry('payment');
    expect(await account.getStatus(orderId)).toEqual(['unpaid', 100]);
    const { lines } = await account.store.runQuery(getStatement, { account: account.key });
    expect(lines.map((line) => [line.amount, line.isReversed])).toEqual([
      [10000, false],
      [-10000, true],
      [10000, false],
    ]);
    for (const type of ['payment', 'order'])
      await expect(account.reverseLastEntry(type)).rejects.toMatchObject({ code: 'entryNotReversible' });
  });

  test.each([
    ['0', {}, {}, 'numberNotPositive'],
    ['-5', {}, {}, 'numberNegative'],
    ['', {}, {}, 'required'],
    ['1.005', {}, {}, 'tooManyDecimals'],
    ['5', { date: '2026-03-11' }, {}, 'dateInFuture'],
    ['5', {}, { currency: 'USD' }, 'paymentCurrencyMismatch'],
    ['5', { orderId: null }, { currency: 'USD' }, 'paymentCurrencyMismatch'],
    ['5', {}, { kind: 'purchase' }, 'orderNotPayable'],
    ['5', { type: 'refund' }, {}, 'refundExceedsOrderCredit'],
    ['5', { type: 'refund', orderId: null }, {}, 'refundExceedsAccountCredit'],
  ])('of %p with %j to %j are refused with %s', async (amount, input, keyChanges, code) => {
    const orderId = await account.addOrder(100);
    await expect(account.addPayment(amount, { orderId, ...input }, keyChanges)).rejects.toMatchObject({
      code,
    });
    const { rows } = await account.store.runQuery(listBalances, { today: TEST_DATE });
    expect(rows).toMatchObject([{ ...account.key, balance: 10000 }]);
  });

  test('are refused for a draft, for a missing role and while tracking is off', async () => {
    const orderId = await account.addOrder(100, { status: 'draft' });
    await expect(account.addPayment(5, { orderId })).rejects.toMatchObject({ code: 'orderNotPayable' });
    const partyId = await createParty(account.store, { kind: 'supplier' });
    await expect(account.addPayment(5, {}, { partyId })).rejects.toMatchObject({ code: 'customerRequired' });
    await account.changeSettings({ hasPaymentTracking: false });
    await expect(account.addPayment(5)).rejects.toMatchObject({ code: 'paymentsNotTracked' });
  });

  test('keep their party from being deleted, even when reversed', async () => {
    await account.addPayment(5);
    await account.reverseLastEntry('payment');
    await expect(account.store.runCommand(deleteParty, account.key.partyId)).rejects.toMatchObject({
      code: 'partyHasPayments',
    });
  });
});

describe('refunds and opening balances', () => {
  test('a credit note on a paid order can be refunded once', async () => {
    const orderId = await account.addOrder(100);
    await account.addPayment(100, { orderId });
    await account.addReturn(orderId, 30);
    expect(await account.getBalance()).toBe(-30);
    await account.addRefund(30);
    await expect(account.addRefund(30, { orderId })).rejects.toMatchObject({
      code: 'refundExceedsAccountCredit',
    });
    expect(await account.getBalance()).toBe(0);
    expect(await account.getStatus(orderId)).toEqual(['paid', 0]);
  });

  test('a credit note lowers an unpaid order without making it part paid', async () => {
    const orderId = await account.addOrder(100);
    await account.addReturn(orderId, 30);
    expect(await account.getStatus(orderId)).toEqual(['unpaid', 70]);
  });

  test('a refunded payment is reversed only after its refund', async () => {
    await account.addPayment(50);
    await account.addRefund(20);
    await expect(account.reverseLastEntry('payment')).rejects.toMatchObject({ code: 'entryAlreadyRefunded' });
    await account.reverseLastEntry('refund');
    await account.reverseLastEntry('payment');
    expect(await account.getBalance()).toBe(0);
  });

  test('an account has one opening balance until it is reversed', async () => {
    await account.addOpeningBalance(200);
    await expect(account.addOpeningBalance(200)).rejects.toMatchObject({ code: 'openingBalanceExists' });
    await account.reverseLastEntry('openingBalance');
    await account.addOpeningBalance(-40);
    expect(await account.getStatus(await account.addOrder(100))).toEqual(['partPaid', 60]);
    expect(await account.getBalance()).toBe(60);
  });
});

describe('payment terms', () => {
  async function setTerms(paymentTermDays) {
    const party = await account.store.runQuery(getParty, account.key.partyId);
    await account.store.runCommand(saveParty, { ...toPartyInput(party), paymentTermDays });
  }

  test('make an order overdue the day after its due date, which later terms do not move', async () => {
    const orderId = await account.addOrder(100);
    await setTerms('0');
    expect(await account.getStatus(orderId, '2026-04-09')).toEqual(['unpaid', 100]);
    expect(await account.getStatus(orderId, '2026-04-10')).toEqual(['overdue', 100]);
    expect(await account.getStatus(await account.addOrder(5), '2026-03-11')).toEqual(['overdue', 5]);
    await setTerms('');
    expect(await account.getStatus(await account.addOrder(5), '2036-01-01')).toEqual(['unpaid', 5]);
  });

  test('are limited', async () => {
    await expect(setTerms('1000')).rejects.toMatchObject({
      code: 'paymentTermsTooLong',
      field: 'paymentTermDays',
    });
  });
});

describe('balances and statements', () => {
  test('keep currencies, sales and purchases, and debts and credit apart', async () => {
    const { store, key } = account;
    await account.addOrder(100, { date: '2026-01-05' });
    await account.addOrder(15);
    await account.addOrder(40, { kind: 'purchase' });
    await account.addPayment(25, {}, { partyId: await createParty(store, { name: 'Dock Deli' }) });
    await account.changeSettings({ currency: 'JPY' });
    await account.addOrder(700);
    await account.addPayment(10);

    const filter = { today: TEST_DATE, kind: 'sale' };
    expect(await store.runQuery(sumBalances, { today: TEST_DATE })).toEqual([
      { kind: 'purchase', currency: 'EUR', owedAmount: 4000, overdueAmount: 0, creditAmount: 0 },
      { kind: 'sale', currency: 'EUR', owedAmount: 10500, overdueAmount: 9000, creditAmount: 2500 },
      { kind: 'sale', currency: 'JPY', owedAmount: 700, overdueAmount: 0, creditAmount: 0 },
    ]);
    const listAmounts = async (changes) =>
      (await store.runQuery(listBalances, { ...filter, ...changes })).rows.map((row) => row.balance);
    expect(await listAmounts({})).toEqual([700, 10500, -2500]);
    expect(await listAmounts({ isOverdue: true })).toEqual([10500]);
    expect(await listAmounts({ searchText: 'deli' })).toEqual([-2500]);
    const balances = await store.runQuery(listPartyBalances, key.partyId, TEST_DATE);
    expect(balances.map(({ kind, currency, balance }) => `${kind} ${currency} ${balance}`)).toEqual([
      'sale EUR 10500',
      'sale JPY 700',
      'purchase EUR 4000',
      'purchase JPY 0',
    ]);
  });

  test('a statement brings the earlier balance forward and includes both ends of its period', async () => {
    await account.addOrder(100, { date: '2026-01-31' });
    await account.addOrder(50, { date: '2026-02-28' });
    await account.addOrder(7, { date: '2026-03-01' });
    await account.addPayment(80, { date: '2026-02-01' });
    const dateRange = { from: '2026-02-01', to: '2026-02-28' };
    expect(await account.store.runQuery(getStatement, { account: account.key, dateRange })).toMatchObject({
      broughtForward: 10000,
      lines: [
        { type: 'payment', balance: 2000 },
        { orderNumber: 'SO-00002', balance: 7000 },
      ],
      closingBalance: 7000,
    });
  });

  test('a statement past the limit is refused, not truncated', async () => {
    const entries = Array(MAX_STATEMENT_ENTRY_COUNT + 1).fill({
      type: 'payment',
      date: TEST_DATE,
      amount: -1,
    });
    await account.store.runCommand(postEntries, account.key, entries);
    await expect(account.store.runQuery(getStatement, { account: account.key })).rejects.toMatchObject({
      code: 'statementTooLong',
    });
  });
});
