import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Store } from '../src/core/database';
import { isAppError } from '../src/core/lib';
import {
  type ColumnMapping,
  ENTITY_COLUMNS,
  type ImportIssue,
  type ImportPreview,
  type ImportTable,
  SPREADSHEET_ENTITIES,
  type SpreadsheetEntity,
  assertImportFileSize,
  assignColumn,
  createHeaderKey,
  getColumnLetter,
  listColumnTargets,
  previewImport,
  readSpreadsheet,
} from '../src/core/spreadsheets';
import { createI18n, translateError } from '../src/ui/i18n';
import { resolveArgumentPath, runScript } from './run-script';
import { runWithTemporaryStore } from './temporary-store';

const USAGE = `Usage: npm run -s preview-import -- ${SPREADSHEET_ENTITIES.join('|')} FILE [--map field=Header]...`;

/** Applies each `field=Header` of `assignments` to the detected mapping. A letter stands for a missing header. */
function applyAssignments(
  entity: SpreadsheetEntity,
  table: ImportTable,
  assignments: string[],
): ColumnMapping {
  const headers = table.headers.map((header, columnIndex) => header || getColumnLetter(columnIndex));
  const targets = listColumnTargets(entity);
  return assignments.reduce((result, assignment) => {
    const [, field, header = ''] = /^([^=]*)=(.+)$/s.exec(assignment) ?? [];
    const target = targets.find((other) => other === field);
    if (!target)
      throw new Error(
        `--map must be field=Header with a field of ${targets.join(', ')}, received "${assignment}"`,
      );
    const columnIndex = headers.includes(header)
      ? headers.indexOf(header)
      : headers.map(createHeaderKey).indexOf(createHeaderKey(header));
    if (columnIndex < 0)
      throw new Error(`--map header must be one of ${headers.join(', ')}, received "${header}"`);
    return assignColumn(result, columnIndex, target);
  }, table.mapping);
}

async function previewFile(store: Store): Promise<ImportPreview> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { map: { type: 'string', multiple: true } },
  });
  const [entityName, fileName] = positionals;
  const entity = SPREADSHEET_ENTITIES.find((other) => other === entityName);
  if (!entity || !fileName || positionals.length > 2) throw new Error(USAGE);

  const filePath = resolveArgumentPath(fileName);
  assertImportFileSize(statSync(filePath).size);
  const request = {
    entity,
    spreadsheet: await readSpreadsheet(new Uint8Array(readFileSync(filePath)), entity),
  };
  let preview = await store.runQuery(previewImport, { ...request, options: {} });
  if (values.map) {
    const mapping = applyAssignments(entity, preview.table, values.map);
    preview = await store.runQuery(previewImport, { ...request, options: { mapping } });
  }
  if (preview.refusal) throw preview.refusal;
  return preview;
}

function serializeIssue({ rowNumber, field, reason }: ImportIssue): object {
  return { rowNumber, field, code: reason.code };
}

function serializePreview({ entity, table, plan, errors, warnings }: ImportPreview): object {
  return {
    headerRowNumber: table.headerRowNumber,
    rows: plan.rows.map(({ rowNumber, values }) => ({
      rowNumber,
      ...Object.fromEntries(ENTITY_COLUMNS[entity].map(({ field }) => [field, values[field] || null])),
    })),
    errors: errors.map(serializeIssue),
    warnings: warnings.map(serializeIssue),
  };
}

async function printPreview(store: Store): Promise<void> {
  try {
    console.log(JSON.stringify(serializePreview(await previewFile(store)), null, 2));
  } catch (error) {
    throw isAppError(error) ? new Error(translateError(createI18n().t, error)) : error;
  }
}

runScript(() => runWithTemporaryStore({ currencyCode: 'EUR', regionCode: 'IE' }, printPreview));
