import { commitImport, exportEntity, previewImport, readSpreadsheet } from '../src/core/spreadsheets';
import { readTables } from './tables';

/** Previews `file`, which is CSV text or bytes, and throws its refusal. */
export async function previewFile(store, file, { entity = 'products', encoding, ...options } = {}) {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  const spreadsheet = await readSpreadsheet(bytes, entity, encoding);
  const preview = await store.runQuery(previewImport, { entity, spreadsheet, options });
  if (preview.refusal) throw preview.refusal;
  return preview;
}

export async function importFile(store, file, options) {
  const preview = await previewFile(store, file, options);
  await store.runCommand(commitImport, preview);
  return preview;
}

export function exportFile(store, entity = 'products') {
  return exportEntity(store, { entity, sheetName: 'List' });
}

/** Returns the values of each new or updated record. */
export function listValues(preview) {
  return preview.plan.rows.map(({ values }) => values);
}

export function listChanges(preview) {
  return preview.plan.rows.map(({ changes }) => changes);
}

/** Returns each issue as "ROW FIELD CODE". */
export function formatIssues(issues) {
  return issues.map(({ rowNumber, field, reason }) => `${rowNumber} ${field} ${reason.code}`);
}

/** Returns the content of every table that an import writes. */
export async function dumpImportedTables(store) {
  const { categories, products, movements, parties, importMappings } = await store.runQuery(readTables);
  return { categories, products, movements, parties, importMappings };
}
