import fc from 'fast-check';
import { TEST_DATE, createProduct, createTestStore, moveStock } from '../../../test/core';
import {
  createLineOrder,
  getMargins,
  getValuation,
  reverseMovementAt,
  setPurchasePrice,
} from '../../../test/costing';
import { returnLines } from '../../../test/fulfilment';
import { addToDate, getStartOfDay } from '../lib';
import { getMargin } from '.';

/** The epsilon is below any real distance from a tie at these magnitudes. */
const roundHalfUp = (value) => Math.sign(value) * Math.round(Math.abs(value) + 1e-7) + 0;

/** The moving average in floating-point cents, without the core's code. */
function createModel() {
  const model = { qty: 0, value: 0, average: null, purchasePrice: 0 };
  model.addStock = (qty, cost, unitCost) => {
    const isReset = model.qty < 0 || (model.qty > 0 && model.average === null);
    model.average = isReset ? unitCost : (model.value + cost) / (model.qty + qty);
    model.qty += qty;
    model.value = roundHalfUp(model.qty * model.average);
  };
  model.moveWithoutCost = (difference) => {
    model.qty += difference;
    if (model.qty > 0) model.average ??= model.purchasePrice || null;
    model.value = roundHalfUp(model.qty * (model.average ?? model.purchasePrice));
  };
  model.removeStock = (qty) => {
    const previousValue = model.value;
    model.qty -= qty;
    model.value =
      model.average === null
        ? previousValue - roundHalfUp(qty * model.purchasePrice)
        : roundHalfUp(model.qty * model.average);
    return previousValue - model.value;
  };
  model.undoInput = (qty, cost) => {
    model.qty -= qty;
    if (model.qty <= 0) model.average = null;
    else if (cost <= model.value) model.average = (model.value - cost) / model.qty;
    model.value = roundHalfUp(model.qty * (model.average ?? model.purchasePrice));
  };
  return model;
}

/** Records a movement in both, and returns the change of the margin. */
async function applyOriginal({ store, productId, model, records }, { action, qty, price }, date) {
  const unitPrice = (price / 1000).toFixed(3);
  const net = roundHalfUp((qty * price) / 10);
  const record = {
    action,
    qty,
    net,
    cost: net,
    returnedQty: 0,
    isInput: ['purchase', 'input'].includes(action),
  };
  if (['purchase', 'sale'].includes(action)) {
    record.orderId = await createLineOrder(store, action, productId, qty, unitPrice, { date });
  } else {
    model.purchasePrice = price / 10;
    if (model.qty > 0) model.moveWithoutCost(0);
    await setPurchasePrice(store, productId, unitPrice);
    await moveStock(store, productId, record.isInput ? qty : -qty, { date, allowNegativeStock: true });
  }
  if (action === 'input' && price === 0) model.moveWithoutCost(qty);
  else if (record.isInput) model.addStock(qty, net, record.orderId ? net / qty : price / 10);
  else record.cost = model.removeStock(qty);
  records.push(record);
  return action === 'sale' ? net - record.cost : 0;
}

/** Returns a part of an order or reverses a manual movement in both, and returns the change of the margin. */
async function applyUndo({ store, model, records }, step, date) {
  const index = step.price % records.length;
  const record = records[index];
  if (!record || record.returnedQty === record.qty) return 0;
  const qty = record.orderId ? Math.min(step.qty, record.qty - record.returnedQty) : record.qty;
  if (record.orderId) await returnLines(store, record.orderId, [qty], { date, allowNegativeStock: true });
  else await reverseMovementAt(store, index);
  const [net, cost] = [record.net, record.cost].map(
    (amount) =>
      roundHalfUp((amount * (record.returnedQty + qty)) / record.qty) -
      roundHalfUp((amount * record.returnedQty) / record.qty),
  );
  record.returnedQty += qty;
  records.push(null);
  if (record.cost === 0 && record.action !== 'purchase') model.moveWithoutCost(record.isInput ? -qty : qty);
  else if (record.isInput) model.undoInput(qty, cost);
  else model.addStock(qty, cost, record.cost / record.qty);
  return record.action === 'sale' ? cost - net : 0;
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('purchase', 'purchase', 'input', 'sale', 'sale', 'output', 'undo', 'undo'),
  qty: fc.integer({ min: 1, max: 80 }).map((quarterCount) => quarterCount / 4),
  price: fc.integer({ min: 0, max: 20_000 }),
});

test('the value and the margin of each day equal those of an independent model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 20 }), async (steps) => {
      const store = await createTestStore();
      const state = { store, productId: await createProduct(store), model: createModel(), records: [] };
      const expectedDays = [];
      for (const [dayIndex, step] of steps.entries()) {
        const date = addToDate(TEST_DATE, dayIndex, 'day');
        store.clock.time = getStartOfDay(date);
        const margin = await (step.action === 'undo' ? applyUndo : applyOriginal)(state, step, date);
        expectedDays.push({ date, margin, value: state.model.value });
      }
      expect((await getValuation(store)).totalValue).toBe(state.model.value);
      for (const expectedDay of expectedDays) {
        const { date } = expectedDay;
        const { total } = await getMargins(store, { dateRange: { from: date, to: date } });
        const { totalValue } = await getValuation(store, { date });
        expect({ date, margin: getMargin(total), value: totalValue }).toEqual(expectedDay);
      }
    }),
    { seed: 8, numRuns: 15, endOnFailure: true },
  );
});
