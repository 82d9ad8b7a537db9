import { useTranslation } from 'react-i18next';
import {
  MAX_IMPORT_ROW_COUNT,
  type SpreadsheetEntity,
  countEntityRecords,
  createEntitySource,
  exportEntity,
  listExportParts,
} from '../../core/spreadsheets';
import { useStore } from './contexts';
import { type Action, useFeedback } from './useFeedback';
import { useSpreadsheetExport } from './useSpreadsheetExport';

/** Returns a function that exports a re-importable workbook, or offers its parts where one import cannot take it. */
export function useEntityExport(): (entity: SpreadsheetEntity) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const { showActions } = useFeedback();
  const { exportSources, offerWorkbook } = useSpreadsheetExport();

  return async (entity) => {
    const name = t(`exporting.entity.${entity}`);
    const sheet = { entity, sheetName: name };

    function exportPart(title: string, partIndex: number): Promise<void> {
      return offerWorkbook(title, (reportProgress) =>
        exportEntity(store, { ...sheet, partIndex }, reportProgress),
      );
    }

    const parts = listExportParts(await store.runQuery(countEntityRecords, entity));
    if (parts.length <= 1) return exportPart(name, 0);

    const partActions = parts.map((part, partIndex): Action => {
      const parameters = { ...part, name, partNumber: partIndex + 1, partCount: parts.length };
      return {
        label: t('exporting.part', parameters),
        icon: 'file-excel-outline',
        onPress: () => exportPart(t('exporting.partTitle', parameters), partIndex),
      };
    });
    showActions({
      title: t('exporting.partsTitle', { maxRowCount: MAX_IMPORT_ROW_COUNT }),
      actions: [
        ...partActions,
        {
          label: t('exporting.allInOneFile'),
          icon: 'file-table-outline',
          onPress: () => exportSources(name, async () => [await createEntitySource(store, sheet)]),
        },
      ],
    });
  };
}
