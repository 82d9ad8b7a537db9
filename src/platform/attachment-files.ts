import {
  type AttachmentFile,
  IMAGE_BUDGETS,
  type ImageBudget,
  type ImageKind,
  assertDatasheetSize,
  assertPdfContent,
} from '../core/attachments';
import type { CachedFile, FileCache } from './files';
import type { ImageEncoder } from './images';

/** Downscales a picked image, and adds its thumbnail. */
export async function readImageAttachment(
  { fileCache, imageEncoder }: { fileCache: FileCache; imageEncoder: ImageEncoder },
  file: CachedFile,
  kind: ImageKind,
): Promise<AttachmentFile> {
  const content = await encodeWithinBudget(imageEncoder, file, IMAGE_BUDGETS[kind].content);
  const thumbnail = await encodeWithinBudget(imageEncoder, content, IMAGE_BUDGETS[kind].thumbnail);
  return {
    fileName: content.name,
    mimeType: content.mimeType,
    thumbnail: await fileCache.readBytes(thumbnail),
    content: await fileCache.readBytes(content),
  };
}

export async function readDatasheetAttachment(
  fileCache: FileCache,
  file: CachedFile,
): Promise<AttachmentFile> {
  assertDatasheetSize(file.name, file.byteCount);
  const content = await fileCache.readBytes(file);
  assertPdfContent(file.name, content);
  // When the file is shared, iOS infers its type from the extension.
  const fileName = file.name.replace(/(\.pdf)?$/i, '.pdf');
  return { fileName, mimeType: 'application/pdf', thumbnail: null, content };
}

async function encodeWithinBudget(
  { encodeImage }: ImageEncoder,
  file: CachedFile,
  { maxByteCount, encodings: [firstEncoding, ...smallerEncodings] }: ImageBudget,
): Promise<CachedFile> {
  let result = await encodeImage(file, firstEncoding);
  for (const encoding of smallerEncodings) {
    if (result.byteCount > maxByteCount) result = await encodeImage(file, encoding);
  }
  return result;
}
