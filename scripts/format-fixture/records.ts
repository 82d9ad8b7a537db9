import { recordCountScan, startStockCount } from '../../src/core/counting';
import type { CommandContext } from '../../src/core/database';
import type { DeliveryInput } from '../../src/core/fulfilment';
import { requireRow } from '../../src/core/lib';
import {
  type OrderKind,
  confirmOrder,
  getOrder,
  markOrderSent,
  saveDraft,
  signOrder,
} from '../../src/core/orders';
import { saveParty, toPartyInput } from '../../src/core/parties';
import { recordPayment } from '../../src/core/payments';
import { saveCategory, saveProduct, setProductArchived, toProductInput } from '../../src/core/products';
import { saveReorderDraft } from '../../src/core/reordering';
import { updateSettings } from '../../src/core/settings';
import { listMovements, recordMovement, reverseMovement } from '../../src/core/stock';
import {
  cancelOrderAndSettle,
  completeOrderAndSettle,
  recordDeliveryAndSettle,
  recordReturnAndSettle,
} from '../../src/core/workflows';
import { createImageFile, createPdfFile } from './attachments';

interface RecordIds {
  productId: string;
  partyIds: Record<OrderKind, string>;
}

const DATE = '2026-03-10';
const UNIT_PRICES: Record<OrderKind, string> = { sale: '10', purchase: '4' };

/** Creates a small business with every kind of record and attachment, and every order status. */
export async function createFixtureRecords(context: CommandContext): Promise<void> {
  await updateSettings(context, {
    companyName: 'Harbour Goods',
    address: '1 Pier Road\nGalway',
    defaultTaxPct: '20',
    hasPaymentTracking: true,
    logo: createImageFile('logo.png', 60),
    stamp: createImageFile('stamp.png', 120),
  });
  const productId = await saveProduct(context, {
    ...toProductInput({ name: 'Blue Mug', sku: 'MUG-01', barcode: '4006381333931', unit: 'pcs' }),
    categoryId: await saveCategory(context, { name: 'Kitchen' }),
    salePrice: '10',
    minStock: '10',
    photo: createImageFile('mug.png', 180),
    datasheet: createPdfFile('mug.pdf'),
  });
  const archivedProductId = await saveProduct(context, toProductInput({ name: 'حبل قطني', unit: 'm' }));
  await recordMovement(context, {
    productId: archivedProductId,
    type: 'input',
    qty: '2.5',
    date: DATE,
    note: 'Miscounted',
  });
  await reverseMovement(context, requireRow((await listMovements(context.transaction, {})).rows[0]).id);
  await setProductArchived(context, archivedProductId, true);

  const partyIds = {
    sale: await saveParty(
      context,
      toPartyInput({ kind: 'customer', name: 'Corner Café', email: 'cafe@example.com', paymentTermDays: 30 }),
    ),
    purchase: await saveParty(context, toPartyInput({ kind: 'supplier', name: 'Töpferei Müller' })),
  };
  const packedProductId = await saveProduct(context, {
    ...toProductInput({ name: 'Earl Grey Tea', unit: 'pcs', preferredSupplierId: partyIds.purchase }),
    purchasePrice: '3',
    packName: 'Case',
    packSize: '12',
    packBarcode: '036000291452',
  });
  await createOrderInEachStatus(context, { productId, partyIds });
  await createDeliveryAndReturn(context, { productId: packedProductId, partyIds });
  await saveReorderDraft(context, { supplierId: partyIds.purchase, draftId: null });
  await startStockCount(context, null);
  await recordCountScan(context, { productId, pack: null });
}

async function createOrderInEachStatus(context: CommandContext, ids: RecordIds): Promise<void> {
  await completeOrderAndSettle(context, await createConfirmedOrder(context, ids, 'purchase', '12'));
  const saleId = await createConfirmedOrder(context, ids, 'sale', '2');
  await signOrder(context, saleId, { svgPath: 'M10 80L150 10L290 80L150 20Z', width: 300, height: 100 });
  await markOrderSent(context, saleId);
  await completeOrderAndSettle(context, saleId);
  await recordPayment(
    context,
    { partyId: ids.partyIds.sale, kind: 'sale', currency: 'EUR' },
    { type: 'payment', orderId: saleId, amount: '10', method: 'cash', date: DATE, note: '' },
  );
  await cancelOrderAndSettle(context, await createConfirmedOrder(context, ids, 'sale', '3'));
  await createConfirmedOrder(context, ids, 'sale', '1');
  await createDraft(context, ids, 'sale', '5');
}

/** Sells before the first receipt, so that the receipt also records a revaluation. */
async function createDeliveryAndReturn(context: CommandContext, ids: RecordIds): Promise<void> {
  async function createInput(orderId: string, qty: string): Promise<DeliveryInput> {
    const line = requireRow((await getOrder(context.transaction, orderId)).lines[0]);
    return { orderId, quantities: { [line.id]: qty }, notes: '' };
  }

  const saleId = await createConfirmedOrder(context, ids, 'sale', '3');
  await completeOrderAndSettle(context, saleId, { allowNegativeStock: true });
  const purchaseId = await createConfirmedOrder(context, ids, 'purchase', '24');
  await recordDeliveryAndSettle(context, await createInput(purchaseId, '12'));
  await recordReturnAndSettle(context, {
    ...(await createInput(saleId, '1')),
    date: DATE,
    isRestocked: true,
  });
}

function createDraft(
  context: CommandContext,
  { productId, partyIds }: RecordIds,
  kind: OrderKind,
  qty: string,
): Promise<string> {
  const lines = [{ productId, qty, unitPrice: UNIT_PRICES[kind], discountPct: '10', taxPct: '20' }];
  return saveDraft(context, { kind, partyId: partyIds[kind], date: DATE, notes: '', lines });
}

async function createConfirmedOrder(
  context: CommandContext,
  ids: RecordIds,
  kind: OrderKind,
  qty: string,
): Promise<string> {
  const orderId = await createDraft(context, ids, kind, qty);
  await confirmOrder(context, orderId);
  return orderId;
}
