import {
  deleteCategory,
  deleteProduct,
  saveCategory,
  setProductArchived,
  toProductInput,
} from '../../../src/core/products';
import { saveProductEntry } from '../../../src/core/workflows';

async function pickProductInput({ pickName, pickId, pickDecimal, pickImage, getBoolean }, product = {}) {
  return {
    ...toProductInput(product),
    name: pickName(),
    categoryId: getBoolean(0.5) ? await pickId('categories') : null,
    purchasePrice: getBoolean(0.7) ? pickDecimal(30, 4) : '',
    openingStock: !product.id && getBoolean(0.5) ? pickDecimal(50, 3) : '',
    salePrice: pickDecimal(50, 2),
    photo: pickImage(),
  };
}

export const commands = {
  createCategory: ({ pickName }) => [saveCategory, { name: pickName() }],
  renameCategory: async ({ pickId, pickName }) => [
    saveCategory,
    { id: await pickId('categories'), name: pickName() },
  ],
  deleteCategory: async ({ pickId }) => [deleteCategory, await pickId('categories')],
  createProduct: async (picker) => [saveProductEntry, await pickProductInput(picker), 'Opening stock'],
  updateProduct: async (picker) => [
    saveProductEntry,
    await pickProductInput(picker, await picker.pickRow('products')),
  ],
  setProductArchived: async ({ pickId, getBoolean }) => [
    setProductArchived,
    await pickId('products'),
    getBoolean(0.5),
  ],
  deleteProduct: async ({ pickId }) => [deleteProduct, await pickId('products')],
};

export const fixtureCommandNames = ['createCategory', 'createProduct'];
