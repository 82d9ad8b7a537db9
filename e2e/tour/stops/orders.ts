import { expectPreviewText } from '../../support/documents';
import { SIGNATURE_STROKES } from '../artwork';

export const ORDER_ENTRY_STOPS = [
  { name: 'order-editor', route: 'OrderEdit', open: (app) => app.openRecentOrder('Corner Café') },
  {
    name: 'order-line-dialog',
    route: 'OrderEdit',
    hasDialog: true,
    open: (app) => app.pressRecord('Blue Mug'),
  },
  {
    name: 'calendar',
    route: 'OrderEdit',
    hasDialog: true,
    async open(app) {
      await app.dismissDialog();
      await app.pressRow('orders.orderDate');
    },
  },
  {
    name: 'party-picker',
    route: 'PartyPicker',
    async open(app) {
      await app.dismissDialog();
      await app.pressRecord('Corner Café');
    },
  },
  {
    name: 'order-product-picker',
    route: 'OrderEdit',
    async open(app) {
      await app.goBack();
      await app.pressButton('orders.addLine');
    },
  },
  { name: 'order-scanner', route: 'OrderEdit', open: (app) => app.pressButton('scanner.scan') },
  { name: 'order-new', route: 'OrderEdit', open: (app) => app.openTile('orders.newOrder.sale') },
  { name: 'order-list', route: 'OrderList', open: (app) => app.openTile('orders.title.sale') },
  {
    name: 'period-sheet',
    route: 'OrderList',
    hasDialog: true,
    async open(app) {
      await app.pressButton('common.period.all');
      await app.pressDialogButton('common.period.thisMonth');
      await app.pressButton('common.period.thisMonth');
    },
  },
  {
    name: 'range-calendar',
    route: 'OrderList',
    hasDialog: true,
    open: (app) => app.pressDialogButton('common.period.custom'),
  },
  {
    name: 'order-list-no-match',
    route: 'OrderList',
    async open(app) {
      await app.dismissDialog();
      await app.fillSearch('zebra');
      await app.getControl('button', 'common.clearFilters').waitFor();
    },
  },
];

export const ISSUED_ORDER_STOPS = [
  {
    name: 'order-detail',
    route: 'OrderDetail',
    open: (app) => app.openRecentOrder('The Salt Kitchen'),
  },
  {
    name: 'order-pdf',
    route: 'PdfPreview',
    async open(app) {
      await app.pressButton('documents.pdf');
      await expectPreviewText(app.page, 'Blue Mug');
    },
  },
  {
    name: 'order-part-paid',
    route: 'OrderDetail',
    open: (app) => app.openRecentOrder('Maple & Co'),
  },
  { name: 'return', route: 'Return', open: (app) => app.chooseMenuAction('fulfilment.return.action') },
  {
    name: 'order-part-delivered',
    route: 'OrderDetail',
    open: (app) => app.openRecentOrder('Lighthouse Hotel'),
  },
  {
    name: 'cancel-dialog',
    route: 'OrderDetail',
    hasDialog: true,
    open: (app) => app.chooseMenuAction('orders.cancelOrder'),
  },
  {
    name: 'delivery',
    route: 'Delivery',
    async open(app) {
      await app.dismissDialog();
      await app.chooseMenuAction('fulfilment.delivery.action.sale');
      await app.pressButton('fulfilment.fillAll');
    },
  },
  {
    name: 'signature',
    route: 'Signature',
    async open(app) {
      await app.goBack();
      await app.pressDialogButton('common.discard');
      await app.pressButton('documents.signature.sign');
      await app.pressDialogButton('documents.signature.replace');
      await drawStrokes(app.getControl('img', 'documents.signature.pad'), SIGNATURE_STROKES);
    },
  },
];

async function drawStrokes(pad, strokes) {
  const { mouse } = pad.page();
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  for (const stroke of strokes) {
    for (const [pointIndex, [pointX, pointY]] of stroke.entries()) {
      await mouse.move(x + width / 2 - 120 + pointX, y + height * 0.6 - 120 + pointY);
      if (pointIndex === 0) await mouse.down();
    }
    await mouse.up();
  }
}
