import { type CommandContext, type Database, insertRows, upsertRows } from '../database';
import { AppError, createSearchKey, parseInput, requireRow } from '../lib';
import { type Party, getParty, hasRole } from '../parties';
import { getProductsById } from '../products';
import { getSettings } from '../settings';
import {
  MAX_ORDER_LINE_COUNT,
  type Order,
  type OrderInput,
  PARTY_ROLES,
  assertActionAllowed,
  getCurrentPricing,
  orderSchema,
  toBaseQuantity,
} from './model';
import { getOrderSummary } from './queries';
import { type OrderPricing, calculateStoredTotals } from './totals';

/**
 * Creates a draft, priced as the settings say unless `newPricing` is given, or replaces the contents of the
 * draft `input.id`. Returns its ID.
 */
export async function saveDraft(
  context: CommandContext,
  input: OrderInput,
  newPricing?: OrderPricing,
): Promise<string> {
  const { transaction, clock, generateId } = context;
  if (input.lines.length > MAX_ORDER_LINE_COUNT)
    throw new AppError('tooManyOrderLines', { maxLineCount: MAX_ORDER_LINE_COUNT });
  const { id = generateId(), lines, ...header } = parseInput(orderSchema, input);
  const previous = input.id ? await getOrderSummary(transaction, input.id) : undefined;
  if (previous) assertActionAllowed(previous, 'edit');
  if (header.partyId) await requireOrderParty(transaction, header);

  const { currency, isTaxInclusive } =
    previous ?? newPricing ?? getCurrentPricing(await getSettings(transaction), header.kind);
  const {
    subtotal,
    taxTotal,
    total,
    lines: lineTotals,
  } = calculateStoredTotals({ lines, currency, isTaxInclusive });
  const productIds = lines.map((line) => line.productId);
  const products = await getProductsById(transaction, productIds);
  const lineRows = lines.map(({ productId, pack, qty, unitPrice, discountPct, taxPct }, lineIndex) => {
    const { name, sku, unit } = requireRow(products.get(productId));
    const { netShare, taxShare } = requireRow(lineTotals[lineIndex]);
    return {
      id: generateId(),
      orderId: id,
      lineIndex,
      productId,
      productName: name,
      productSku: sku,
      unit,
      packName: pack?.name ?? null,
      packSize: pack?.size ?? null,
      qty,
      baseQty: toBaseQuantity(qty, pack),
      unitPrice,
      discountPct,
      taxPct,
      netShare,
      taxShare,
    };
  });

  const searchKey = createSearchKey(header.notes);
  await upsertRows(transaction, 'orders', [
    {
      ...header,
      id,
      status: 'draft',
      currency,
      isTaxInclusive,
      subtotal,
      taxTotal,
      total,
      searchKey,
      updatedAt: clock.getTime(),
    },
  ]);
  if (previous) {
    await transaction.deleteFrom('orderLines').where('orderId', '=', id).execute();
    await transaction.deleteFrom('orderSignatures').where('orderId', '=', id).execute();
  }
  await insertRows(transaction, 'orderLines', lineRows);
  return id;
}

export async function deleteDraft({ transaction }: CommandContext, id: string): Promise<void> {
  assertActionAllowed(await getOrderSummary(transaction, id), 'delete');
  await transaction.deleteFrom('orders').where('id', '=', id).execute();
}

/** Returns the order's party, and throws unless there is one in the role that `kind` needs. */
export async function requireOrderParty(
  database: Database,
  { kind, partyId }: Pick<Order, 'kind' | 'partyId'>,
): Promise<Party> {
  const role = PARTY_ROLES[kind];
  const party = partyId ? await getParty(database, partyId) : undefined;
  if (!party || !hasRole(party.kind, role)) throw new AppError(`${role}Required`, {}, 'partyId');
  return party;
}
