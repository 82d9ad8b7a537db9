import { z } from 'zod';
import type { TableRow } from '../database';
import { concatBytes } from '../lib';
import type { CorePorts } from '../ports';

declare module '../lib/errors' {
  interface ErrorParameters {
    fileMissing: NoParameters;
    cameraDenied: NoParameters;
  }
}

export type AttachmentFile = Omit<TableRow<'attachments'>, 'id' | 'checksum'>;

/** Hides a file from Formik, which visits every property of its values on submit, and so every byte. */
export interface PendingAttachment {
  getFile: () => AttachmentFile;
}

/** A form's value: the ID of a stored attachment, a file to store with the form, or nothing. */
export type FormAttachment = string | PendingAttachment | null;
export type AttachmentInput = FormAttachment | AttachmentFile;

export const attachmentField = z.custom<AttachmentInput>();

export function toPendingAttachment(file: AttachmentFile): PendingAttachment {
  return { getFile: () => file };
}

export function isPendingAttachment(value: unknown): value is PendingAttachment {
  return typeof value === 'object' && value !== null && 'getFile' in value;
}

export async function calculateChecksum(
  { calculateSha256 }: Pick<CorePorts, 'calculateSha256'>,
  { thumbnail, content }: Pick<AttachmentFile, 'thumbnail' | 'content'>,
): Promise<Uint8Array> {
  const bytes = thumbnail ? concatBytes(thumbnail, content) : content;
  return new Uint8Array(await calculateSha256(bytes));
}
