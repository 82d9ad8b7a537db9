import type { SpreadsheetEntity } from '../../core/spreadsheets';
import type { CachedFile } from '../../platform';

export type SpreadsheetRoutes = {
  ImportPreview: { entity: SpreadsheetEntity; file: CachedFile };
};
