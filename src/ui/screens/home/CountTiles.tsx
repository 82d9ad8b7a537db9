import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '../../../core/orders';
import type { Dashboard } from '../../../core/statistics';
import { StatTile, StatTileRow } from '../../components';
import { useAppNavigation, useFormatters, useSettings } from '../../hooks';

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { hasStockAlerts } = useSettings();
  const navigation = useAppNavigation();
  return (
    <StatTileRow>
      <StatTile
        label={t('products.title')}
        value={formatCount(dashboard.productCount)}
        onPress={() => navigation.navigate('ProductList', {})}
      />
      <StatTile
        label={t('home.openOrders')}
        value={formatCount(dashboard.openOrderCount)}
        onPress={() => navigation.navigate('OrderList', { filter: { statuses: OPEN_STATUSES } })}
      />
      {hasStockAlerts && (
        <StatTile
          label={t('home.stockAlerts')}
          value={formatCount(dashboard.alertCount)}
          tone={dashboard.alertCount > 0 ? 'warning' : undefined}
          onPress={() => navigation.navigate('ProductList', { filter: { hasAlert: true } })}
        />
      )}
    </StatTileRow>
  );
}
