import type { CommandContext } from '../../src/core/database';
import { requireRow } from '../../src/core/lib';
import { confirmOrder, getOrderSummary, markOrderSent, saveDraft, signOrder } from '../../src/core/orders';
import { saveParty, toPartyInput } from '../../src/core/parties';
import { recordPayment } from '../../src/core/payments';
import { saveCategory, saveProduct, setProductArchived, toProductInput } from '../../src/core/products';
import { updateSettings } from '../../src/core/settings';
import { listMovements, recordMovement, reverseMovement } from '../../src/core/stock';
import { cancelOrderAndSettle, completeOrderAndSettle } from '../../src/core/workflows';
import { createImageFile, createPdfFile } from './attachments';

const DATE = '2026-03-10';

/** Creates a small business with every kind of attachment and every order status. */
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
  await createOrders(context, productId);
}

async function createOrders(context: CommandContext, productId: string): Promise<void> {
  const partyIds = {
    sale: await saveParty(
      context,
      toPartyInput({ kind: 'customer', name: 'Corner Café', email: 'cafe@example.com' }),
    ),
    purchase: await saveParty(context, toPartyInput({ kind: 'supplier', name: 'Töpferei Müller' })),
  };

  function createDraft(kind: keyof typeof partyIds, qty: string, unitPrice: string): Promise<string> {
    const lines = [{ productId, qty, unitPrice, discountPct: '10', taxPct: '20' }];
    return saveDraft(context, { kind, partyId: partyIds[kind], date: DATE, notes: '', lines });
  }

  async function createConfirmedOrder(...args: Parameters<typeof createDraft>): Promise<string> {
    const orderId = await createDraft(...args);
    await confirmOrder(context, orderId);
    return orderId;
  }

  await completeOrderAndSettle(context, await createConfirmedOrder('purchase', '12', '4'));
  const saleId = await createConfirmedOrder('sale', '2', '10');
  await signOrder(context, saleId, { svgPath: 'M10 80L150 10L290 80L150 20Z', width: 300, height: 100 });
  await markOrderSent(context, saleId);
  await completeOrderAndSettle(context, saleId);
  await recordPayment(
    context,
    { ...(await getOrderSummary(context.transaction, saleId)), partyId: partyIds.sale },
    { type: 'payment', orderId: saleId, amount: '10', method: 'cash', date: DATE, note: '' },
  );
  await cancelOrderAndSettle(context, await createConfirmedOrder('sale', '3', '10'));
  await createConfirmedOrder('sale', '1', '10');
  await createDraft('sale', '5', '10');
}
