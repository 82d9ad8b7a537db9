export const categories = {
  title: 'Categories',
  category: 'Category',
  all: 'All categories',
  newCategory: 'New category',
  rename: 'Rename',
  showProducts: 'Show products',
  empty: 'No categories yet',
  emptyHint: 'Categories group your products in lists and catalogues.',
} as const;

export const products = {
  title: 'Products',
  product: 'Product',
  all: 'All products',
  count_one: '{{count, number}} product',
  count_other: '{{count, number}} products',
  newProduct: 'New product',
  editTitle: 'Edit product',
  search: 'Name, SKU or barcode',
  alertsOnly: 'Alerts only',
  empty: 'No products yet',
  emptyHint: 'Add what you buy and sell to start tracking stock.',
  badge: { low: 'Low', over: 'Over', negative: 'Negative' },
  sku: 'SKU',
  skuPlaceholder: 'Automatic',
  barcode: 'Barcode',
  unit: 'Unit',
  defaultUnit: 'pcs',
  details: 'Details',
  stockLimits: 'Stock alerts and reordering',
  prices: 'Prices',
  purchasePrice: 'Purchase price',
  salePrice: 'Sale price',
  taxPct: 'Tax %',
  tax: 'Tax',
  stock: 'Stock',
  inStock: 'In stock',
  openingStock: 'Opening stock',
  minStock: 'Min stock',
  maxStock: 'Max stock',
  deleteWithMovements_one:
    'Its {{count, number}} stock movement is deleted with it. Archiving hides the product and keeps its history.',
  deleteWithMovements_other:
    'Its {{count, number}} stock movements are deleted with it. Archiving hides the product and keeps its history.',
} as const;

export const productErrors = {
  categoryNameTaken: 'You already have a category called {{name}}.',
  categoryInUse: 'Products still use {{name}}. Move them, archived ones too, to another category first.',
  skuTaken: 'Already used by {{name}}.',
  barcodeTaken: 'Already used by {{name}}.',
  minStockAboveMax: 'The minimum cannot be above the maximum.',
  productHasOrders:
    '{{name}} is on orders, which must keep their lines. Archiving hides it from your lists instead.',
} as const;
