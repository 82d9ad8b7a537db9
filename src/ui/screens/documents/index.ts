export { CatalogueScreen as Catalogue } from './catalogue/CatalogueScreen';
export { PdfPreviewScreen as PdfPreview } from './preview/PdfPreviewScreen';
export { SignatureScreen as Signature } from './signature/SignatureScreen';
