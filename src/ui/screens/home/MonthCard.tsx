import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPeriodRange } from '../../../core/lib';
import type { CurrencyTotal, OrderFilter, OrderKind } from '../../../core/orders';
import { type Dashboard, toCreditFilter } from '../../../core/statistics';
import { Text, Touchable, joinDetails } from '../../components';
import { Sparkline } from '../../components/charts';
import { useAppNavigation, useFormatters, useSettings, useToday } from '../../hooks';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { MonthCredits } from './MonthCredits';

export function MonthCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const settings = useSettings();
  const navigation = useAppNavigation();
  const today = useToday();
  const styles = useStyles();

  function formatTotals(totals: CurrencyTotal[]): string {
    return (
      totals.map(({ total, currency }) => formatAmount(total, currency)).join('\n') ||
      formatAmount(0, settings.currency)
    );
  }

  function createFilter(kind: OrderKind): OrderFilter {
    return { kind, statuses: ['completed'], dateRange: getPeriodRange(today, 'month') };
  }

  function openOrders(kind: OrderKind): void {
    navigation.navigate('OrderList', { filter: createFilter(kind) });
  }

  function openCreditedOrders(kind: OrderKind): void {
    navigation.navigate('OrderList', { filter: toCreditFilter(createFilter(kind)) });
  }

  return (
    <View style={styles.card}>
      <View style={styles.sales}>
        <Touchable onPress={() => openOrders('sale')} style={styles.salesTotal}>
          <Text variant="caption" color="onHeroMuted">
            {joinDetails(t('home.monthSales'), t('home.taxIncluded'))}
          </Text>
          <Text variant="display" color="onHero">
            {formatTotals(dashboard.monthSales)}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('statistics.salesTrend')}
          onPress={() => navigation.navigate('Statistics')}
          style={styles.trend}
        >
          <Sparkline values={dashboard.salesTrend.map((month) => month.amount)} color="onHero" />
        </Touchable>
      </View>
      <MonthCredits sums={dashboard.monthCredits.sale} onPress={() => openCreditedOrders('sale')} />
      <Touchable onPress={() => openOrders('purchase')} style={styles.purchases}>
        <Text color="onHero">{t('home.monthPurchases')}</Text>
        <Text variant="strong" color="onHero">
          {formatTotals(dashboard.monthPurchases)}
        </Text>
      </Touchable>
      <MonthCredits sums={dashboard.monthCredits.purchase} onPress={() => openCreditedOrders('purchase')} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.hero,
  },
  sales: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  salesTotal: { flexShrink: 1 },
  trend: { flexGrow: 1, flexBasis: 56, maxWidth: 120, marginBottom: SPACING.xs },
  purchases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
  },
}));
