import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type CountItem, listRecentScans } from '../../../core/counting';
import { CardList, EmptyState, QueryView } from '../../components';
import { BarcodeScanner, useBarcodeResolver } from '../../components/scanner';
import { useDatabaseQuery, useFormatters } from '../../hooks';
import { renderCountRow } from './CountRow';
import { useScanRecorder } from './useScanRecorder';

/** Adds one unit or pack per scan, and lists the product that was scanned last first. */
export function CountScanner(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const listRef = useRef<FlashListRef<CountItem>>(null);
  const recordScan = useScanRecorder(() => listRef.current?.scrollToOffset({ offset: 0 }));
  const { resolveBarcode } = useBarcodeResolver(recordScan);
  const scansQuery = useDatabaseQuery(listRecentScans);
  const lastItem = scansQuery.data?.[0];
  const caption =
    lastItem && lastItem.countedQty !== null
      ? t('stockCount.scanned', {
          name: lastItem.name,
          quantity: formatQuantity(lastItem.countedQty, lastItem.unit),
        })
      : undefined;
  const placeholder = (
    <EmptyState icon="barcode-scan" title={t('stockCount.noScans')} message={t('stockCount.noScansHint')} />
  );

  return (
    <>
      <BarcodeScanner isCompact caption={caption} onScan={resolveBarcode} />
      <QueryView query={scansQuery}>
        {(items) => (
          <CardList ref={listRef} rows={items} renderRow={renderCountRow} placeholder={placeholder} />
        )}
      </QueryView>
    </>
  );
}
