import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory, createTestStore } from '../../test/core';
import { replayOrders } from './replay';
import { createReport } from './report';

async function replayFiles(orderDetailsCsv) {
  const directory = createTemporaryDirectory();
  const contentsByFileName = {
    'products.csv': 'productID,productName,unitPrice,unitsInStock\n007,"Mug, blue",10.00,1\n',
    'customers.csv': 'customerID,companyName,region\nCAFE,Corner Café,NULL\n',
    'orders.csv': 'orderID,customerID,orderDate\n1,CAFE,1996-07-04 00:00:00.000\n',
    'order_details.csv': orderDetailsCsv,
  };
  for (const [fileName, contents] of Object.entries(contentsByFileName))
    writeFileSync(join(directory, fileName), contents);
  const store = await createTestStore();
  return store.runQuery(createReport, await store.runCommand(replayOrders, directory));
}

test.each([
  'orderID,productID,unitPrice,quantity,discount,taxPct\n1,007,10.00,2,0.1,20\n',
  '\uFEFFDetails\r\nOrderID;ProductID;UnitPrice;Quantity;Discount;TaxPct\r\n\r\n1;007;10,00;2;0,1;20\r\n',
])('completes the order of %j into negative stock', async (orderDetailsCsv) => {
  expect(await replayFiles(orderDetailsCsv)).toMatchObject({
    orders: { 1: { number: 'SO-00001', subtotal: '18.00', taxTotal: '3.60', total: '21.60' } },
    stock: { '007': '-1' },
  });
});

test.each([
  ['1,8,10,2', 'order_details.csv row 3: productID 8 is unknown'],
  ['1,007,abc,2', 'order_details.csv row 3: unitPrice: numberInvalid'],
  ['2,007,10,2', 'order_details.csv: orderID 2 is unknown'],
])('refuses the line %s', async (line, expectedMessage) => {
  await expect(replayFiles(`orderID,productID,unitPrice,quantity\n1,007,10,2\n${line}`)).rejects.toThrow(
    expectedMessage,
  );
});
