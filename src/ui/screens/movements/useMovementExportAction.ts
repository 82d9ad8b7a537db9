import { useTranslation } from 'react-i18next';
import { createMovementSource } from '../../../core/spreadsheets';
import type { MovementFilter } from '../../../core/stock';
import type { IconAction } from '../../components';
import { type Action, useEntityExport, useFeedback, useSpreadsheetExport, useStore } from '../../hooks';
import { getMovementExportLabels } from '../../i18n/export-labels';

export function useMovementExportAction(filter: MovementFilter): IconAction {
  const { t } = useTranslation();
  const store = useStore();
  const { showActions } = useFeedback();
  const { exportSources } = useSpreadsheetExport();
  const exportEntity = useEntityExport();
  const title = t('exporting.export');

  const actions: Action[] = [
    {
      label: t('exporting.exportToExcel'),
      icon: 'file-excel-outline',
      onPress: () =>
        exportSources(t('movements.title'), async () => [
          await createMovementSource(store, filter, getMovementExportLabels(t)),
        ]),
    },
    { label: t('exporting.exportStockState'), icon: 'warehouse', onPress: () => exportEntity('stock') },
  ];
  return { label: title, icon: 'export-variant', onPress: () => showActions({ title, actions }) };
}
