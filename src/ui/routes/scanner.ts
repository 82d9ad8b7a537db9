export type ScannerRoutes = {
  /** Is replaced by the scanned product's detail screen. */
  Scanner: undefined;
  ProductScanner: object;
  BarcodeScanner: object;
};

export interface ScannerRouteResults {
  /** The product's ID. */
  ProductScanner: string;
  /** The barcode, whether or not a product has it. */
  BarcodeScanner: string;
}
