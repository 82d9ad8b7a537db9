import { type SqlBool, sql } from 'kysely';
import { type CommandContext, selectValues } from '../database';
import { type AttachmentInput, calculateChecksum, isPendingAttachment } from './model';

/** Stores `input` if it is a new file, and returns the ID to reference. */
export async function storeAttachment(
  context: CommandContext,
  input: AttachmentInput,
): Promise<string | null> {
  if (input === null || typeof input === 'string') return input;
  const file = isPendingAttachment(input) ? input.getFile() : input;
  const id = context.generateId();
  const checksum = await calculateChecksum(context, file);
  await context.transaction
    .insertInto('attachments')
    .values({ ...file, id, checksum })
    .execute();
  return id;
}

/** Deletes those of `ids` that no foreign key in the schema still references. */
export async function deleteUnusedAttachments(
  { transaction }: CommandContext,
  ids: (string | null | undefined)[],
): Promise<void> {
  const candidateIds = ids.filter((id) => typeof id === 'string');
  if (candidateIds.length === 0) return;
  const foreignKeys = await sql<{ tableName: string; columnName: string }>`
    select tables.name as tableName, keys."from" as columnName
    from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys."table" = 'attachments'`.execute(transaction);
  const unreferencedConditions = foreignKeys.rows.map(
    ({ tableName, columnName }) =>
      sql<SqlBool>`not exists (select 1 from ${sql.table(tableName)} where ${sql.id(columnName)} = attachments.id)`,
  );
  await transaction
    .deleteFrom('attachments')
    .where('id', 'in', selectValues(candidateIds))
    .where((builder) => builder.and(unreferencedConditions))
    .execute();
}
