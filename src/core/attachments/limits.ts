import { AppError, type NoParameters } from '../lib';

declare module '../lib/errors' {
  interface ErrorParameters {
    imageInvalid: NoParameters;
    datasheetInvalid: { name: string };
    datasheetTooLarge: { name: string; maxMegabyteCount: number };
  }
}

export interface ImageEncoding {
  mimeType: 'image/jpeg' | 'image/png';
  /** The limit of the longer side, in pixels. */
  maxSize: number;
  /** From 0 to 1; JPEG only. */
  quality?: number;
}

export interface ImageBudget {
  maxByteCount: number;
  /** Tried in order until the result fits `maxByteCount`. The last one is used in any case. */
  encodings: [ImageEncoding, ...ImageEncoding[]];
}

/** A graphic is a logo or a stamp, which keeps its transparency. */
export type ImageKind = 'photo' | 'graphic';

/** A catalogue embeds every photo's thumbnail (1,000 are at most 18.7 MB in base64), and an order both graphics. */
export const IMAGE_BUDGETS: Record<ImageKind, Record<'content' | 'thumbnail', ImageBudget>> = {
  photo: {
    content: { maxByteCount: 400_000, encodings: [describeJpeg(1280, 0.8), describeJpeg(1280, 0.6)] },
    thumbnail: {
      maxByteCount: 14_000,
      encodings: [
        describeJpeg(320, 0.75),
        describeJpeg(320, 0.55),
        describeJpeg(256, 0.5),
        describeJpeg(192, 0.5),
        describeJpeg(128, 0.4),
      ],
    },
  },
  graphic: {
    content: { maxByteCount: 600_000, encodings: [describePng(1280), describePng(800), describePng(480)] },
    thumbnail: { maxByteCount: 100_000, encodings: [describePng(320), describePng(160)] },
  },
};

const MAX_DATASHEET_MEGABYTE_COUNT = 20;
/** Readers accept this many bytes before a PDF's header, and some producers pad the file after its end marker. */
const PDF_HEAD_BYTE_COUNT = 1_024;
const PDF_TAIL_BYTE_COUNT = 65_536;

export function assertDatasheetSize(name: string, byteCount: number): void {
  if (byteCount > MAX_DATASHEET_MEGABYTE_COUNT * 2 ** 20)
    throw new AppError('datasheetTooLarge', { name, maxMegabyteCount: MAX_DATASHEET_MEGABYTE_COUNT });
}

/** Requires the end marker as well as the header, which refuses an interrupted download. */
export function assertPdfContent(name: string, content: Uint8Array): void {
  const decoder = new TextDecoder();
  const hasHeader = decoder.decode(content.subarray(0, PDF_HEAD_BYTE_COUNT)).includes('%PDF-');
  const hasEndMarker = decoder.decode(content.subarray(-PDF_TAIL_BYTE_COUNT)).includes('%%EOF');
  if (!hasHeader || !hasEndMarker) throw new AppError('datasheetInvalid', { name });
}

function describeJpeg(maxSize: number, quality: number): ImageEncoding {
  return { mimeType: 'image/jpeg', maxSize, quality };
}

function describePng(maxSize: number): ImageEncoding {
  return { mimeType: 'image/png', maxSize };
}
