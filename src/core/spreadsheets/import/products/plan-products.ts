import {
  AppError,
  PERCENT_SCALE,
  type ProgressReporter,
  QUANTITY_SCALE,
  createCaseKey,
  getCurrencyScale,
  toDecimalText,
} from '../../../lib';
import { type ProductValues, productSchema, toProductInput } from '../../../products';
import { PRODUCT_COLUMNS } from '../../entities';
import type { FieldTexts } from '../model';
import { createValueKey } from '../planning/compare-row';
import type { MatchRule } from '../planning/match-rows';
import type { PlanRequest, PlannedRow, RowPlan, UniqueKey } from '../planning/model';
import { planRows } from '../planning/plan-rows';
import { rejectTakenCodes } from './code-conflicts';
import { convertFilePrices } from './price-conversion';
import type { ProductState } from './stored-products';
import { rejectExcessiveValues } from './value-limit';

export interface ProductPlan extends RowPlan<ProductValues> {
  recordType: 'product';
  state: ProductState;
  newCategoryNames: string[];
  /** The products with movements whose stock the file would change, although no known export vouches for it. */
  movedProductCount: number;
}

const MATCH_RULES: readonly MatchRule[] = [
  { getRowKey: ({ sku }) => createValueKey('sku', sku) },
  ...(['barcode', 'name'] as const).map((field): MatchRule => ({
    getRowKey: (values) => !values.sku && createValueKey(field, values[field]),
    getRecordKey: (values) => createValueKey(field, values[field]),
  })),
];

export async function planProducts(
  request: PlanRequest,
  state: ProductState,
  reportProgress: ProgressReporter,
): Promise<ProductPlan> {
  const isStockImport = request.entity === 'stock';
  const records = state.products.map((product) => ({
    id: product.id,
    isArchived: product.isArchived,
    hasMovements: product.hasMovements,
    values: {
      ...toProductInput(product),
      category: product.categoryName ?? '',
      stockQty: toDecimalText(product.stockQty, QUANTITY_SCALE),
    },
  }));
  const clearedValues = {
    barcode: '',
    category: '',
    unit: '',
    purchasePrice: '0',
    salePrice: '0',
    taxPct: toDecimalText(state.defaultTaxPct, PERCENT_SCALE),
    minStock: '',
    maxStock: '',
  };
  const movedRowNumbers = new Set<number>();
  const plan = await planRows(
    request,
    records,
    {
      schema: productSchema,
      fields: isStockImport ? ['stockQty'] : PRODUCT_COLUMNS.map(({ field }) => field),
      defaults: isStockImport ? null : { ...toProductInput({}), ...clearedValues, stockQty: '0' },
      clearedValues,
      matchRules: MATCH_RULES,
      exportMatchRules: MATCH_RULES,
      listUniqueKeys: isStockImport ? () => [] : listUniqueKeys,
      convertValues: (file, stored) => convertFilePrices(file, stored, request.otherTaxModeFields, state),
      reviseChanges(changes, { hasMovements }, { row, exported }) {
        if (isStockImport || exported || changes.stockQty === undefined) return undefined;
        if (hasMovements) movedRowNumbers.add(row.rowNumber);
        if (request.keepStock) delete changes.stockQty;
        return undefined;
      },
    },
    reportProgress,
  );
  rejectExcessiveValues(plan, getCurrencyScale(state.currency));
  rejectTakenCodes(plan, records);
  for (const { rowNumber } of plan.errors) movedRowNumbers.delete(rowNumber);
  for (const {
    rowNumber,
    changes: { taxPct },
  } of plan.rows) {
    if (taxPct?.startsWith('0.')) {
      plan.warnings.push({
        rowNumber,
        field: 'taxPct',
        reason: new AppError('taxRateBelowOne', { text: taxPct }),
      });
    }
  }
  const newCategoryNames = resolveCategories(plan.rows, state);
  return { ...plan, recordType: 'product', state, newCategoryNames, movedProductCount: movedRowNumbers.size };
}

/** A name identifies a product only in a row that has no code. */
function listUniqueKeys({ sku, barcode, name }: FieldTexts): UniqueKey[] {
  return [
    { field: 'sku', key: sku && `sku:${createValueKey('sku', sku)}` },
    { field: 'barcode', key: barcode && `barcode:${createValueKey('barcode', barcode)}` },
    { field: 'name', key: name && `name:${name}`, isShared: Boolean(sku || barcode) },
  ];
}

/** Gives each row's category its stored or first spelling, and returns the names that are not stored. */
function resolveCategories(rows: readonly PlannedRow[], { categories }: ProductState): string[] {
  const namesByKey = new Map(categories.map(({ nameKey, name }) => [nameKey, name]));
  for (const { changes, values } of rows) {
    if (!changes.category) continue;
    const key = createCaseKey(changes.category);
    values.category = namesByKey.get(key) ?? changes.category;
    namesByKey.set(key, values.category);
  }
  return [...namesByKey.values()].slice(categories.length);
}
