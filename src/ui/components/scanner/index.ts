export * from './BarcodeScanner';
export * from './ProductToolbar';
export * from './useBarcodeResolver';
export * from './useScanAction';
