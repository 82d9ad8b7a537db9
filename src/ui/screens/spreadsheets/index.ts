export { ImportPreviewScreen as ImportPreview } from './import/ImportPreviewScreen';
