import { AppError, MAX_STORED_INTEGER, PRICE_SCALE } from '../../../lib';
import type { ProductValues } from '../../../products';
import type { RowPlan } from '../planning/model';

/**
 * Moves each row of `plan` whose stock value cannot be stored to its errors, as where a barcode was read
 * as the stock. Its movement would otherwise fail the whole import.
 */
export function rejectExcessiveValues(plan: RowPlan<ProductValues>, currencyScale: number): void {
  plan.rows = plan.rows.filter(({ rowNumber, values, parsed }) => {
    const value = Number(values.stockQty ?? 0) * parsed.purchasePrice * 10 ** (currencyScale - PRICE_SCALE);
    const isStorable = Math.abs(value) <= MAX_STORED_INTEGER;
    if (!isStorable)
      plan.errors.push({ rowNumber, field: 'stockQty', reason: new AppError('numberTooLarge', {}) });
    return isStorable;
  });
}
