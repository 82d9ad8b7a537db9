import type { Database } from '../../database';
import { AppError, type DecimalSeparator, type ProgressReporter } from '../../lib';
import { getSettings } from '../../settings';
import { MAX_IMPORT_ROW_COUNT, type SpreadsheetEntity } from '../entities';
import { type ImportTable, type TableOptions, locateTable } from './columns/locate-table';
import type { ColumnMapping } from './columns/mapping';
import { loadRememberedMappings } from './columns/remembered-mappings';
import { mergeIssues } from './issues';
import { type ImportIssues, isPartyEntity } from './model';
import { type PartyPlan, loadPartyState, planParties } from './parties/plan-parties';
import { findKnownExport } from './planning/known-export';
import type { PlanRequest } from './planning/model';
import { type ProductPlan, planProducts } from './products/plan-products';
import { loadProductState } from './products/stored-products';
import { MAX_SHEET_ROW_COUNT, type Spreadsheet } from './reading/sheet';
import { convertRows } from './rows/convert-rows';
import { selectDataRows } from './rows/data-rows';
import type { AmbiguousNumber } from './rows/decimal-separators';
import { expandVariantRows } from './rows/variants';

/** The trader's choices and answers. */
export interface ImportOptions
  extends TableOptions, Partial<Pick<PlanRequest, 'useFileValues' | 'keepStock'>> {
  decimalSeparator?: DecimalSeparator;
}

interface ImportRequest {
  entity: SpreadsheetEntity;
  spreadsheet: Spreadsheet;
  options: ImportOptions;
}

/** A sheet that cannot be imported as `table` reads it. Another sheet or mapping may help. */
export interface RefusedImport extends ImportRequest {
  table: ImportTable;
  refusal: AppError;
}

export interface ImportPreview extends ImportRequest, ImportIssues {
  table: ImportTable;
  refusal: null;
  planRequest: PlanRequest;
  plan: ProductPlan | PartyPlan;
  totalRowNumber: number | null;
  ambiguousNumber: AmbiguousNumber | null;
}

/** Works out what importing the spreadsheet would do, and changes nothing. */
export async function previewImport(
  database: Database,
  request: ImportRequest,
  reportProgress?: ProgressReporter,
): Promise<ImportPreview | RefusedImport> {
  const { entity, spreadsheet, options } = request;
  const { decimalSeparator, useFileValues = false, keepStock = false } = options;
  const { currency, hasTaxInclusivePrices } = await getSettings(database);
  const findRememberedMapping = await loadRememberedMappings(database, entity);
  const table = locateTable(spreadsheet, entity, options, findRememberedMapping, hasTaxInclusivePrices);
  const { mapping, otherTaxModeFields } = table;
  const dataRows = selectDataRows(spreadsheet, table, entity);
  const isTooLong =
    table.sheet.rows.length > MAX_SHEET_ROW_COUNT ||
    dataRows.rows.length + dataRows.errors.length > MAX_IMPORT_ROW_COUNT;
  const refusal = isTooLong
    ? new AppError('importTooManyRows', { maxRowCount: MAX_IMPORT_ROW_COUNT })
    : findMissingColumn(entity, mapping);
  if (refusal) return { ...request, table, refusal };

  const conversion = await convertRows(
    expandVariantRows(dataRows.rows, mapping),
    { entity, mapping, currency, decimalSeparator, isLiteral: spreadsheet.exportId !== null },
    async (fraction) => reportProgress?.(fraction / 2),
  );

  const knownExport = await findKnownExport(database, spreadsheet.exportId, entity);
  const planRequest = {
    entity,
    rows: conversion.rows,
    knownExport,
    otherTaxModeFields,
    useFileValues,
    keepStock,
  };
  const reportPlanProgress: ProgressReporter = async (fraction) => reportProgress?.((1 + fraction) / 2);
  const plan = isPartyEntity(entity)
    ? await planParties(planRequest, await loadPartyState(database), reportPlanProgress)
    : await planProducts(planRequest, await loadProductState(database, planRequest), reportPlanProgress);
  // A file without names can update products, such as a price list by SKU, but cannot create any.
  if (
    entity === 'products' &&
    !mapping.name &&
    plan.recordType === 'product' &&
    plan.state.products.length === 0
  ) {
    return { ...request, table, refusal: new AppError('nameColumnMissing', {}) };
  }

  return {
    ...request,
    ...mergeIssues(table, [table, dataRows, conversion, plan]),
    table,
    refusal: null,
    planRequest,
    plan,
    totalRowNumber: dataRows.totalRowNumber,
    ambiguousNumber: conversion.ambiguousNumber,
  };
}

/** True while the trader still has to choose a decimal separator, or whether stock is imported. */
export function hasOpenQuestion({ options, plan, ambiguousNumber }: ImportPreview): boolean {
  const isStockOpen =
    plan.recordType === 'product' && plan.movedProductCount > 0 && options.keepStock === undefined;
  return isStockOpen || (ambiguousNumber !== null && options.decimalSeparator === undefined);
}

function findMissingColumn(entity: SpreadsheetEntity, mapping: ColumnMapping): AppError | undefined {
  const hasIdentity =
    mapping.name ??
    mapping.sku ??
    mapping.barcode ??
    mapping.firstName ??
    mapping.lastName ??
    mapping.company;
  if (!hasIdentity) return new AppError(entity === 'stock' ? 'skuColumnMissing' : 'nameColumnMissing', {});
  return entity === 'stock' && !mapping.stockQty ? new AppError('stockColumnMissing', {}) : undefined;
}
