import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodePorts } from '../scripts/node-ports';
import { confirmOrder, saveDraft } from '../src/core/orders';
import { saveParty, toPartyInput } from '../src/core/parties';
import { getProduct, saveProduct, toProductInput } from '../src/core/products';
import { recordMovement } from '../src/core/stock';
import { completeOrderAndSettle, openStore } from '../src/core/workflows';

export const TEST_DATE = '2026-03-10';

const cleanupTasks = [];

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) await runCleanup();
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'stock-orders-test-'));
  cleanupTasks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens a store on a temporary file. Its clock stands at local noon of TEST_DATE until `store.clock.time` is set. */
export async function createTestStore({
  currencyCode = 'EUR',
  numberBinding = 'ios',
  directory = createTemporaryDirectory(),
} = {}) {
  const clock = { time: new Date(`${TEST_DATE}T12:00`).getTime(), getTime: () => clock.time };
  const ports = { ...createNodePorts(directory, numberBinding), clock };
  const store = await openStore(ports, { currencyCode, regionCode: 'IE' });
  cleanupTasks.push(store.close);
  return Object.assign(store, { clock, directory, ports });
}

export function createProduct(store, input = {}) {
  return store.runCommand(saveProduct, { ...toProductInput({ name: 'Blue Mug', unit: 'pcs' }), ...input });
}

export function createParty(store, input = {}) {
  return store.runCommand(saveParty, { ...toPartyInput({ name: 'Corner Café', kind: 'both' }), ...input });
}

/** Records a manual input, or an output where `quantity` is negative. */
export function moveStock(store, productId, quantity, { date = TEST_DATE, ...options } = {}) {
  const type = quantity < 0 ? 'output' : 'input';
  return store.runCommand(
    recordMovement,
    { productId, type, qty: String(Math.abs(quantity)), date, note: '' },
    options,
  );
}

/** Returns the product's stock in whole units. */
export async function getStock(store, productId) {
  return (await store.runQuery(getProduct, productId)).stockQty / 1000;
}

export function createOrderInput({ lines = [], ...header }) {
  const lineDefaults = { qty: '1', unitPrice: '10', discountPct: '', taxPct: '' };
  return {
    kind: 'sale',
    partyId: null,
    date: TEST_DATE,
    notes: '',
    ...header,
    lines: lines.map((line) => ({ ...lineDefaults, ...line })),
  };
}

/** Saves an order and advances it to `status`, allowing negative stock. Creates a party unless one is given. */
export async function createOrder(store, { status = 'draft', ...input }) {
  const partyId = 'partyId' in input ? input.partyId : await createParty(store);
  const orderId = await store.runCommand(saveDraft, createOrderInput({ ...input, partyId }));
  if (status !== 'draft') await store.runCommand(confirmOrder, orderId);
  if (status === 'completed')
    await store.runCommand(completeOrderAndSettle, orderId, { allowNegativeStock: true });
  return orderId;
}
