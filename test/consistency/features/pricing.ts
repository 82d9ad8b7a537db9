import assert from 'node:assert/strict';
import { addDraftProduct, copyOrderToDraft, getDraft, saveDraft } from '../../../src/core/orders';
import { getPack, saveProduct, toProductInput, updateSettingsAndPrices } from '../../../src/core/products';
import { updateSettings } from '../../../src/core/settings';

/** Few values, in two spellings, so that products and packs compete for them. */
const BARCODES = ['', '', '036000291452', '0036000291452', 'A', 'B', 'C', 'D'];
const IMMUTABLE_LINE_COLUMNS = [
  'qty',
  'baseQty',
  'packName',
  'packSize',
  'unitPrice',
  'netShare',
  'taxShare',
];

export const commands = {
  setProductPack: async ({ pickRow, pickItem, pickDecimal }) => [
    saveProduct,
    {
      ...toProductInput(await pickRow('products')),
      taxPct: pickItem(['5.5', '20']),
      barcode: pickItem(BARCODES),
      packName: 'Case',
      packSize: pickItem(['6', '24', '2.5']),
      packSalePrice: pickItem(['', pickDecimal(90, 2)]),
      packBarcode: pickItem(BARCODES),
    },
  ],
  async addPackToDraft({ store, pickId, pickRow }) {
    const draft = await store.runQuery(getDraft, await pickId('orders', { status: 'draft' }));
    const product = await pickRow('products', { packName: 'Case' });
    return [saveDraft, addDraftProduct(draft, product, 'new', getPack(product))];
  },
  setTaxMode: ({ pickItem, getBoolean }) => [
    pickItem([updateSettings, updateSettingsAndPrices]),
    { hasTaxInclusivePrices: getBoolean(0.6) },
  ],
  copyOrderToDraft: async ({ pickId }) => [copyOrderToDraft, await pickId('orders')],
};

export const fixtureCommandNames = ['setProductPack', 'addPackToDraft', 'setTaxMode'];

export const invariants = {
  "no pack has a product's barcode":
    'select id from products where packBarcodeKey in (select barcodeKey from products)',
  'only a pack has pack prices or a pack barcode': `
    select id from products
    where packSize is null and coalesce(packSalePrice, packPurchasePrice, packBarcode) is not null`,
  'the lines sum to the total where prices include tax, and otherwise to the subtotal': `
    select id from orders where 0.501 < abs(iif(isTaxInclusive, total, subtotal) - (
      select total(qty / 1e3 * unitPrice / 1e4 * (1 - discountPct / 1e5)) from orderLines where orderId = orders.id
    ) * case currency when 'JPY' then 1 when 'TND' then 1000 else 100 end)`,
  'no share of a line is negative': 'select id from orderLines where min(netShare, taxShare) < 0',
};

export function assertTransition(previousState, state) {
  const orders = new Map(state.orders.map((order) => [order.id, order]));
  const lines = new Map(state.orderLines.map((line) => [line.id, line]));
  const issuedOrderIds = new Set();
  for (const { id, status, isTaxInclusive } of previousState.orders) {
    if (orders.has(id))
      assert.equal(orders.get(id).isTaxInclusive, isTaxInclusive, `order ${id} changed its tax mode`);
    if (status !== 'draft') issuedOrderIds.add(id);
  }
  for (const line of previousState.orderLines.filter(({ orderId }) => issuedOrderIds.has(orderId)))
    for (const column of IMMUTABLE_LINE_COLUMNS)
      assert.equal(lines.get(line.id)?.[column], line[column], `${column} of issued line ${line.id} changed`);
}
