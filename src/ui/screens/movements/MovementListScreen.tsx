import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProduct } from '../../../core/products';
import { type MovementFilter, listMovements } from '../../../core/stock';
import { Chip, DateRangeChip, ListToolbar, OptionChip, PagedList, Screen } from '../../components';
import { MovementRow } from '../../components/movements/MovementRow';
import { useStockCountAction } from '../../components/products/useStockCountAction';
import { useFilter, useInfiniteDatabaseQuery, useOpenForResult, useRecord } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { useMovementExportAction } from './useMovementExportAction';
import { useMovementTypeOptions } from './useMovementTypeOptions';

export function MovementListScreen({ navigation }: ScreenProps<'MovementList'>): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const typeOptions = useMovementTypeOptions();
  const { filter, updateFilter, clearFilter } = useFilter<MovementFilter>();
  const movements = useInfiniteDatabaseQuery(listMovements, filter);
  const product = useRecord(getProduct, filter.productId);
  const exportAction = useMovementExportAction(filter);
  const stockCountAction = useStockCountAction();

  return (
    <Screen
      title={t('movements.title')}
      actions={[exportAction]}
      menuActions={[stockCountAction]}
      floatingAction={{
        label: t('common.add'),
        onPress: () => navigation.navigate('MovementEntry', { type: filter.type ?? 'input' }),
      }}
    >
      <ListToolbar>
        <DateRangeChip value={filter.dateRange} onChange={(dateRange) => updateFilter({ dateRange })} />
        <Chip
          label={product?.name ?? t('products.all')}
          isSelected={Boolean(filter.productId)}
          onPress={() =>
            openForResult('ProductPicker', { isFilter: true }, ({ productId }) => updateFilter({ productId }))
          }
          onClear={() => updateFilter({ productId: undefined })}
        />
        <OptionChip
          title={t('movements.typeLabel')}
          placeholder={t('movements.allTypes')}
          options={typeOptions}
          value={filter.type}
          onChange={(type) => updateFilter({ type })}
        />
      </ListToolbar>
      <PagedList
        query={movements}
        renderRow={(movement) => <MovementRow movement={movement} />}
        emptyState={{ icon: 'swap-vertical', title: t('movements.empty'), message: t('movements.emptyHint') }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}
