import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listCountItems } from '../../../core/counting';
import { PagedList } from '../../components';
import { BarcodeScanner, useBarcodeResolver } from '../../components/scanner';
import { useFormatters, useInfiniteDatabaseQuery } from '../../hooks';
import { renderCountRow } from './CountRow';
import { useScanRecorder } from './useScanRecorder';

/** Adds one unit or pack per scan, and lists the product that was scanned last first. */
export function CountScanner(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { resolveBarcode } = useBarcodeResolver(useScanRecorder());
  const items = useInfiniteDatabaseQuery(listCountItems, { isScanned: true });
  const lastItem = items.data?.[0];
  const caption =
    lastItem && lastItem.countedQty !== null
      ? t('stockCount.scanned', {
          name: lastItem.name,
          quantity: formatQuantity(lastItem.countedQty, lastItem.unit),
        })
      : undefined;

  return (
    <>
      <BarcodeScanner isCompact caption={caption} onScan={resolveBarcode} />
      <PagedList
        // Returns to the top when another product is scanned.
        key={lastItem?.id}
        query={items}
        renderRow={renderCountRow}
        emptyState={{
          icon: 'barcode-scan',
          title: t('stockCount.noScans'),
          message: t('stockCount.noScansHint'),
        }}
      />
    </>
  );
}
