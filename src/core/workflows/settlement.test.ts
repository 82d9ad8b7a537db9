import fc from 'fast-check';
import { createFixtureRecords, ignoreRefusal, pickCall } from '../../../test/consistency/picker';
import { assertTransition } from '../../../test/consistency/registry';
import { assertInvariants, readState } from '../../../test/consistency/state';
import { TEST_DATE, createOrderInput, createParty, createTestStore } from '../../../test/core';
import { deliverLines } from '../../../test/fulfilment';
import { createTestAccount } from '../../../test/payments';
import { completeOrder, getDraft, listOrders } from '../orders';
import { findOrderPayments, getStatement, listBalances, recordPayment, sumBalances } from '../payments';
import { updateSettings } from '../settings';
import {
  cancelOrderAndSettle,
  closeOrderShortAndSettle,
  completeDraft,
  confirmDraft,
  countAddedRecords,
  loadSampleData,
  reviseOrderAndSettle,
} from '.';

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

const setTracking = (hasPaymentTracking) => account.changeSettings({ hasPaymentTracking });

async function addOrderWithDeposit(total, deposit) {
  const orderId = await account.addOrder(total, { status: 'confirmed' });
  await account.addPayment(deposit, { orderId });
  return orderId;
}

test('a completion without settlement cannot commit', async () => {
  const orderId = await account.addOrder(100, { status: 'confirmed' });
  await expect(
    account.store.runCommand(completeOrder, orderId, { allowNegativeStock: true }),
  ).rejects.toMatchObject({ message: expect.stringContaining('FOREIGN KEY') });
  await account.completeOrder(orderId);
  expect(await account.getBalance()).toBe(100);
});

test('an order is owed from its last delivery, and closing short owes what was delivered', async () => {
  const orderId = await account.addOrder(100, { status: 'confirmed' });
  await deliverLines(account.store, orderId, [60]);
  expect(await account.getBalance()).toBe(0);
  await deliverLines(account.store, orderId, [40]);
  const shortOrderId = await account.addOrder(100, { status: 'confirmed' });
  await deliverLines(account.store, shortOrderId, [60]);
  await account.store.runCommand(closeOrderShortAndSettle, shortOrderId);
  expect(await account.getStatus(shortOrderId)).toEqual(['unpaid', 60]);
  expect(await account.getBalance()).toBe(160);
});

test('a walk-in sale and its return are paid at once', async () => {
  const { store, productId } = account;
  const input = createOrderInput({ lines: [{ productId, qty: '3' }] });
  const { orderId } = await store.runCommand(completeDraft, input, {
    walkInName: 'Walk-in',
    allowNegativeStock: true,
  });
  await account.addReturn(orderId, 1);
  expect(await account.getStatus(orderId)).toEqual(['paid', 0]);
  expect(await store.runQuery(sumBalances, { today: TEST_DATE })).toEqual([]);
  const payments = await store.runQuery(findOrderPayments, orderId);
  expect(payments).toMatchObject({ settledBy: 'walkIn', payableAmount: 0, refundableAmount: 0 });
  await expect(account.addPayment(5, { orderId }, payments.account)).rejects.toMatchObject({
    code: 'walkInHasNoAccount',
  });
});

describe('with tracking off', () => {
  test('orders and credit notes count as settled, and earlier debts remain', async () => {
    const trackedId = await account.addOrder(100);
    await setTracking(false);
    const settledId = await account.addOrder(50);
    await account.addReturn(trackedId, 10);
    await setTracking(true);
    expect(await account.getStatus(settledId)).toEqual(['paid', 0]);
    expect(await account.getBalance()).toBe(100);
    await account.addReturn(settledId, 20);
    expect(await account.getBalance()).toBe(80);
  });

  test.each([
    [30, 0],
    [120, -20],
  ])(
    'completing an order of 100 with a deposit of %d leaves a balance of %d',
    async (deposit, expectedBalance) => {
      const orderId = await addOrderWithDeposit(100, deposit);
      await setTracking(false);
      await account.completeOrder(orderId);
      expect(await account.getBalance()).toBe(expectedBalance);
    },
  );
});

