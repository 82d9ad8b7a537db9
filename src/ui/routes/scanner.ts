import type { ProductChoice } from '../../core/products';

export type ScannerRoutes = {
  /** Is replaced by the scanned product's detail screen. */
  Scanner: undefined;
  ProductScanner: object;
  BarcodeScanner: object;
};

export interface ScannerRouteResults {
  ProductScanner: ProductChoice;
  /** The barcode, whether or not a product has it. */
  BarcodeScanner: string;
}
