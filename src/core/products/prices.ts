import { type CommandContext, type TableRow, updateRows } from '../database';
import {
  FULL_PERCENT,
  ONE_UNIT,
  PRICE_SCALE,
  type Percent,
  type Price,
  assertStorable,
  getCurrencyScale,
  prorateInteger,
} from '../lib';
import { type Settings, type SettingsInput, getSettings, updateSettings } from '../settings';
import type { Pack } from './packs';

const PACK_PRICE_FIELDS = { salePrice: 'packSalePrice', purchasePrice: 'packPurchasePrice' } as const;
/** The part of a converted price by which rounding may change it, so that 0.004 does not become 0. */
const MAX_ROUNDING_RATIO = 0.01;

/** Returns the price of one `pack`, or of one base unit. A pack without its own price costs as much as its contents. */
export function getListPrice(
  product: TableRow<'products'>,
  field: 'salePrice' | 'purchasePrice',
  pack: Pack | null,
): Price {
  if (!pack) return product[field];
  const packPrice = pack.size === product.packSize ? product[PACK_PRICE_FIELDS[field]] : null;
  return packPrice ?? calculateContentsPrice(pack, product[field]);
}

export function calculateContentsPrice({ size }: Pack, unitPrice: Price): Price {
  return prorateInteger(unitPrice, size, ONE_UNIT);
}

/** Restates `price`, which includes tax where `wasTaxInclusive`, so that it does where `isTaxInclusive`. */
export function convertPrice(
  price: Price,
  taxPct: Percent,
  wasTaxInclusive: boolean,
  isTaxInclusive: boolean,
): Price {
  if (wasTaxInclusive === isTaxInclusive) return price;
  const grossPct = FULL_PERCENT + taxPct;
  return isTaxInclusive
    ? prorateInteger(price, grossPct, FULL_PERCENT)
    : prorateInteger(price, FULL_PERCENT, grossPct);
}

/** Which changes of the settings apply to the stored products too. */
export interface ProductUpdates {
  /** Converts every sale price to a changed tax mode. */
  shouldConvertPrices?: boolean;
  /** Gives a changed default tax rate to the products that have the previous one. */
  shouldUpdateTaxRates?: boolean;
}

export async function updateSettingsAndPrices(
  context: CommandContext,
  changes: Partial<SettingsInput>,
  { shouldConvertPrices = true, shouldUpdateTaxRates = false }: ProductUpdates = {},
): Promise<void> {
  const { transaction, clock } = context;
  const previous = await getSettings(transaction);
  await updateSettings(context, changes);
  const settings = await getSettings(transaction);
  if (shouldConvertPrices && settings.hasTaxInclusivePrices !== previous.hasTaxInclusivePrices)
    await convertSalePrices(context, settings);
  if (shouldUpdateTaxRates) {
    await transaction
      .updateTable('products')
      .set({ taxPct: settings.defaultTaxPct, updatedAt: clock.getTime() })
      .where('taxPct', '=', previous.defaultTaxPct)
      .execute();
  }
}

async function convertSalePrices(
  { transaction, clock }: CommandContext,
  { hasTaxInclusivePrices, currency }: Settings,
): Promise<void> {
  const products = await transaction
    .selectFrom('products')
    .select(['id', 'taxPct', 'salePrice', 'packSalePrice'])
    .where('taxPct', '>', 0)
    .execute();
  const updatedAt = clock.getTime();
  const rows = products.map(({ id, taxPct, salePrice, packSalePrice }) => ({
    id,
    salePrice: convertListPrice(salePrice, taxPct, hasTaxInclusivePrices, currency),
    packSalePrice: packSalePrice && convertListPrice(packSalePrice, taxPct, hasTaxInclusivePrices, currency),
    updatedAt,
  }));
  await updateRows(transaction, 'products', rows);
}

/**
 * Converts `price` from the other tax mode. A shelf price is rounded to the minor unit. A net price keeps all
 * decimals, so that it converts back.
 */
export function convertListPrice(
  price: Price,
  taxPct: Percent,
  isTaxInclusive: boolean,
  currency: string,
): Price {
  const convertedPrice = convertPrice(price, taxPct, !isTaxInclusive, isTaxInclusive);
  if (!isTaxInclusive) return convertedPrice;
  const minorUnit = 10 ** (PRICE_SCALE - getCurrencyScale(currency));
  const roundedPrice = assertStorable(prorateInteger(convertedPrice, 1, minorUnit) * minorUnit);
  return Math.abs(roundedPrice - convertedPrice) <= convertedPrice * MAX_ROUNDING_RATIO
    ? roundedPrice
    : convertedPrice;
}
