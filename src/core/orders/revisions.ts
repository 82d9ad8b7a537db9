import type { CommandContext, Database } from '../database';
import { copyOrderToDraft } from './copying';
import { type Order, assertActionAllowed } from './model';
import { getOrderSummary } from './queries';
import { type CancelOptions, cancelOrder } from './transitions';

export interface RevisionLink extends Pick<Order, 'id' | 'number' | 'status'> {
  /** Set for the order that replaces the given one, and unset for the order that the given one replaces. */
  isReplacement: boolean;
}

/** Cancels the confirmed order `id`, and copies it to an unsigned draft that links to it. Returns the draft's ID. */
export async function reviseOrder(
  context: CommandContext,
  id: string,
  options?: CancelOptions,
): Promise<string> {
  assertActionAllowed(await getOrderSummary(context.transaction, id), 'revise');
  await cancelOrder(context, id, options);
  const draftId = await copyOrderToDraft(context, id);
  await context.transaction
    .updateTable('orders')
    .set({ revisedOrderId: id })
    .where('id', '=', draftId)
    .execute();
  return draftId;
}

/** Lists the order that `id` replaces, then the order that replaces it. An unsaved draft has no `id`. */
export async function listRevisionLinks(database: Database, id: string | undefined): Promise<RevisionLink[]> {
  if (!id) return [];
  const revisedOrderId = database.selectFrom('orders').select('revisedOrderId').where('id', '=', id);
  return database
    .selectFrom('orders')
    .select(['id', 'number', 'status'])
    .select((builder) => builder('revisedOrderId', 'is', id).$castTo<boolean>().as('isReplacement'))
    .where((builder) => builder('id', '=', revisedOrderId).or('revisedOrderId', '=', id))
    .orderBy('isReplacement')
    .execute();
}
