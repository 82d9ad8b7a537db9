export {
  BarcodeScannerScreen as BarcodeScanner,
  ProductScannerScreen as ProductScanner,
  ScannerScreen as Scanner,
} from './ScannerScreens';
