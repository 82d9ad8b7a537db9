import { fromByteArray as encodeBase64 } from 'base64-js';
import { type Database, selectValues } from '../database';
import { requireRow } from '../lib';
import type { AttachmentFile } from './model';

export async function getAttachment(database: Database, id: string): Promise<AttachmentFile> {
  return requireRow(
    await database
      .selectFrom('attachments')
      .select(['fileName', 'mimeType', 'thumbnail', 'content'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export async function getAttachmentSummary(
  database: Database,
  id: string,
): Promise<{ id: string; fileName: string }> {
  return requireRow(
    await database
      .selectFrom('attachments')
      .select(['id', 'fileName'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export function toDataUri(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${encodeBase64(bytes)}`;
}

/** Returns the thumbnail or the full content of each image in `ids` as a data URI, by ID. */
export async function getImageUris(
  database: Database,
  ids: readonly (string | null)[],
  variant: 'thumbnail' | 'content',
): Promise<Record<string, string>> {
  const images = await database
    .selectFrom('attachments')
    .select(({ fn }) => ['id', 'mimeType', fn.coalesce(variant, 'content').as('bytes')])
    .where('id', 'in', selectValues(ids.filter((id) => id !== null)))
    .execute();
  return Object.fromEntries(images.map(({ id, mimeType, bytes }) => [id, toDataUri(mimeType, bytes)]));
}
