import type { HeaderAnalysis } from './header-keys';
import type { ColumnTarget } from './mapping';

export const PRICE_FIELDS = ['purchasePrice', 'salePrice'] as const;
export type PriceField = (typeof PRICE_FIELDS)[number];

export function isPriceField(target: ColumnTarget): target is PriceField {
  return PRICE_FIELDS.some((field) => field === target);
}

/** Purchase prices never include tax. */
export function isStoredWithTax(field: PriceField, hasTaxInclusivePrices: boolean): boolean {
  return hasTaxInclusivePrices && field === 'salePrice';
}

/** True for a price whose header says that it includes tax where the app's do not, or the reverse. */
export function isOtherTaxMode(
  target: ColumnTarget,
  { taxQualifier }: Pick<HeaderAnalysis, 'taxQualifier'>,
  hasTaxInclusivePrices: boolean,
): boolean {
  return (
    isPriceField(target) &&
    taxQualifier === (isStoredWithTax(target, hasTaxInclusivePrices) ? 'net' : 'gross')
  );
}
