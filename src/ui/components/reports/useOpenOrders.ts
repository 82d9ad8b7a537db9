import { useTranslation } from 'react-i18next';
import type { OrderLink } from '../../../core/statistics';
import { useAppNavigation, useFeedback, useFormatters } from '../../hooks';
import { joinDetails } from '../base';

/** Returns a function that opens the orders behind a row, and first asks for the period where it has several. */
export function useOpenOrders(): (links: readonly OrderLink[]) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActions } = useFeedback();
  const { formatDateRange } = useFormatters();

  function openLink({ filter, label }: OrderLink): void {
    navigation.navigate('OrderList', { filter, subtitle: joinDetails(label, filter.currency) });
  }

  return (links) => {
    if (links.length === 1 && links[0]) return openLink(links[0]);
    const actions = links.map((link) => ({
      label: joinDetails(link.label, link.filter.dateRange && formatDateRange(link.filter.dateRange)),
      onPress: () => openLink(link),
    }));
    showActions({ title: t('statistics.showOrders'), actions });
  };
}
