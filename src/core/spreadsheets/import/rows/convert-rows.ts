import { z } from 'zod';
import { type DecimalSeparator, type ProgressReporter, isAppError, parseInput } from '../../../lib';
import { partySchema } from '../../../parties';
import { productSchema } from '../../../products';
import { ENTITY_COLUMNS, type EntityColumn, type EntityField, type SpreadsheetEntity } from '../../entities';
import type { ColumnMapping, ColumnTarget } from '../columns/mapping';
import { BATCH_ROW_COUNT, type FieldTexts, type ImportIssues, type ImportRow, isPartyEntity } from '../model';
import { type SheetRow, isFilled } from '../reading/sheet';
import { PARTY_COMPOSERS, PRODUCT_COMPOSERS } from './composite-fields';
import { type AmbiguousNumber, detectDecimalSeparators } from './decimal-separators';
import { readNumberCell } from './number-cells';
import { readTextCell } from './text-cells';

interface ConversionOptions {
  entity: SpreadsheetEntity;
  mapping: ColumnMapping;
  currency: string;
  /** The trader's answer, for the columns whose separator the file does not decide. */
  decimalSeparator: DecimalSeparator | undefined;
  /** Set for the app's own exports, in which text such as `-` or `NULL` is a stored value. */
  isLiteral: boolean;
}

interface ConvertedRows extends ImportIssues {
  rows: ImportRow[];
  ambiguousNumber: AmbiguousNumber | null;
}

const { name, sku, barcode, unit } = productSchema.shape;
const { company, email, phone, address, taxId, notes } = partySchema.shape;

/** Text passes its form field before matching, so that it compares equal to the stored value. */
const TEXT_SCHEMAS: Partial<Record<EntityField, z.ZodType<string | null, string>>> = {
  name,
  sku,
  barcode,
  unit,
  category: name,
  company,
  email,
  phone,
  address,
  taxId,
  notes,
};

/** Turns the cells of `sheetRows` into field values. */
export async function convertRows(
  sheetRows: readonly SheetRow[],
  { entity, mapping, currency, decimalSeparator, isLiteral }: ConversionOptions,
  reportProgress: ProgressReporter,
): Promise<ConvertedRows> {
  const composers = isPartyEntity(entity) ? PARTY_COMPOSERS : PRODUCT_COMPOSERS;
  const columns = ENTITY_COLUMNS[entity].filter(({ field }) => mapping[field] ?? composers[field]);
  const textSchemas = new Map(
    Object.entries(TEXT_SCHEMAS).map(([field, schema]) => [field, z.compile(schema)]),
  );
  const numberIndexes = columns.flatMap(({ field, scale }) =>
    scale === undefined ? [] : (mapping[field] ?? []),
  );
  const { separatorsByColumn, ambiguousNumber } = detectDecimalSeparators(sheetRows, numberIndexes);
  const result: ConvertedRows = { rows: [], errors: [], warnings: [], ambiguousNumber };

  function addError(error: unknown, rowNumber: number, field: EntityField, columnIndex?: number): void {
    if (!isAppError(error)) throw error;
    result.errors.push({ rowNumber, field, columnIndex, reason: error });
  }

  /** Returns the values of the filled cells of `target`, and reports their issues under `column`. */
  function readCells(
    { rowNumber, cells }: SheetRow,
    column: EntityColumn,
    target: ColumnTarget,
    unit = '',
  ): string[] {
    const texts: string[] = [];
    for (const columnIndex of mapping[target] ?? []) {
      const cell = cells[columnIndex] ?? '';
      if (cell === '') continue;
      try {
        const { value, warning } =
          column.scale === undefined
            ? readTextCell(cell, target, isLiteral)
            : readNumberCell(cell, column, {
                decimalSeparator: separatorsByColumn.get(columnIndex) ?? decimalSeparator,
                unit,
                currency,
              });
        if (warning) result.warnings.push({ rowNumber, field: column.field, columnIndex, reason: warning });
        if (value) texts.push(value);
      } catch (error) {
        addError(error, rowNumber, column.field, columnIndex);
      }
    }
    return texts;
  }

  function readField(row: SheetRow, column: EntityColumn, values: FieldTexts): string | undefined {
    const { field } = column;
    const text =
      composers[field]?.((target) => readCells(row, column, target), mapping) ??
      readCells(row, column, field, values.unit)[0];
    if (!text)
      return mapping[field]?.every((columnIndex) => !isFilled(row.cells[columnIndex])) ? '' : undefined;
    const schema = textSchemas.get(field);
    return schema ? (parseInput(schema, text) ?? '') : text;
  }

  for (const [rowIndex, row] of sheetRows.entries()) {
    if (rowIndex % BATCH_ROW_COUNT === 0) await reportProgress(rowIndex / sheetRows.length);
    const errorCount = result.errors.length;
    const values: FieldTexts = {};
    for (const column of columns) {
      try {
        values[column.field] = readField(row, column, values);
      } catch (error) {
        addError(error, row.rowNumber, column.field);
      }
    }
    result.rows.push({ rowNumber: row.rowNumber, values, hasErrors: result.errors.length > errorCount });
  }
  return result;
}
