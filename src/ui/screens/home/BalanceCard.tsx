import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderKind } from '../../../core/orders';
import type { BalanceTotal } from '../../../core/payments';
import { Avatar, Badge, ListRow, RowGroup, Text } from '../../components';
import { useAppNavigation, useFormatters, useSettings } from '../../hooks';
import { useLayoutMode } from '../../theme';

/** What customers owe the trader and what the trader owes suppliers. */
export function BalanceCard({ totals }: { totals: BalanceTotal[] }): ReactNode {
  return (
    <RowGroup>
      <TotalRow kind="sale" totals={totals} />
      <TotalRow kind="purchase" totals={totals} />
    </RowGroup>
  );
}

function TotalRow({ kind, totals }: { kind: OrderKind; totals: BalanceTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const settings = useSettings();
  const navigation = useAppNavigation();
  const layoutMode = useLayoutMode();
  const owedTotals = totals.filter((total) => total.kind === kind && total.owedAmount > 0);
  const zeroTotal = { currency: settings.currency, owedAmount: 0, overdueAmount: 0 };
  return (
    <ListRow
      title={t(`payments.owed.${kind}`)}
      leading={layoutMode === 'regular' && <Avatar icon={kind === 'sale' ? 'cash-plus' : 'cash-minus'} />}
      trailing={(owedTotals.length === 0 ? [zeroTotal] : owedTotals).map(
        ({ currency, owedAmount, overdueAmount }) => (
          <Fragment key={currency}>
            <Text variant="strong">{formatAmount(owedAmount, currency)}</Text>
            {overdueAmount > 0 && (
              <Badge
                tone="danger"
                label={t('payments.overdueAmount', { amount: formatAmount(overdueAmount, currency) })}
              />
            )}
          </Fragment>
        ),
      )}
      onPress={() => navigation.navigate('BalanceList', { kind })}
    />
  );
}
