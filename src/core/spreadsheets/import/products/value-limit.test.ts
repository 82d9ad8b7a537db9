import { createTestStore } from '../../../../../test/core';
import { getValuation } from '../../../../../test/costing';
import { formatIssues, importFile } from '../../../../../test/imports';

test('costs imported stock at the imported price, and skips a row whose value is past the stored limit', async () => {
  const store = await createTestStore();
  const preview = await importFile(store, 'Name,PurchasePrice,Stock\nMug,2.50,4\nJug,20,712345678904');
  expect(formatIssues(preview.errors)).toEqual(['3 stockQty numberTooLarge']);
  expect(await getValuation(store)).toMatchObject({ productCount: 1, totalValue: 1000 });
});