describe('a deposit', () => {
  test('lowers the balance and pays only its own order', async () => {
    const olderId = await account.addOrder(50, { date: '2026-03-01' });
    const orderId = await addOrderWithDeposit(100, 30);
    expect(await account.getBalance()).toBe(20);
    expect(await account.getStatus(olderId)).toEqual(['unpaid', 50]);
    await expect(account.addRefund(10)).rejects.toMatchObject({ code: 'refundExceedsAccountCredit' });
    await account.addRefund(10, { orderId });
    await account.completeOrder(orderId);
    expect(await account.getStatus(orderId)).toEqual(['partPaid', 80]);
  });

  test('of a cancelled order goes on account, where the rest can be refunded', async () => {
    const olderId = await account.addOrder(20);
    const orderId = await addOrderWithDeposit(100, 30);
    await account.store.runCommand(cancelOrderAndSettle, orderId);
    expect(await account.getStatus(olderId)).toEqual(['paid', 0]);
    expect((await account.store.runQuery(findOrderPayments, orderId)).refundableAmount).toBe(1000);
    await account.addRefund(10, { orderId });
    expect(await account.getBalance()).toBe(0);
  });

  async function confirmRevision(draftId, changes) {
    const { store } = account;
    await store.runCommand(confirmDraft, { ...(await store.runQuery(getDraft, draftId)), ...changes }, {});
    return (await store.runQuery(findOrderPayments, draftId)).payableAmount / 100;
  }

  test('of a revised order follows each revision, and pays no older debt', async () => {
    const olderId = await account.addOrder(20, { date: '2026-03-01' });
    let orderId = await addOrderWithDeposit(100, 40);
    await account.addRefund(10, { orderId });
    for (let revisionIndex = 0; revisionIndex < 2; revisionIndex++) {
      orderId = await account.store.runCommand(reviseOrderAndSettle, orderId);
      expect(await confirmRevision(orderId)).toBe(70);
    }
    await account.completeOrder(orderId);
    expect(await account.getStatus(olderId)).toEqual(['unpaid', 20]);
    expect(await account.getStatus(orderId)).toEqual(['partPaid', 70]);
    expect(await account.getBalance()).toBe(90);
  });

  test('stays on account where the revision is for another party', async () => {
    const draftId = await account.store.runCommand(reviseOrderAndSettle, await addOrderWithDeposit(100, 30));
    expect(await confirmRevision(draftId, { partyId: await createParty(account.store) })).toBe(100);
    expect(await account.getBalance()).toBe(-30);
  });

  test('that was refunded from the account does not pay the revision', async () => {
    const draftId = await account.store.runCommand(reviseOrderAndSettle, await addOrderWithDeposit(100, 30));
    await account.addRefund(30);
    expect(await confirmRevision(draftId)).toBe(100);
    expect(await account.getBalance()).toBe(0);
  });
});

test('sample data leaves only this month unpaid, and counts a payment as an added record', async () => {
  const store = await createTestStore();
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', hasPaymentTracking: true });
  await store.runCommand(loadSampleData, { monthCount: 1 });
  const { rows: orders } = await store.runQuery(listOrders, { statuses: ['completed'] });
  expect(orders.map((order) => order.unpaidAmount !== null)).toEqual(
    orders.map((order) => order.date >= '2026-03-01'),
  );
  const [key] = (await store.runQuery(listBalances, { today: TEST_DATE })).rows;
  await store.runCommand(recordPayment, key, {
    type: 'payment',
    orderId: null,
    amount: '1',
    method: 'cash',
    date: TEST_DATE,
    note: '',
  });
  expect(await store.runQuery(countAddedRecords)).toBe(1);
});

test('random trade keeps every balance, and each statement ends on it', async () => {
  const { store } = account;
  await createFixtureRecords(store);
  const commandNames = [
    'setPaymentTracking',
    'createDraft',
    'confirmOrder',
    'completeOrder',
    'reviseOrder',
    'recordReturn',
    'payOrder',
    'payOnAccount',
    'recordRefund',
    'recordOpeningBalance',
    'reverseEntry',
  ];
  const steps = fc.sample(fc.tuple(fc.constantFrom(...commandNames), fc.nat()), {
    seed: 1,
    numRuns: 500,
    unbiased: true,
  });
  const committedNames = new Set();
  let state = await store.runQuery(readState);
  for (const [commandName, seed] of steps) {
    const call = await pickCall(store, commandName, seed);
    if (call) await store.runCommand(...call).then(() => committedNames.add(commandName), ignoreRefusal);
    const previousState = state;
    state = await store.runQuery(readState);
    assertTransition(previousState, state);
    await store.runQuery(assertInvariants);
  }
  expect(committedNames).toEqual(new Set(commandNames));
  for (const key of state.accounts)
    for (const dateRange of [undefined, { from: '2025-10-01', to: '2027-01-01' }])
      expect((await store.runQuery(getStatement, { account: key, dateRange })).closingBalance).toBe(
        key.balance,
      );
});
