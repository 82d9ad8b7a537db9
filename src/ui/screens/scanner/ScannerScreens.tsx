import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseScannedBarcode } from '../../../core/products';
import { Screen } from '../../components';
import { BarcodeScanner, useBarcodeResolver } from '../../components/scanner';
import { useCloseWithResult, usePlatform } from '../../hooks';
import type { ScreenProps } from '../../routes';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactNode {
  const { resolveBarcode } = useBarcodeResolver(
    ({ id }) => navigation.isFocused() && navigation.replace('ProductDetail', { productId: id }),
  );
  return <FullScreenScanner onScan={resolveBarcode} />;
}

export function ProductScannerScreen(): ReactNode {
  const closeWithResult = useCloseWithResult<'ProductScanner'>();
  const { resolveBarcode } = useBarcodeResolver(({ id }, pack) => closeWithResult({ productId: id, pack }));
  return <FullScreenScanner onScan={resolveBarcode} />;
}

export function BarcodeScannerScreen(): ReactNode {
  const { playHaptic } = usePlatform();
  const closeWithResult = useCloseWithResult<'BarcodeScanner'>();

  function returnBarcode(text: string): void {
    closeWithResult(parseScannedBarcode(text));
    playHaptic('success');
  }

  return <FullScreenScanner onScan={returnBarcode} />;
}

function FullScreenScanner({ onScan }: { onScan: (barcode: string) => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('scanner.title')}>
      <BarcodeScanner onScan={onScan} />
    </Screen>
  );
}
