export const labels = {
  title: 'Barcode labels',
  sheet: 'Label sheet',
  sheetName: {
    a4: 'A4, {{labelCount, number}} per sheet, {{width, number}} × {{height, number}} mm',
    letter: 'Letter, {{labelCount, number}} per sheet, {{width, number}} × {{height, number}} in',
  },
  sheetHint: 'Same layout as Avery {{code}}',
  copyCount: 'Copies of each',
  startPosition: 'Start at label',
  startHint: 'On a partly used sheet, count row by row from the top left to the first free label.',
  showPrices: 'Show sale prices',
  labelCount_one: '{{count, number}} label',
  labelCount_other: '{{count, number}} labels',
  pageCount_one: 'Print {{count, number}} sheet at actual size (100%).',
  pageCount_other: 'Print {{count, number}} sheets at actual size (100%).',
  createPdf: 'Create PDF',
  missingBarcodes_one: '{{count, number}} product has no barcode. It can get one for use in your own shop.',
  missingBarcodes_other:
    '{{count, number}} products have no barcode. Each can get one for use in your own shop.',
  assignBarcodes_one: 'Create barcode',
  assignBarcodes_other: 'Create {{count, number}} barcodes',
  barcodesAssigned_one: '{{count, number}} barcode created',
  barcodesAssigned_other: '{{count, number}} barcodes created',
  skipped_one: '{{count, number}} product gets no label',
  skipped_other: '{{count, number}} products get no label',
  problem: {
    missing: 'No barcode',
    unsupportedCharacters:
      'A printed barcode can hold only digits, the letters A to Z and plain punctuation.',
    needsWiderLabel: 'Its barcode is too long to scan at this size. Choose wider labels.',
    tooLong: 'Its barcode is too long to scan, even on the widest label.',
  },
  empty: 'No products to label',
  emptyHint: 'Labels are made for the products that your list shows.',
  tooManyProducts: 'Too many products at once',
  tooManyProductsHint:
    'One PDF holds up to {{maxLabelCount, number}} labels. Narrow the list with a search or a category first.',
  backToProducts: 'Back to products',
} as const;

export const labelErrors = {
  positiveIntegerRequired: 'Enter a whole number, 1 or more.',
  startPositionTooLarge: 'This sheet ends at label {{labelCount, number}}.',
  tooManyLabels: 'One PDF holds up to {{maxLabelCount, number}} labels.',
  noPrintableLabels: 'There is no barcode to print. The list shows what each product needs.',
} as const;
