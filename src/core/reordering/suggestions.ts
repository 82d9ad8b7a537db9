import { sql } from 'kysely';
import type { Database } from '../database';
import { groupBy, indexBy, normalizeText, requireRow } from '../lib';
import {
  LOW_PRODUCT_COLUMNS,
  type LowProduct,
  type ReorderLine,
  type ReorderPlan,
  type ReorderSuggestion,
  calculateReorderQuantity,
} from './model';
import { selectOpenQuantities } from './open-quantities';
import { ISSUED_PURCHASES, isActiveSupplier, selectLastPurchaseId } from './suppliers';

type SuggestionHeader = Omit<ReorderSuggestion, 'lines'>;

interface DraftedProduct extends SuggestionHeader {
  productId: string;
  suggestedSupplierId: string | null;
  /** False once the trader has removed the product from the draft. */
  isOnDraft: boolean;
}

/** Groups the low products into one purchase order for each supplier. */
export async function suggestReorders(database: Database): Promise<ReorderPlan> {
  const lowProducts = await listLowProducts(database);
  const allLines = lowProducts.map((product) => ({ ...product, baseQty: calculateReorderQuantity(product) }));
  const getHeader = createHeaderResolver(await listDraftedProducts(database));
  const groups = groupBy(
    allLines.filter((line) => line.baseQty > 0),
    (line) => {
      const { draftId, supplierId } = getHeader(line);
      return draftId ?? supplierId;
    },
  );
  return {
    suggestions: sortBySupplier(
      [...groups.values()].map((lines) => ({ ...getHeader(requireRow(lines[0])), lines })),
    ),
    skippedProducts: allLines.filter((line) => line.baseQty === 0),
  };
}

/**
 * A product stays with the draft that holds it, also where the trader has addressed that draft to someone else,
 * until the product's own supplier changes. Any other product joins the latest draft for its supplier.
 */
function createHeaderResolver(draftedProducts: DraftedProduct[]): (line: ReorderLine) => SuggestionHeader {
  const draftsByProduct = groupBy(draftedProducts, (row) => row.productId);
  const draftsBySupplier = indexBy(draftedProducts, (row) => row.supplierId);
  return (line) => {
    const draft =
      draftsByProduct
        .get(line.id)
        ?.find((row) => row.isOnDraft && row.suggestedSupplierId === line.supplierId) ??
      draftsBySupplier.get(line.supplierId);
    const { supplierId, supplierName } = draft ?? line;
    return { supplierId, supplierName, draftId: draft?.draftId ?? null };
  };
}

function sortBySupplier(suggestions: ReorderSuggestion[]): ReorderSuggestion[] {
  return suggestions
    .map((suggestion) => ({ suggestion, key: normalizeText(suggestion.supplierName ?? '\uFFFF') }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ suggestion }) => suggestion);
}

function listLowProducts(database: Database): Promise<LowProduct[]> {
  const largestLineIndex = sql<number>`(
    select lineIndex from orderLines where orderId = lastOrder.id and productId = products.id
    order by baseQty desc limit 1)`;
  // Materializing the purchases avoids reading the order of every line that a product was ever sold on.
  return database
    .with(
      (cte) => cte('purchases').materialized(),
      () => ISSUED_PURCHASES,
    )
    .selectFrom('products')
    .leftJoin(selectOpenQuantities(database).as('openQuantities'), 'openQuantities.productId', 'products.id')
    .leftJoin('purchases as lastOrder', (join) =>
      join.on('lastOrder.id', '=', selectLastPurchaseId(sql.ref('products.id'))),
    )
    .leftJoin('orderLines as lastLine', (join) =>
      join.onRef('lastLine.orderId', '=', 'lastOrder.id').on('lastLine.lineIndex', '=', largestLineIndex),
    )
    .leftJoin('parties as preferred', (join) =>
      join.onRef('preferred.id', '=', 'products.preferredSupplierId').on(isActiveSupplier('preferred')),
    )
    .leftJoin('parties as supplier', (join) =>
      join.on(sql<boolean>`supplier.id = coalesce(preferred.id, lastOrder.partyId)`),
    )
    .select(LOW_PRODUCT_COLUMNS.map((column) => `products.${column}` as const))
    .select(({ fn }) => [
      'supplier.id as supplierId',
      'supplier.name as supplierName',
      fn.coalesce('committedQty', sql.lit(0)).as('committedQty'),
      fn.coalesce('incomingQty', sql.lit(0)).as('incomingQty'),
      sql<boolean>`packPurchasePrice is not null or lastLine.id is null or lastLine.packSize is not null`.as(
        'isBoughtInPacks',
      ),
    ])
    .where('products.isArchived', '=', false)
    .where('products.alert', '=', 'low')
    .orderBy('products.searchKey')
    .execute();
}

/** Lists what was suggested for the drafts that have no supplier or an active one, oldest draft first. */
function listDraftedProducts(database: Database): Promise<DraftedProduct[]> {
  return database
    .selectFrom('suggestedLines as suggested')
    .innerJoin('orders', 'orders.id', 'suggested.orderId')
    .leftJoin('parties', 'parties.id', 'orders.partyId')
    .select([
      'orders.id as draftId',
      'parties.id as supplierId',
      'parties.name as supplierName',
      'suggested.productId',
      'suggested.supplierId as suggestedSupplierId',
      sql<boolean>`exists (
        select 1 from orderLines where orderId = suggested.orderId and productId = suggested.productId)`.as(
        'isOnDraft',
      ),
    ])
    .where('orders.status', '=', 'draft')
    .where((builder) => builder('parties.id', 'is', null).or(isActiveSupplier('parties')))
    .orderBy('suggested.orderId')
    .execute();
}
