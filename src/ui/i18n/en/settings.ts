export const settings = {
  title: 'Settings',
  saved: 'Settings saved',
  company: 'Details on your documents',
  language: 'Language',
  deviceLanguage: 'Same as phone',
  companyName: 'Company name',
  pricing: 'Prices and tax',
  tracking: 'Stock and payments',
  printing: 'Logo, stamp and paper',
  currency: 'Currency',
  currencySearch: 'Code or name',
  currencyChangeTitle: 'Change the currency to {{currency}}?',
  currencyChangeMessage:
    'Nothing is converted. Product prices keep their numbers, and existing orders stay in their own currency.',
  currencyChangeAction: 'Change currency',
  defaultTaxPct: 'Default tax %',
  taxChangeTitle: 'Change the tax on your products too?',
  taxChangeMessage_one:
    '{{count, number}} product is taxed at {{previousRate}} and can change to {{rate}}. Existing orders do not change.',
  taxChangeMessage_other:
    '{{count, number}} products are taxed at {{previousRate}} and can change to {{rate}}. Existing orders do not change.',
  taxChangeAction: 'Change to {{rate}}',
  taxKeepAction: 'Keep {{previousRate}}',
  stockAlerts: 'Stock alerts',
  stockAlertsHint: 'Flag products at their minimum or maximum stock',
  numbering: {
    sale: 'Sales order numbers',
    purchase: 'Purchase order numbers',
    saleCredit: 'Credit note numbers',
    purchaseCredit: 'Purchase credit note numbers',
  },
  prefix: 'Prefix',
  nextNumber: 'Next number',
} as const;

export const settingsErrors = {
  numberAlreadyIssued: 'Numbers are never reused. Enter {{minNumber}} or more.',
  prefixTaken: 'Give each series its own prefix.',
} as const;
