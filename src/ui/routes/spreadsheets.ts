import type { SpreadsheetEntity } from '../../core/spreadsheets';
import type { CachedFile } from '../../platform';

export type SpreadsheetRoutes = {
  ImportExport: { entity: SpreadsheetEntity } | undefined;
  ImportPreview: { entity: SpreadsheetEntity; file: CachedFile };
};
