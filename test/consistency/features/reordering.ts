import { requireRow } from '../../../src/core/lib';
import { assignInStoreBarcodes, saveProduct, toProductInput } from '../../../src/core/products';
import { saveReorderDraft, suggestReorders } from '../../../src/core/reordering';

export const commands = {
  setReorderRule: async ({ pickRow, pickId, pickDecimal, getBoolean }) => [
    saveProduct,
    {
      ...toProductInput(await pickRow('products')),
      minStock: pickDecimal(500, 1),
      preferredSupplierId: getBoolean(0.7) ? await pickId('parties', { kind: 'supplier' }) : null,
    },
  ],
  async saveReorderDraft({ store, pickItem }) {
    const { suggestions } = await store.runQuery(suggestReorders);
    requireRow(suggestions[0]);
    return [saveReorderDraft, pickItem(suggestions)];
  },
  assignInStoreBarcodes: async ({ pickId }) => [
    assignInStoreBarcodes,
    [await pickId('products', { barcode: null }), await pickId('products')],
  ],
};

export const fixtureCommandNames = ['setReorderRule'];

export const invariants = {
  'only purchase orders have suggested lines': `
    select orderId from suggestedLines join orders on orders.id = orderId where kind <> 'purchase'`,
};
