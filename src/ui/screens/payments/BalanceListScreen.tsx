import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PARTY_ROLES } from '../../../core/orders';
import { type BalanceFilter, type BalanceTotal, listBalances, sumBalances } from '../../../core/payments';
import {
  Card,
  Chip,
  Column,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  ValueRow,
} from '../../components';
import { BalanceRow } from '../../components/payments/BalanceRow';
import { useDatabaseQuery, useFilter, useFormatters, useInfiniteDatabaseQuery, useToday } from '../../hooks';
import type { ScreenProps } from '../../routes';

export function BalanceListScreen({ navigation, route }: ScreenProps<'BalanceList'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { filter, updateFilter, clearFilter } = useFilter<BalanceFilter>();
  const balanceFilter = { ...filter, kind, today: useToday() };
  const balances = useInfiniteDatabaseQuery(listBalances, balanceFilter);
  const { data: totals } = useDatabaseQuery(sumBalances, balanceFilter);
  const kindOptions = (['sale', 'purchase'] as const).map((value) => ({
    value,
    label: t(`parties.title.${PARTY_ROLES[value]}`),
  }));

  return (
    <Screen title={t('payments.balances')}>
      <ListToolbar
        searchField={
          <Column gap="sm">
            <SegmentedControl
              label={t('parties.kindLabel')}
              options={kindOptions}
              value={kind}
              onChange={(value) => navigation.setParams({ kind: value })}
            />
            <SearchField
              label={t('parties.search')}
              value={filter.searchText}
              onChange={(searchText) => updateFilter({ searchText })}
            />
          </Column>
        }
      >
        <Chip
          label={t('payments.status.overdue')}
          isSelected={Boolean(filter.isOverdue)}
          onPress={() => updateFilter({ isOverdue: !filter.isOverdue })}
        />
      </ListToolbar>
      <PagedList
        query={balances}
        header={totals?.map((total) => (
          <TotalCard key={total.currency} total={total} />
        ))}
        renderRow={(balance) => <BalanceRow variant="party" balance={balance} />}
        emptyState={{
          icon: 'cash-check',
          title: t(`payments.noBalances.${kind}`),
          message: t('payments.noBalancesHint'),
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}

function TotalCard({ total }: { total: BalanceTotal }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { kind, currency, owedAmount, overdueAmount, creditAmount } = total;
  return (
    <Card gap="xxs">
      <ValueRow
        variant="headline"
        label={t(`payments.owed.${kind}`)}
        value={formatAmount(owedAmount, currency)}
      />
      <ValueRow
        label={t('payments.statement.overdue')}
        value={overdueAmount > 0 && formatAmount(overdueAmount, currency)}
      />
      <ValueRow
        label={t(`payments.creditTotal.${kind}`)}
        value={creditAmount > 0 && formatAmount(creditAmount, currency)}
      />
    </Card>
  );
}
