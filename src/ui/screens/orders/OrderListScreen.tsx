import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OrderFilter, PARTY_ROLES, listOrders, sumOrders } from '../../../core/orders';
import { getParty } from '../../../core/parties';
import {
  Chip,
  DateRangeChip,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  Text,
  joinDetails,
} from '../../components';
import { OrderRow } from '../../components/orders/OrderRow';
import {
  useDatabaseQuery,
  useFilter,
  useFormatters,
  useInfiniteDatabaseQuery,
  useOpenForResult,
  useRecord,
} from '../../hooks';
import type { ScreenProps } from '../../routes';
import { StatusChip } from './StatusChip';
import { useOrderExportAction } from './useOrderExportAction';

export function OrderListScreen({ navigation, route }: ScreenProps<'OrderList'>): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const { statuses, dateRange, partyId, searchText, ...fixedFilter } = route.params.filter;
  const {
    filter: chosenFilter,
    updateFilter,
    clearFilter,
  } = useFilter<OrderFilter>({ statuses, dateRange, partyId, searchText });
  const filter = { ...fixedFilter, ...chosenFilter };
  const { kind } = filter;
  const orders = useInfiniteDatabaseQuery(listOrders, filter);
  const party = useRecord(getParty, filter.partyId);
  const exportAction = useOrderExportAction(filter);

  return (
    <Screen
      title={t(`orders.title.${kind ?? 'all'}`)}
      actions={[exportAction]}
      floatingAction={{
        label: t(`orders.newOrder.${kind ?? 'sale'}`),
        onPress: () => navigation.navigate('OrderEdit', { kind: kind ?? 'sale' }),
      }}
    >
      <ListToolbar
        searchField={
          <SearchField
            label={t('orders.search')}
            value={filter.searchText}
            onChange={(text) => updateFilter({ searchText: text })}
          />
        }
        summary={joinDetails(
          filter.creditDateRange && t('fulfilment.creditNote.orderFilter'),
          route.params.subtitle,
        )}
      >
        <StatusChip value={filter.statuses} onChange={(value) => updateFilter({ statuses: value })} />
        <DateRangeChip value={filter.dateRange} onChange={(value) => updateFilter({ dateRange: value })} />
        <Chip
          label={party?.name ?? t('orders.anyParty')}
          isSelected={Boolean(filter.partyId)}
          onPress={() =>
            openForResult('PartyPicker', { role: kind && PARTY_ROLES[kind], isFilter: true }, (id) =>
              updateFilter({ partyId: id }),
            )
          }
          onClear={() => updateFilter({ partyId: undefined })}
        />
      </ListToolbar>
      <PagedList
        query={orders}
        header={kind && filter.statuses && <OrderSums filter={filter} />}
        renderRow={(order) => <OrderRow order={order} />}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('orders.empty'),
          message: t('orders.emptyHint'),
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}

/** Shown only for one kind and chosen statuses: a sum of sales, purchases and cancelled orders means nothing. */
function OrderSums({ filter }: { filter: OrderFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { data: totals = [] } = useDatabaseQuery(sumOrders, filter);
  return totals.map(({ currency, orderCount, total }) => (
    <Text key={currency} variant="label" color="neutral">
      {joinDetails(t('orders.count', { count: orderCount }), formatAmount(total, currency))}
    </Text>
  ));
}
