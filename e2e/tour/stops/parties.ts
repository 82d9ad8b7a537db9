export const PARTY_STOPS = [
  { name: 'balances', route: 'BalanceList', open: (app) => app.pressRow('payments.owed.sale') },
  { name: 'account', route: 'Account', open: (app) => app.pressRecord('Maple & Co') },
  { name: 'payment-form', route: 'PaymentEntry', open: (app) => app.pressButton('payments.record.payment') },
  {
    name: 'opening-balance',
    route: 'OpeningBalance',
    async open(app) {
      await app.goBack();
      await app.chooseMenuAction('payments.openingBalance.add');
    },
  },
  { name: 'party-list', route: 'PartyList', open: (app) => app.openTile('parties.title.customer') },
  { name: 'party-detail', route: 'PartyDetail', open: (app) => app.pressRecord('Driftwood Gifts') },
  { name: 'party-form', route: 'PartyEdit', open: (app) => app.pressButton('common.edit') },
];
