import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Card, type IconAction, Text, Touchable } from '../../components';
import { useAppNavigation, useLayoutWidth } from '../../hooks';
import { SPACING } from '../../theme';

const MIN_TILE_WIDTH = 88;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 6;

export function FeatureTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, onLayout] = useLayoutWidth(windowWidth - 2 * SPACING.lg);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(MIN_COLUMN_COUNT, Math.floor(width / (MIN_TILE_WIDTH * fontScale))),
  );

  const tiles: IconAction[] = [
    {
      label: t('products.title'),
      icon: 'package-variant-closed',
      onPress: () => navigation.navigate('ProductList', {}),
    },
    {
      label: t('categories.title'),
      icon: 'shape-outline',
      onPress: () => navigation.navigate('CategoryList'),
    },
    {
      label: t('movements.title'),
      icon: 'swap-vertical',
      onPress: () => navigation.navigate('MovementList'),
    },
    { label: t('statistics.title'), icon: 'chart-bar', onPress: () => navigation.navigate('Statistics') },
    {
      label: t('orders.title.sale'),
      icon: 'receipt-text-outline',
      onPress: () => navigation.navigate('OrderList', { filter: { kind: 'sale' } }),
    },
    {
      label: t('orders.title.purchase'),
      icon: 'truck-outline',
      onPress: () => navigation.navigate('OrderList', { filter: { kind: 'purchase' } }),
    },
    {
      label: t('parties.title.customer'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate('PartyList', { role: 'customer' }),
    },
    {
      label: t('parties.title.supplier'),
      icon: 'factory',
      onPress: () => navigation.navigate('PartyList', { role: 'supplier' }),
    },
    {
      label: t('documents.catalogue.title'),
      icon: 'book-open-page-variant-outline',
      onPress: () => navigation.navigate('Catalogue'),
    },
    {
      label: t('exporting.title'),
      icon: 'file-table-outline',
      onPress: () => navigation.navigate('ImportExport'),
    },
    { label: t('backup.title'), icon: 'database-outline', onPress: () => navigation.navigate('Backup') },
    { label: t('settings.title'), icon: 'cog-outline', onPress: () => navigation.navigate('Settings') },
  ];

  return (
    <Card style={styles.grid} onLayout={onLayout}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <Avatar icon={icon} size="medium" />
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  label: { textAlign: 'center', maxWidth: '100%' },
});
