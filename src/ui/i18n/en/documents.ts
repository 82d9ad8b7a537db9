export const documents = {
  pdf: 'PDF',
  viewPdf: 'View PDF',
  creatingPdf: 'Creating the PDF',
  emailToParty: 'Email to party',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  previewFailed: 'This PDF cannot be shown here',
  previewFailedHint: 'It may be damaged or need a password. Share it to open it in another app.',
  paperSize: { label: 'Paper size', a4: 'A4 paper', letter: 'Letter paper' },
  sender: 'From',
  taxId: 'Tax number {{taxId}}',
  pageNumber: 'Page {{pageNumber, number}} of {{pageCount, number}}',
  order: {
    title: { sale: 'Sales order', purchase: 'Purchase order' },
    name: 'Order {{number}}',
    quantity: 'Quantity',
    discount: 'Discount',
    amount: 'Amount',
    taxOnAmount: 'Tax {{rate}} on {{netAmount}}',
    mailBody:
      'Hello,\n\nPlease find the order of {{date}} attached. Its total is {{total}}.\n\nKind regards,\n{{companyName}}',
    handedToMail: 'Handed to your mail app',
  },
  signature: {
    title: 'Signature',
    sign: 'Sign',
    pad: 'Signature pad',
    hint: 'Sign here with your finger',
    clear: 'Clear',
    saveAndEmail: 'Save and email',
    saved: 'Signature saved',
    signedAt: 'Signed {{dateTime}}',
    signed: 'Signed',
    replaceTitle: 'Replace the signature?',
    replaceMessage: 'This order was signed on {{dateTime}}. Saving a new signature removes that one.',
    replace: 'Replace',
  },
  catalogue: {
    title: 'Catalogue',
    menuAction: 'Catalogue PDF',
    generate: 'Generate catalogue',
    showPrices: 'Show prices',
    showPricesHint: 'Sale prices only, never what you paid',
    showPhotos: 'Show photos',
    selectedCount_one: '{{count, number}} product chosen',
    selectedCount_other: '{{count, number}} products chosen',
    uncategorized: 'Other products',
    price: 'Price',
    unitPrice: '{{price}} / {{unit}}',
    taxExcluded: 'Tax not included',
    emptyHint: 'Add products, then turn them into a PDF for your customers.',
  },
} as const;

export const documentErrors = {
  printFailed:
    'The PDF could not be created. Your records are unchanged. Check that your phone has free space, and try again.',
  printTimedOut:
    'Creating the PDF took too long. Your records are unchanged. Close other apps and try again.',
  catalogueEmpty: 'Choose at least one category.',
  catalogueTooLong:
    'A catalogue holds at most {{maxProductCount, number}} products. Choose fewer categories.',
  cataloguePhotosTooLarge:
    'A catalogue holds at most {{maxMegabyteCount, number}} MB of photos. Choose fewer categories, or turn photos off.',
} as const;
