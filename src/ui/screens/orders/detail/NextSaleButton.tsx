import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../routes';

/** Follows a quick sale. It replaces the screen, so that a day of sales does not grow the navigation stack. */
export function NextSaleButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'OrderDetail'>['route']>();
  if (!params.isQuickSale) return null;
  return (
    <Button
      grow={6}
      icon="plus"
      label={t('orders.newOrder.sale')}
      onPress={() => navigation.replace('OrderEdit', { kind: 'sale' })}
    />
  );
}
