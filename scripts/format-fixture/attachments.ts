import { encode as encodePng } from 'fast-png';
import type { AttachmentFile } from '../../src/core/attachments';

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

export function createImageFile(fileName: string, greyLevel: number): AttachmentFile {
  const encodeSquare = (size: number): Uint8Array<ArrayBuffer> =>
    encodePng({
      width: size,
      height: size,
      channels: 1,
      data: new Uint8Array(size * size).fill(greyLevel),
    }).slice();
  return { fileName, mimeType: 'image/png', thumbnail: encodeSquare(32), content: encodeSquare(256) };
}

export function createPdfFile(fileName: string): AttachmentFile {
  return {
    fileName,
    mimeType: 'application/pdf',
    thumbnail: null,
    content: new TextEncoder().encode(BLANK_PDF),
  };
}
