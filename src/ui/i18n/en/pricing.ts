export const pricing = {
  pack: {
    title: 'Pack',
    add: 'Add a pack, such as a case',
    remove: 'Remove pack',
    name: 'Pack name',
    defaultName: 'Case',
    size: 'Pack size',
    salePrice: 'Pack sale price',
    salePriceWithTax: 'Pack sale price with tax',
    purchasePrice: 'Pack purchase price',
    priceHint: 'Leave the pack’s or the unit’s price empty, and it is worked out from the other.',
    barcode: 'Pack barcode',
    single: 'Single',
  },
  lastPrice: 'Use last price {{price}}',
  lastDiscount: 'Use last discount {{discount}}',
  lastPriceWithDiscount: 'Use last price {{price}}, {{discount}} off',
  taxInclusive: {
    setting: 'Sale prices include tax',
    settingHint: 'The price on the shelf is what the customer pays',
    salePrice: 'Sale price with tax',
    unitPrice: 'Price with tax',
    subtotal: 'Total without tax',
    tax: 'Included tax',
    taxAtRate: 'Included tax {{rate}}',
    taxOnAmount: 'Included tax {{rate}} on {{netAmount}}',
    included: 'Tax included',
    spreadsheetHint:
      'Your sale prices include tax, in the files that you export and in those that you import.',
  },
  conversion: {
    title: 'Convert your sale prices?',
    toInclusive:
      'Convert adds tax to each sale price and rounds it, so customers pay about what they do now. Keep the prices if they already include tax. Existing orders do not change.',
    toExclusive:
      'Convert takes the tax out of each sale price, so customers pay about what they do now. If you keep the prices, tax is added on top of them. Existing orders do not change.',
    convert: 'Convert',
    keep: 'Keep',
  },
  exportHeaders: {
    packSize: 'Pack size',
    baseQuantity: 'Quantity in stock units',
    baseUnit: 'Stock unit',
    taxMode: 'Tax in unit price',
  },
} as const;

export const pricingErrors = {
  packBarcodeSameAsProduct: 'The pack needs a barcode of its own, or none.',
  packQuantityTooPrecise: 'This part of a pack cannot be counted in stock. Use fewer decimals.',
} as const;
