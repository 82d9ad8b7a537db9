import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCompanySetUp } from '../../../core/settings';
import { getBusinessOverview } from '../../../core/workflows';
import {
  Button,
  ButtonRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components';
import { OrderRow } from '../../components/orders/OrderRow';
import { useScanAction } from '../../components/scanner';
import { useDatabaseQuery, useSettings, useToday } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { BackupReminder } from './BackupReminder';
import { BalanceCard } from './BalanceCard';
import { CountTiles } from './CountTiles';
import { FeatureTiles } from './FeatureTiles';
import { FirstProductCard } from './FirstProductCard';
import { MonthCard } from './MonthCard';
import { SampleDataControls } from './SampleDataControls';
import { SetUpCard } from './SetUpCard';
import { StockCountNotice } from './StockCountNotice';
import { useWalkInTranslation } from './useWalkInTranslation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const overviewQuery = useDatabaseQuery(getBusinessOverview, useToday());
  const scanAction = useScanAction(() => navigation.navigate('Scanner'));
  useWalkInTranslation();

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        grow={1}
        icon="tray-arrow-down"
        label={t('home.stockIn')}
        onPress={() => navigation.navigate('MovementEntry', { type: 'input' })}
      />
      <Button
        variant="tonal"
        grow={1}
        icon="tray-arrow-up"
        label={t('home.stockOut')}
        onPress={() => navigation.navigate('MovementEntry', { type: 'output' })}
      />
      <Button
        grow={6}
        icon="plus"
        label={t('orders.newOrder.sale')}
        onPress={() => navigation.navigate('OrderEdit', { kind: 'sale' })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={settings.companyName || t('common.appName')}
      actions={[
        { label: t('common.search'), icon: 'magnify', onPress: () => navigation.navigate('Search') },
        scanAction,
      ]}
      footer={footer}
    >
      <QueryView query={overviewQuery}>
        {({ dashboard, sampleDataStatus, overdueBackup, stockCount, balanceTotals }) => (
          <ScrollContent>
            {isCompanySetUp(settings) ? dashboard.productCount === 0 && <FirstProductCard /> : <SetUpCard />}
            <SampleDataControls status={sampleDataStatus} />
            {overdueBackup && <BackupReminder state={overdueBackup} />}
            {stockCount && <StockCountNotice summary={stockCount} />}
            <MonthCard dashboard={dashboard} />
            <CountTiles dashboard={dashboard} />
            {balanceTotals && <BalanceCard totals={balanceTotals} />}
            <FeatureTiles />
            {dashboard.recentOrders.length > 0 && <SectionTitle>{t('home.recentOrders')}</SectionTitle>}
            <RowGroup>
              {dashboard.recentOrders.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
