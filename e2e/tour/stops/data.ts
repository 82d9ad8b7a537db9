import { answerFileDialog } from '../../support/devices';

const PRICE_LIST = {
  name: 'price-list.csv',
  bytes: `SKU,Name,Category,SalePrice,Shelf
BRD-03,Oak Board,Kitchen,31.00,A1
CAN-08,Soy Candle,Home,13.50,B4
JUG-01,Enamel Jug,Kitchen,16.00,A2
MAT-02,Cork Table Mat,Kitchen,4.50,A3
RUG-01,Jute Rug,Home,-48.00,C1`,
};

export const REPORT_STOPS = [
  { name: 'statistics', route: 'Statistics', open: (app) => app.openTile('statistics.title') },
  {
    name: 'year-comparison',
    route: 'Statistics',
    async open(app) {
      await app.getControl('checkbox', 'statistics.compare').click();
      await app.page.getByText(app.t('statistics.table.change')).first().waitFor();
    },
  },
  {
    name: 'statistics-by-product',
    route: 'Statistics',
    async open(app) {
      await app.getControl('checkbox', 'statistics.table.product').click();
      await app.page.getByText('Wool Throw').first().waitFor();
    },
  },
  { name: 'margins', route: 'Margins', open: (app) => app.chooseMenuAction('costing.margins.title') },
  {
    name: 'stock-value',
    route: 'StockValue',
    async open(app) {
      await app.goBack();
      await app.chooseMenuAction('costing.valuation.title');
    },
  },
];

export const DATA_STOPS = [
  { name: 'backup', route: 'Backup', open: (app) => app.openTile('backup.title') },
  {
    name: 'restore-dialog',
    route: 'Backup',
    hasDialog: true,
    async open(app) {
      await app.pressRow('backup.points.reasons.restore');
      await app.pressDialogButton('backup.restore.title');
      await app.getControl('button', 'backup.restore.confirm').waitFor();
    },
  },
  {
    name: 'settings',
    route: 'Settings',
    async open(app) {
      await app.dismissDialog();
      await app.openTile('settings.title');
    },
  },
  {
    name: 'settings-numbering',
    route: 'Settings',
    open: (app) => app.page.getByRole('textbox').last().scrollIntoViewIfNeeded(),
  },
  { name: 'currency-picker', route: 'CurrencyPicker', open: (app) => app.pressRow('settings.currency') },
  { name: 'import-export', route: 'ImportExport', open: (app) => app.openTile('exporting.title') },
  {
    name: 'import-preview',
    route: 'ImportPreview',
    async open(app) {
      await answerFileDialog(app.page, () => app.pressButton('exporting.import'), PRICE_LIST);
      await app.getControl('heading', 'importing.sections.errors').waitFor();
    },
  },
  {
    name: 'import-columns',
    route: 'ImportPreview',
    hasDialog: true,
    open: (app) => app.pressRow('importing.columns'),
  },
];
