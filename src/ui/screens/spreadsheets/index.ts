export { ImportPreviewScreen as ImportPreview } from './import/ImportPreviewScreen';
export { ImportExportScreen as ImportExport } from './ImportExportScreen';
