export const reordering = {
  committed: 'Committed to sales',
  incoming: 'Incoming',
  preferredSupplier: 'Preferred supplier',
  lastSupplier: 'The last one you bought from',
  lastSupplierHint: 'At the moment that is {{name}}.',
  inactiveSupplierHint:
    '{{name}} is archived or no longer a supplier, so the last one you bought from is suggested.',
  title: 'Reorder',
  intro:
    'Choose a supplier to review its order. Each low product is brought up to its max stock, or else twice its min stock, counting confirmed orders.',
  suggestedOrders: 'Suggested orders',
  noSupplier: 'No supplier yet',
  overLimit: 'An order holds {{maxLineCount, number}} products. The rest are suggested once you confirm it.',
  skipped: 'Low, with nothing to order',
  alreadyOrdered: 'Already on order: {{quantity}}',
  noTarget: 'Set a max stock above {{quantity}} to get a suggestion.',
  empty: 'Nothing to reorder',
  emptyHint: 'A product appears here when its stock falls to its min stock.',
} as const;
