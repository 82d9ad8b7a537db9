import type { CommandContext, Database } from '../../../database';
import type { SpreadsheetEntity } from '../../entities';
import { createHeaderKey } from './header-keys';
import { type ColumnMapping, listMappingEntries } from './mapping';

export type MappingFinder = (headers: readonly string[]) => ColumnMapping | undefined;

export async function rememberMapping(
  { transaction }: CommandContext,
  entity: SpreadsheetEntity,
  headers: readonly string[],
  mapping: ColumnMapping,
): Promise<void> {
  const columnKeys = createColumnKeys(headers);
  const entries = listMappingEntries(mapping).map(([target, indexes]) => [
    target,
    indexes.map((index) => columnKeys[index]),
  ]);
  await transaction
    .replaceInto('importMappings')
    .values({
      entity,
      headerSetKey: createHeaderSetKey(headers),
      mappingJson: JSON.stringify(Object.fromEntries(entries)),
    })
    .execute();
}

/** Returns a function that finds the mapping remembered for the same headers, in any order. */
export async function loadRememberedMappings(
  database: Database,
  entity: SpreadsheetEntity,
): Promise<MappingFinder> {
  const rows = await database.selectFrom('importMappings').selectAll().where('entity', '=', entity).execute();
  return (headers) => {
    const headerSetKey = rows.length > 0 && createHeaderSetKey(headers);
    const row = headerSetKey && rows.find((other) => other.headerSetKey === headerSetKey);
    if (!row) return undefined;
    const columnKeys = createColumnKeys(headers);
    const entries = Object.entries(JSON.parse(row.mappingJson) as Record<string, string[]>);
    return Object.fromEntries(
      entries.map(([target, keys]) => [
        target,
        keys.map((key) => columnKeys.indexOf(key)).filter((index) => index >= 0),
      ]),
    );
  };
}

function createHeaderSetKey(headers: readonly string[]): string {
  return headers.map(createHeaderKey).filter(Boolean).sort().join();
}

/** Numbers the occurrences of each header, so that repeated and empty headers have distinct keys. */
function createColumnKeys(headers: readonly string[]): string[] {
  const counts = new Map<string, number>();
  return headers.map(createHeaderKey).map((key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return `${key}:${count}`;
  });
}
