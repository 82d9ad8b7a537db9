export interface AttachmentTables {
  attachments: {
    id: string;
    fileName: string;
    mimeType: string;
    /** SHA-256 of `thumbnail` followed by `content`. */
    checksum: Uint8Array;
    thumbnail: Uint8Array<ArrayBuffer> | null;
    content: Uint8Array<ArrayBuffer>;
  };
}

// `content` is last so that reading a thumbnail does not walk its overflow pages.
export const ATTACHMENT_TABLES_SQL = `
  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    mimeType TEXT NOT NULL CHECK (mimeType IN ('image/jpeg', 'image/png', 'application/pdf')),
    checksum BLOB NOT NULL,
    thumbnail BLOB,
    content BLOB NOT NULL
  ) STRICT;
`;
