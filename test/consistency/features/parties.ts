import { deleteParty, saveParty, setPartyArchived, toPartyInput } from '../../../src/core/parties';

const KINDS = ['both', 'both', 'customer', 'supplier'];

export const commands = {
  createParty: ({ pickName, pickItem }) => [
    saveParty,
    toPartyInput({ name: pickName(), kind: pickItem(KINDS) }),
  ],
  updateParty: async ({ pickRow, pickItem }) => [
    saveParty,
    toPartyInput({ ...(await pickRow('parties')), kind: pickItem(KINDS) }),
  ],
  setPartyArchived: async ({ pickId, getBoolean }) => [
    setPartyArchived,
    await pickId('parties'),
    getBoolean(0.5),
  ],
  deleteParty: async ({ pickId }) => [deleteParty, await pickId('parties')],
};

export const fixtureCommandNames = ['createParty'];

export const invariants = {
  "an open order's party has the role that it needs": `
    select orders.id from orders join parties on parties.id = partyId
    where status in ('draft', 'confirmed') and parties.kind = iif(orders.kind = 'sale', 'supplier', 'customer')`,
};
