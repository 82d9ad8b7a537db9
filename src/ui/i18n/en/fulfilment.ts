export const fulfilment = {
  partlyDelivered: { sale: 'Part delivered', purchase: 'Part received' },
  progress: {
    sale: '{{deliveredQuantity}} of {{orderedQuantity}} delivered',
    purchase: '{{deliveredQuantity}} of {{orderedQuantity}} received',
  },
  returnedQuantity: '{{quantity}} returned',
  fillAll: 'Fill in all',
  fillRest: 'Fill in the rest',
  clearAll: 'Clear all',
  delivery: {
    action: { sale: 'Deliver part', purchase: 'Receive part' },
    title: { sale: 'Deliver {{number}}', purchase: 'Receive {{number}}' },
    available: { sale: '{{quantity}} to deliver', purchase: '{{quantity}} to receive' },
    save: 'Save delivery',
    saved: 'Delivery saved and stock updated',
    listTitle: 'Deliveries',
    rowTitle: 'Delivery note {{sequenceNumber, number}}',
    reversed: 'Reversed',
    documentTitle: 'Delivery note',
    documentName: 'Delivery note {{number}}',
    date: 'Delivery date',
    ordered: 'Ordered',
    earlier: 'Earlier',
    delivered: { sale: 'Delivered', purchase: 'Received' },
    outstanding: 'Still to come',
    mailBody:
      'Hello,\n\nPlease find the delivery note of {{date}} for order {{orderNumber}} attached.\n\nKind regards,\n{{companyName}}',
  },
  return: {
    action: 'Return goods',
    title: 'Return on {{number}}',
    available: { sale: '{{quantity}} can come back', purchase: '{{quantity}} can go back' },
    restock: { sale: 'Put back in stock', purchase: 'Take out of stock' },
    restockHint: {
      sale: 'Turn off for goods that are damaged or stay with the customer',
      purchase: 'Turn off if the goods stay in your stock',
    },
    save: 'Issue credit note',
  },
  creditNote: {
    listTitle: 'Credit notes',
    issued: 'Credit note {{number}} issued for {{total}}',
    reason: { return: 'Return', shortfall: 'Closed short' },
    notRestocked: 'Stock unchanged',
    afterCredits: 'After credit notes',
    documentTitle: { sale: 'Credit note', purchase: 'Purchase credit note' },
    documentName: 'Credit note {{number}}',
    reasonLabel: 'Reason',
    documentReason: { return: 'Goods returned', shortfall: 'Goods not delivered' },
    total: 'Total credit',
    mailBody:
      'Hello,\n\nPlease find the credit note for order {{orderNumber}} attached. Its total is {{total}}.\n\nKind regards,\n{{companyName}}',
    orderFilter: 'Orders with a credit note in the period',
  },
  closeShort: {
    action: 'Close short',
    title: 'Close this order short?',
    message:
      'The order is completed with what was delivered so far, and your stock stays as it is. The rest gets a credit note of {{total}}. This cannot be undone.',
  },
  reversal: {
    title: { sale: 'Part of this order was delivered', purchase: 'Part of this order was received' },
    message: {
      sale: '“{{action}}” cancels this order, reverses its deliveries and puts the goods back in stock.\n\n“Close short” keeps the deliveries, completes the order and credits the remaining {{total}}.',
      purchase:
        '“{{action}}” cancels this order, reverses its deliveries and takes the goods out of stock.\n\n“Close short” keeps the deliveries, completes the order and credits the remaining {{total}}.',
    },
  },
} as const;

export const fulfilmentErrors = {
  quantitiesEmpty: 'Enter a quantity for at least one line.',
  deliveryTooLarge:
    'Enter at most {{maxQuantity, number}} {{unit}} of {{productName}}. No more is open on this order.',
  returnTooLarge:
    'Enter at most {{maxQuantity, number}} {{unit}} of {{productName}}. No more is left to return.',
  orderNotDelivered: 'Nothing was delivered yet. Cancel the order instead.',
  orderPartlyDelivered: 'Part of this order was delivered. Close it short, or reverse its deliveries.',
  creditNoteBeforeOrder: 'Choose the order’s date or a later one.',
} as const;
