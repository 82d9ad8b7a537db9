export * from './BarcodeScanner';
export * from './ProductSearchField';
export * from './useBarcodeResolver';
export * from './useScanAction';
