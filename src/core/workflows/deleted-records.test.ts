import { dumpTables } from '../../../test/backup';
import { createOrderInput, createTestStore } from '../../../test/core';
import { deleteDraft, saveDraft } from '../orders';
import { deleteParty, saveParty, toPartyInput } from '../parties';
import { deleteCategory, deleteProduct, saveCategory, saveProduct, toProductInput } from '../products';

test.each([
  ['category', saveCategory, deleteCategory, { name: 'Kitchen' }],
  ['product', saveProduct, deleteProduct, toProductInput({ name: 'Blue Mug' })],
  ['party', saveParty, deleteParty, toPartyInput({ name: 'Corner Café', kind: 'customer' })],
  ['draft', saveDraft, deleteDraft, createOrderInput({})],
])('saving a deleted %s is refused and changes nothing', async (_, saveRecord, deleteRecord, input) => {
  const store = await createTestStore();
  const id = await store.runCommand(saveRecord, input);
  await store.runCommand(deleteRecord, id);
  const expectedTables = await dumpTables(store);
  await expect(store.runCommand(saveRecord, { ...input, id })).rejects.toMatchObject({ code: 'notFound' });
  expect(await dumpTables(store)).toEqual(expectedTables);
});
