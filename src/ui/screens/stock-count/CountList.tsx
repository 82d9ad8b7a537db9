import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type CountItemFilter, type CountStatus, listCountItems } from '../../../core/counting';
import { Chip, PagedList } from '../../components';
import { ProductToolbar } from '../../components/scanner';
import { useFeedback, useFilter, useSearchQuery, usePlatform } from '../../hooks';
import { renderCountRow } from './CountRow';
import { useScanRecorder } from './useScanRecorder';

const STATUSES: CountStatus[] = ['uncounted', 'counted', 'different'];

export function CountList({ onOpenScanner }: { onOpenScanner: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { filter, updateFilter, clearFilter } = useFilter<CountItemFilter>();
  const items = useSearchQuery(listCountItems, filter);
  const recordScan = useScanRecorder(useFeedback().showMessage);

  function selectStatus(status: CountStatus | undefined): void {
    updateFilter({ status, keepEnteredAfter: status && clock.getTime() });
  }

  return (
    <>
      <ProductToolbar
        searchText={filter.searchText}
        onChange={updateFilter}
        onOpenScanner={onOpenScanner}
        onProduct={recordScan}
      >
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`stockCount.status.${status}`)}
            isSelected={status === filter.status}
            onPress={() => selectStatus(status === filter.status ? undefined : status)}
          />
        ))}
      </ProductToolbar>
      <PagedList
        query={items}
        renderRow={renderCountRow}
        emptyState={{
          icon: 'package-variant-closed',
          title: t('stockCount.empty'),
          message: t('stockCount.emptyHint'),
        }}
        onClearFilter={clearFilter}
      />
    </>
  );
}
