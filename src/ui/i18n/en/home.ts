export const home = {
  setUpTitle: 'Welcome',
  setUpMessage: 'Add your company’s name, currency and tax rate. They appear on your orders.',
  setUpAction: 'Set up your company',
  monthSales: 'Sales this month',
  monthPurchases: 'Purchases this month',
  taxIncluded: 'tax included',
  openOrders: 'Open orders',
  stockAlerts: 'Stock alerts',
  recentOrders: 'Recent orders',
  stockIn: 'In',
  stockOut: 'Out',
  search: {
    label: 'Name, number or barcode',
    title: 'Search all your records',
    hint: 'Find a product by name, SKU or barcode, a customer or supplier by name, email or phone, or an order by its number.',
    group: { products: 'Products', parties: 'Customers and suppliers', orders: 'Orders' },
    showAll: {
      products: 'Show all products',
      parties: 'Show all customers and suppliers',
      orders: 'Show all orders',
    },
  },
} as const;
