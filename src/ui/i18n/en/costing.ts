export const costing = {
  valuation: {
    title: 'Stock value',
    dateLabel: 'Stock value on',
    endOfLastMonth: 'End of last month',
    endOfLastYear: 'End of last year',
    chooseDate: 'Choose a date',
    headlineToday: 'Today, at average cost',
    headline: 'End of {{date}}, at average cost',
    negativeStock_one: '{{count, number}} product has negative stock, which lowers the total.',
    negativeStock_other: '{{count, number}} products have negative stock, which lowers the total.',
    zeroCost_one:
      '{{count, number}} product in stock has no cost, so it adds nothing to the total. Check its purchase price.',
    zeroCost_other:
      '{{count, number}} products in stock have no cost, so they add nothing to the total. Check their purchase prices.',
    explanation:
      'Costs are net of tax. A purchase order adds stock at its own price, and any other input at the purchase price when you record it.',
    empty: 'No stock to value',
    emptyHint: 'A product counts here while it has stock.',
    exportTitle: 'Stock value ({{date}})',
    categoryExportTitle: 'Stock value – {{category}} ({{date}})',
  },
  margins: {
    title: 'Margins',
    headline: '{{period}}, margin',
    shareOfSales: '{{percent}} of {{amount}} in net sales',
    zeroCostSales:
      'Sales of {{amount}} had no cost, so all of that counts as margin. Give products a purchase price before you sell them.',
    uncostedSales: 'Sales of {{amount}} are left out, because their cost is in another currency.',
    explanation:
      'Margin is net sales less the average cost of what you delivered, after credit notes. A return that is not restocked keeps its cost.',
    empty: 'No completed sales in this period',
  },
  table: {
    netSales: 'Net sales',
    cost: 'Cost',
    margin: 'Margin',
    marginShare: 'Of sales',
    averageCost: 'Average cost',
    value: 'Value',
    archived: 'Archived',
  },
} as const;
