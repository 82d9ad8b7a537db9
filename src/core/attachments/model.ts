import { z } from 'zod';
import type { TableRow } from '../database';
import type { CorePorts } from '../ports';

declare module '../lib/errors' {
  interface ErrorParameters {
    fileMissing: NoParameters;
  }
}

export type AttachmentFile = Omit<TableRow<'attachments'>, 'id' | 'checksum'>;

/** A form's value: the ID of a stored attachment, a file to store with the form, or nothing. */
export type AttachmentInput = string | AttachmentFile | null;

export const attachmentField = z.custom<AttachmentInput>();

export async function calculateChecksum(
  { calculateSha256 }: Pick<CorePorts, 'calculateSha256'>,
  { thumbnail, content }: Pick<AttachmentFile, 'thumbnail' | 'content'>,
): Promise<Uint8Array> {
  if (!thumbnail) return new Uint8Array(await calculateSha256(content));
  const bytes = new Uint8Array(thumbnail.length + content.length);
  bytes.set(thumbnail);
  bytes.set(content, thumbnail.length);
  return new Uint8Array(await calculateSha256(bytes));
}
