import type { CommandContext, Database } from '../../../database';
import type { Instant } from '../../../lib';
import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import { findRememberedExport } from '../../remembered-exports';
import { createScaleRemover } from '../../table';
import { type FieldTexts, isPartyEntity } from '../model';
import type { TextRecord } from './match-rows';

type EditsByRecordId = Record<string, FieldTexts>;

/** The remembered export that a workbook started as. */
export interface KnownExport {
  id: string;
  createdAt: Instant;
  records: TextRecord[];
  /** The edited cells that earlier imports of the workbook applied. */
  appliedEdits: EditsByRecordId;
}

export async function findKnownExport(
  database: Database,
  id: string | null,
  entity: SpreadsheetEntity,
): Promise<KnownExport | null> {
  const rememberedExport = id && (await findRememberedExport(database, id));
  if (!rememberedExport || isPartyEntity(rememberedExport.entity) !== isPartyEntity(entity)) return null;
  const records = rememberedExport.records.map((record) => {
    const values: FieldTexts = {};
    for (const column of ENTITY_COLUMNS[rememberedExport.entity]) {
      const value = record[column.field] ?? '';
      values[column.field] = typeof value === 'number' ? String(createScaleRemover(column)(value)) : value;
    }
    return { id: record.id, values };
  });
  const edits = await database
    .selectFrom('appliedExportEdits')
    .select('editsJson')
    .where('exportId', '=', id)
    .executeTakeFirst();
  const appliedEdits = JSON.parse(edits?.editsJson ?? '{}') as EditsByRecordId;
  return { id, createdAt: rememberedExport.createdAt, records, appliedEdits };
}

export async function rememberAppliedEdits(
  { transaction }: CommandContext,
  { id, appliedEdits }: KnownExport,
  edits: EditsByRecordId,
): Promise<void> {
  const editsJson = JSON.stringify({ ...appliedEdits, ...edits });
  await transaction
    .replaceInto('appliedExportEdits')
    .columns(['exportId', 'editsJson'])
    .expression((builder) =>
      builder
        .selectFrom('rememberedExports')
        .select(['id', builder.val(editsJson).as('editsJson')])
        .where('id', '=', id),
    )
    .execute();
}
