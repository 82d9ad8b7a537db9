export const PRODUCT_STOPS = [
  { name: 'home', route: 'Home', open: (app) => app.getControl('heading', 'home.recentOrders').waitFor() },
  {
    name: 'search',
    route: 'Search',
    async open(app) {
      await app.pressButton('common.search');
      await app.fillSearch('linen');
      await app.getControl('heading', 'home.search.group.products').waitFor();
    },
  },
  { name: 'product-list', route: 'ProductList', open: (app) => app.openTile('products.title') },
  {
    name: 'product-menu',
    route: 'ProductList',
    hasDialog: true,
    open: (app) => app.pressButton('common.more'),
  },
  { name: 'labels', route: 'Labels', open: (app) => app.pressDialogButton('labels.title') },
  {
    name: 'product-detail',
    route: 'ProductDetail',
    async open(app) {
      await app.goBack();
      await app.pressRecord('Blue Mug');
    },
  },
  { name: 'product-form', route: 'ProductEdit', open: (app) => app.pressButton('common.edit') },
  { name: 'barcode-scanner', route: 'BarcodeScanner', open: (app) => app.pressButton('scanner.scan') },
  {
    name: 'category-picker',
    route: 'CategoryPicker',
    async open(app) {
      await app.goBack();
      await app.pressRow('categories.category');
    },
  },
  { name: 'catalogue', route: 'Catalogue', open: (app) => app.openTile('documents.catalogue.title') },
  { name: 'category-list', route: 'CategoryList', open: (app) => app.openTile('categories.title') },
  {
    name: 'category-dialog',
    route: 'CategoryList',
    hasDialog: true,
    open: (app) => app.pressButton('common.add'),
  },
];

export const STOCK_STOPS = [
  {
    name: 'reorder',
    route: 'Reorder',
    async open(app) {
      await app.pressRow('home.stockAlerts');
      await app.pressButton('reordering.title');
    },
  },
  {
    name: 'barcode-entry',
    route: 'Scanner',
    async open(app) {
      await app.openTile('scanner.scan');
      await app.pressButton('scanner.typeCode');
    },
  },
  {
    name: 'product-scanner',
    route: 'ProductScanner',
    async open(app) {
      await app.openTile('home.stockIn');
      await app.pressButton('scanner.scan');
    },
  },
  {
    name: 'product-picker',
    route: 'ProductPicker',
    async open(app) {
      await app.goBack();
      await app.pressRow('products.product');
    },
  },
  { name: 'movement-form', route: 'MovementEntry', open: (app) => app.pressRecord('Blue Mug') },
  {
    name: 'movement-list',
    route: 'MovementList',
    async open(app) {
      await app.goBack();
      await app.pressDialogButton('common.discard');
      await app.openTile('movements.title');
    },
  },
  { name: 'stock-count-start', route: 'StockCount', open: (app) => app.chooseMenuAction('stockCount.title') },
  {
    name: 'stock-count',
    route: 'StockCount',
    async open(app) {
      await app.pressButton('stockCount.everything');
      for (const [name, quantity] of Object.entries({
        'Bamboo Spoon': '236',
        'Beeswax Block': '142',
        'Blue Mug': '6',
      })) {
        const field = app.page.getByRole('textbox', { name: app.t('stockCount.countOf', { name }) });
        await field.fill(quantity);
        await field.blur();
      }
    },
  },
  {
    name: 'stock-count-review',
    route: 'StockCountReview',
    open: (app) => app.pressButton('stockCount.review'),
  },
];
