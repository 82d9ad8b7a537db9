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
} as const;
