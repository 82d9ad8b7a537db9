import type { CommandContext } from '../../database';
import { PRICE_SCALE, getCurrencyScale, normalizeText } from '../../lib';
import { type PartyRole, saveParty, toPartyInput } from '../../parties';
import {
  type Product,
  createInStoreBarcode,
  getProduct,
  saveCategory,
  saveProduct,
  toProductInput,
} from '../../products';
import { getSettings, isCompanySetUp, updateSettings } from '../../settings';
import { CATEGORIES, COMPANY, CUSTOMERS, PHONE_PREFIX, type PartyEntry } from './catalogue';

export interface StockItem {
  product: Product;
  supplierId: string;
  packSize: number;
  /** The sale price in the catalogue, which does not depend on the currency. */
  listPrice: number;
  /** The stock in whole units, as the simulation proceeds. */
  unitCount: number;
}

export interface SampleRecords {
  items: StockItem[];
  customerIds: string[];
}

export const STOCK_LEVELS_IN_PACKS = { min: 2, target: 20, max: 24 };

export async function createSampleRecords(context: CommandContext): Promise<SampleRecords> {
  const settings = await getSettings(context.transaction);
  if (!isCompanySetUp(settings)) await updateSettings(context, COMPANY);
  // In a currency without decimals, a hundredth in the catalogue becomes a whole unit.
  const priceFactor = 10 ** (PRICE_SCALE - Math.min(getCurrencyScale(settings.currency), 2));
  const records: SampleRecords = { items: [], customerIds: [] };
  let phoneSuffix = 100;

  function createParty(kind: PartyRole, [name, street]: PartyEntry): Promise<string> {
    const email = `${normalizeText(name).replace(/\W+/g, '.')}@example.com`;
    const phone = PHONE_PREFIX + ++phoneSuffix;
    return saveParty(context, toPartyInput({ kind, name, email, phone, address: `${street}\nSaltmouth` }));
  }

  for (const customer of CUSTOMERS) records.customerIds.push(await createParty('customer', customer));
  for (const category of CATEGORIES) {
    const categoryId = await saveCategory(context, { name: category.name });
    const supplierId = await createParty('supplier', category.supplier);
    for (const [name, sku, cost, listPrice, packSize, unit = 'pcs'] of category.products) {
      const prices = { purchasePrice: cost * priceFactor, salePrice: listPrice * priceFactor };
      const productId = await saveProduct(context, {
        ...toProductInput({ ...prices, name, sku, unit, categoryId }),
        barcode: createInStoreBarcode(records.items.length + 1),
        taxPct: category.taxPct,
        minStock: String(STOCK_LEVELS_IN_PACKS.min * packSize),
        maxStock: String(STOCK_LEVELS_IN_PACKS.max * packSize),
      });
      const product = await getProduct(context.transaction, productId);
      records.items.push({ product, supplierId, packSize, listPrice, unitCount: 0 });
    }
  }
  return records;
}
