import { type CommandContext, type Database, insertRows } from '../database';
import { type Quantity, requireRow, toCalendarDate } from '../lib';
import { createEmptyDraft, getDraft, saveDraft } from '../orders';
import { getProductsById } from '../products';
import { getSettings } from '../settings';
import { createSuggestedLine, mergeSuggestedLines } from './draft-lines';
import type { ReorderSuggestion } from './model';
import { suggestReorders } from './suggestions';

/** Creates the draft of a suggestion, or brings the one that it already has up to date. Returns its ID. */
export async function saveReorderDraft(
  context: CommandContext,
  request: Pick<ReorderSuggestion, 'supplierId' | 'draftId'>,
): Promise<string> {
  const { transaction, clock } = context;
  const { suggestions } = await suggestReorders(transaction);
  const candidates = suggestions.filter(({ supplierId }) => supplierId === request.supplierId);
  const { supplierId, draftId, lines } = requireRow(
    candidates.find((candidate) => candidate.draftId === request.draftId) ?? candidates[0],
  );

  const today = toCalendarDate(clock.getTime());
  const draft = draftId
    ? await getDraft(transaction, draftId)
    : createEmptyDraft(await getSettings(transaction), {
        kind: 'purchase',
        partyId: supplierId,
        date: today,
      });
  const productIds = lines.map(({ id }) => id);
  const products = await getProductsById(transaction, productIds);
  const { draftLines, trackedLines } = mergeSuggestedLines(
    draft.lines,
    await getSuggestedQuantities(transaction, draft.lines.length > 0 ? draftId : null),
    lines.map((line) => createSuggestedLine(draft, line, requireRow(products.get(line.id)))),
  );
  const orderId = await saveDraft(context, {
    ...draft,
    date: draft.date < today ? today : draft.date,
    lines: draftLines,
  });

  const otherDraftIds = transaction
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'draft')
    .where('id', '<>', orderId);
  await transaction.deleteFrom('suggestedLines').where('orderId', 'not in', otherDraftIds).execute();
  await insertRows(
    transaction,
    'suggestedLines',
    trackedLines.map((line) => ({
      orderId,
      productId: line.productId,
      supplierId: line.supplierId,
      baseQty: line.baseQty,
    })),
  );
  return orderId;
}

async function getSuggestedQuantities(
  database: Database,
  draftId: string | null,
): Promise<Map<string, Quantity>> {
  const rows = await database
    .selectFrom('suggestedLines')
    .select(['productId', 'baseQty'])
    .where('orderId', '=', draftId)
    .execute();
  return new Map(rows.map(({ productId, baseQty }) => [productId, baseQty]));
}
