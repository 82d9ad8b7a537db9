import {
  deleteCategory,
  deleteProduct,
  saveCategory,
  saveProduct,
  setProductArchived,
  toProductInput,
} from '../../../src/core/products';

async function pickProductInput({ pickName, pickId, pickDecimal, pickImage, getBoolean }, product = {}) {
  return {
    ...toProductInput(product),
    name: pickName(),
    categoryId: getBoolean(0.5) ? await pickId('categories') : null,
    purchasePrice: pickDecimal(30, 4),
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
  createProduct: async (picker) => [saveProduct, await pickProductInput(picker)],
  updateProduct: async (picker) => [
    saveProduct,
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
