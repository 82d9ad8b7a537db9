import { copyFileSync } from 'node:fs';
import { createNodePorts } from '../../scripts/node-ports';
import { createTemporaryDirectory, runScript } from '../../scripts/run-script';
import { createBackup } from '../../src/core/backup';
import { toCalendarDate } from '../../src/core/lib';
import { confirmOrder, createSignatureDrawing, getOrder, saveDraft, signOrder } from '../../src/core/orders';
import { getParty, saveParty, toPartyInput } from '../../src/core/parties';
import { recordPayment } from '../../src/core/payments';
import { updateSettings } from '../../src/core/settings';
import {
  completeOrderAndSettle,
  loadSampleData,
  openStore,
  recordDeliveryAndSettle,
  recordReturnAndSettle,
} from '../../src/core/workflows';
import { createLogoFile, SIGNATURE_STROKES } from './artwork';

const [outputPath, isoTime] = process.argv.slice(2);
const today = toCalendarDate(Date.parse(isoTime));

const ORDER_LINES = [
  { sku: 'MUG-01', unitPrice: '10', discountPct: '10' },
  { sku: 'NAP-01', unitPrice: '6.25', discountPct: '' },
  { sku: 'CAN-08', unitPrice: '12.5', discountPct: '' },
];
const QUANTITIES_BY_CUSTOMER = {
  'Driftwood Gifts': [1, 4, 12],
  'Maple & Co': [2, 6, 3],
  'Lighthouse Hotel': [1, 12, 6],
  'The Salt Kitchen': [2, 10, 2],
  'Corner Café': [2, 8, 4],
};

// Writes a backup of the sample shop as of `isoTime`, whose newest orders are in every state that a screen shows.
runScript(async () => {
  const ports = {
    ...createNodePorts(createTemporaryDirectory()),
    clock: { getTime: () => Date.parse(isoTime) },
  };
  const store = await openStore(ports, { currencyCode: 'EUR', regionCode: 'IE' });
  try {
    await store.runCommand(updateSettings, {
      companyName: 'Harbour Goods',
      address: '4 Harbour Road\nSaltmouth',
      email: 'harbour.goods@example.com',
      phone: '+44 1632 960100',
      defaultTaxPct: '20',
      hasPaymentTracking: true,
      logo: createLogoFile(),
    });
    await store.runCommand(loadSampleData, { monthCount: 22 });
    // Without this row, the records count as the trader's own and Home shows no sample notice.
    await store.runCommand(({ transaction }) => transaction.deleteFrom('sampleData').execute());
    await store.runCommand(createRecentOrders);
    copyFileSync((await createBackup(store)).uri, outputPath);
  } finally {
    await store.close();
  }
});

async function createRecentOrders(context) {
  const options = { allowNegativeStock: true };
  const overdueOrder = await createConfirmedSale(context, 'Driftwood Gifts', '2026-10-12');
  await completeOrderAndSettle(context, overdueOrder.id, options);

  const { id: orderId, lines, ...account } = await createConfirmedSale(context, 'Maple & Co');
  const entry = { orderId, date: today };
  await completeOrderAndSettle(context, orderId, options);
  await recordPayment(context, account, {
    ...entry,
    type: 'payment',
    amount: '50',
    method: 'card',
    note: '',
  });
  await recordReturnAndSettle(
    context,
    { ...entry, notes: '', isRestocked: true, quantities: { [lines[2].id]: '1' } },
    options,
  );

  const openOrder = await createConfirmedSale(context, 'Lighthouse Hotel');
  await signOrder(context, openOrder.id, createSignatureDrawing(SIGNATURE_STROKES));
  await recordDeliveryAndSettle(
    context,
    { orderId: openOrder.id, notes: '', quantities: { [openOrder.lines[1].id]: '3' } },
    options,
  );

  const signedOrder = await createConfirmedSale(context, 'The Salt Kitchen');
  await signOrder(context, signedOrder.id, createSignatureDrawing(SIGNATURE_STROKES));

  await createDraftSale(context, 'Corner Café', today, 'Deliver before 10:00');
}

async function createConfirmedSale(context, customerName, date) {
  const orderId = await createDraftSale(context, customerName, date);
  await confirmOrder(context, orderId);
  return getOrder(context.transaction, orderId);
}

async function createDraftSale(context, customerName, date = today, notes = '') {
  const partyId = await findRecordId(context, 'parties', 'name', customerName);
  await saveParty(context, {
    ...toPartyInput(await getParty(context.transaction, partyId)),
    paymentTermDays: '14',
  });
  const lines = [];
  for (const [lineIndex, { sku, ...price }] of ORDER_LINES.entries())
    lines.push({
      productId: await findRecordId(context, 'products', 'sku', sku),
      qty: String(QUANTITIES_BY_CUSTOMER[customerName][lineIndex]),
      ...price,
      taxPct: '20',
    });
  return saveDraft(context, { kind: 'sale', partyId, date, notes, lines });
}

async function findRecordId({ transaction }, tableName, column, value) {
  const row = await transaction
    .selectFrom(tableName)
    .select('id')
    .where(column, '=', value)
    .executeTakeFirstOrThrow();
  return row.id;
}
