import { answerFileDialog } from '../../support/devices';

const EMPTY_FILE = { name: 'empty.csv', bytes: '' };

export const FIRST_LAUNCH_STOPS = [
  { name: 'welcome', route: 'Home', open: (app) => app.getControl('button', 'sampleData.load').waitFor() },
  {
    name: 'error-dialog',
    route: 'Home',
    hasDialog: true,
    async open(app) {
      await answerFileDialog(app.page, () => app.pressButton('backup.restoreOnNewPhone'), EMPTY_FILE);
      await app.getControl('button', 'common.ok').waitFor();
    },
  },
  {
    name: 'product-list-empty',
    route: 'ProductList',
    async open(app) {
      await app.dismissDialog();
      await app.openTile('products.title');
    },
  },
  {
    name: 'form-errors',
    route: 'ProductEdit',
    async open(app) {
      await app.pressButton('common.add');
      await app.fillField('products.salePrice', 'abc');
      await app.pressButton('common.save');
    },
  },
  { name: 'discard-dialog', route: 'ProductEdit', hasDialog: true, open: (app) => app.goBack() },
  {
    name: 'statistics-empty',
    route: 'Statistics',
    async open(app) {
      await app.pressDialogButton('common.discard');
      await app.openTile('statistics.title');
    },
  },
  {
    name: 'import-refused',
    route: 'ImportPreview',
    async open(app) {
      await app.openTile('exporting.title');
      await answerFileDialog(app.page, () => app.pressButton('exporting.import'), EMPTY_FILE);
      await app.getControl('button', 'importing.chooseAnotherFile').waitFor();
    },
  },
  {
    name: 'first-product',
    route: 'Home',
    async open(app) {
      await app.openTile('home.setUpAction');
      await app.fillField('settings.companyName', 'Harbour Goods');
      await app.pressButton('common.save');
      await app.getControl('button', 'products.newProduct').waitFor();
    },
  },
  {
    name: 'order-without-lines',
    route: 'OrderEdit',
    async open(app) {
      await app.pressButton('orders.newOrder.sale');
      await app.pressButton('orders.complete');
      await app.getControl('heading', 'orders.addProducts').waitFor();
    },
  },
];
