import { useTranslation } from 'react-i18next';
import type { OrderFilter } from '../../../core/orders';
import { type TableSource, createOrderLineSource, createOrderSource } from '../../../core/spreadsheets';
import type { IconAction } from '../../components';
import { type Action, useFeedback, useSpreadsheetExport, useStore } from '../../hooks';
import { getOrderExportLabels } from '../../i18n/export-labels';

export function useOrderExportAction(filter: OrderFilter): IconAction {
  const { t } = useTranslation();
  const store = useStore();
  const { showActions } = useFeedback();
  const { exportSources, exportSourceAsCsv } = useSpreadsheetExport();
  const kind = filter.kind ?? 'all';

  function loadOrders(): Promise<TableSource> {
    return createOrderSource(store, filter, getOrderExportLabels(t));
  }

  function loadLines(): Promise<TableSource> {
    return createOrderLineSource(store, filter, getOrderExportLabels(t));
  }

  const actions: Action[] = [
    {
      label: t('exporting.orderFormat.workbook'),
      icon: 'file-excel-outline',
      onPress: () => exportSources(t(`orders.title.${kind}`), () => Promise.all([loadOrders(), loadLines()])),
    },
    {
      label: t('exporting.orderFormat.orders'),
      icon: 'file-delimited-outline',
      onPress: () => exportSourceAsCsv(t(`orders.title.${kind}`), loadOrders),
    },
    {
      label: t('exporting.orderFormat.orderLines'),
      icon: 'file-delimited-outline',
      onPress: () => exportSourceAsCsv(t(`exporting.orderLinesTitle.${kind}`), loadLines),
    },
  ];
  return {
    label: t('exporting.export'),
    icon: 'export-variant',
    onPress: () => showActions({ title: t('exporting.orderFormatTitle'), actions }),
  };
}
