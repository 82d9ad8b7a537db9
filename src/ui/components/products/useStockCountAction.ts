import { useTranslation } from 'react-i18next';
import { type Action, useAppNavigation } from '../../hooks';

/** Returns the menu item that starts a stock count, or resumes the one in progress. */
export function useStockCountAction(): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('stockCount.title'),
    icon: 'clipboard-check-outline',
    onPress: () => navigation.navigate('StockCount'),
  };
}
