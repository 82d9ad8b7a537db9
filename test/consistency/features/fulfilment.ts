import assert from 'node:assert/strict';
import {
  cancelOrderAndSettle,
  closeOrderShortAndSettle,
  recordDeliveryAndSettle,
  recordReturnAndSettle,
} from '../../../src/core/workflows';
import { pickDeliveryInput, pickReturnInput } from '../fulfilment-inputs';

export const commands = {
  recordDelivery: async (picker) => [
    recordDeliveryAndSettle,
    await pickDeliveryInput(picker),
    { allowNegativeStock: picker.getBoolean(0.8) },
  ],
  recordReturn: async (picker) => [
    recordReturnAndSettle,
    await pickReturnInput(picker),
    { allowNegativeStock: picker.getBoolean(0.8) },
  ],
  closeOrderShort: async ({ pickRow }) => [closeOrderShortAndSettle, (await pickRow('deliveries')).orderId],
  reverseDeliveries: async ({ pickRow, getBoolean }) => [
    cancelOrderAndSettle,
    (await pickRow('deliveries')).orderId,
    { allowDeliveryReversal: true, allowNegativeStock: getBoolean(0.8) },
  ],
};

export const fixtureCommandNames = ['recordDelivery', 'recordDelivery', 'recordReturn'];

function selectCreditedQuantity(condition) {
  return `(
    select total(qty) from creditNoteLines join creditNotes on creditNotes.id = creditNoteId
    where orderLineId = orderLines.id and ${condition})`;
}

const SELECT_LINES = 'select orderLines.id from orderLines join orders on orders.id = orderLines.orderId';

export const invariants = {
  "each line's movements equal what was delivered less what was restocked": `
    ${SELECT_LINES} where deliveredQty - ${selectCreditedQuantity('isRestocked')} <> (
      select total(iif((type = 'input') = (kind = 'purchase'), qty, -qty)) from movements where orderLineId = orderLines.id)`,
  'a completed line is delivered, except for what was credited as short': `
    ${SELECT_LINES} where status = 'completed' and deliveredQty + ${selectCreditedQuantity("reason = 'shortfall'")} <> baseQty`,
  'a draft or cancelled line has nothing delivered': `
    ${SELECT_LINES} where status in ('draft', 'cancelled') and deliveredQty <> 0`,
  'deliveries sum to the delivered quantity, unless the order was completed at once': `
    ${SELECT_LINES} where (status = 'confirmed' or (status = 'completed' and orders.id in (select orderId from deliveries)))
    and deliveredQty <> (select total(qty) from deliveryLines where orderLineId = orderLines.id)`,
  'a confirmed order has an open quantity': `
    select id from orders where status = 'confirmed' and id not in (select orderId from orderLines where deliveredQty < baseQty)`,
  'returns never exceed what was delivered': `
    ${SELECT_LINES} where ${selectCreditedQuantity("reason = 'return'")} > deliveredQty`,
  "a line's credits stay within its shares, and equal them once its whole quantity is credited": `
    select line.id from orderLines as line join creditNoteLines as credit on credit.orderLineId = line.id group by line.id
    having sum(credit.netShare + credit.taxShare) > line.netShare + line.taxShare
      or (sum(credit.qty) = line.baseQty and (sum(credit.netShare), sum(credit.taxShare)) <> (line.netShare, line.taxShare))`,
  "a credit note's totals equal the sums of its lines' shares": `
    select id from creditNotes
    where (subtotal, taxTotal) is not (select sum(netShare), sum(taxShare) from creditNoteLines where creditNoteId = creditNotes.id)`,
  'a credit note matches a completed order': `
    select id from creditNotes
    where (kind, partyId, currency, 'completed') <> (select kind, partyId, currency, status from orders where id = orderId)`,
  'no credit note has the number of an order':
    'select number from creditNotes intersect select number from orders',
};

export function assertTransition(previousState, state) {
  for (const tableName of ['deliveries', 'creditNotes'])
    for (const row of previousState[tableName])
      assert.deepEqual(
        state[tableName].find(({ id }) => id === row.id),
        row,
      );
}
