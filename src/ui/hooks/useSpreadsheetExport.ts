import { useTranslation } from 'react-i18next';
import { type ProgressReporter, isAppError, toCalendarDate } from '../../core/lib';
import {
  CSV_MIME_TYPE,
  type Table,
  type TableSource,
  XLSX_MIME_TYPE,
  exportCsv,
  exportWorkbook,
  toTableSource,
} from '../../core/spreadsheets';
import type { FileContent } from '../../platform';
import { translateError } from '../i18n';
import { usePlatform } from './contexts';
import { useFeedback } from './useFeedback';
import { useFileDelivery } from './useFileDelivery';

type Loader<Value> = (reportProgress: ProgressReporter) => Value | Promise<Value>;

/** Each function shows progress, names the file after `title` and today's date, then offers Share or Email. */
interface SpreadsheetExport {
  /** Writes a workbook with one sheet per table, or offers CSV where they have too many rows. */
  exportTables: (title: string, loadTables: Loader<readonly Table[]>) => Promise<void>;
  /** Like `exportTables` for rows that are read in batches. */
  exportSources: (title: string, loadSources: Loader<readonly TableSource[]>) => Promise<void>;
  exportSourceAsCsv: (title: string, loadSource: Loader<TableSource>) => Promise<void>;
  offerWorkbook: (title: string, loadBytes: Loader<Uint8Array>) => Promise<void>;
}

const MIME_TYPES = { xlsx: XLSX_MIME_TYPE, csv: CSV_MIME_TYPE };

export function useSpreadsheetExport(): SpreadsheetExport {
  const { t } = useTranslation();
  const { clock, fileCache } = usePlatform();
  const { askQuestion, runWithProgress } = useFeedback();
  const { offerFile } = useFileDelivery();

  async function offerContent(
    title: string,
    extension: keyof typeof MIME_TYPES,
    loadContent: Loader<FileContent>,
  ): Promise<void> {
    const subject = `${title} ${toCalendarDate(clock.getTime())}`;
    const file = await runWithProgress(t('exporting.preparing'), async (reportProgress) => {
      const content = await loadContent(reportProgress);
      const createdFile = await fileCache.createFile(
        `${subject}.${extension}`,
        MIME_TYPES[extension],
        content,
      );
      // Applies a Cancel that was pressed during the blocking SheetJS call.
      await reportProgress(1);
      return createdFile;
    });
    offerFile(file, { subject });
  }

  function exportSourceAsCsv(title: string, loadSource: Loader<TableSource>): Promise<void> {
    return offerContent(title, 'csv', async (reportProgress) =>
      exportCsv(await loadSource(reportProgress), reportProgress),
    );
  }

  async function exportSources(title: string, loadSources: Loader<readonly TableSource[]>): Promise<void> {
    let sources: readonly TableSource[] = [];
    try {
      await offerContent(title, 'xlsx', async (reportProgress) => {
        sources = await loadSources(reportProgress);
        return exportWorkbook(sources, reportProgress);
      });
    } catch (error) {
      if (!isAppError(error, 'workbookTooLarge')) throw error;
      const source = await askQuestion({
        title: t('exporting.csvOfferTitle'),
        message: translateError(t, error),
        choices: sources.map((value) => ({
          label: t('exporting.csvOfferAction', { name: value.name }),
          value,
        })),
      });
      if (source) await exportSourceAsCsv(source === sources[0] ? title : source.name, () => source);
    }
  }

  return {
    exportTables: (title, loadTables) =>
      exportSources(title, async (reportProgress) => (await loadTables(reportProgress)).map(toTableSource)),
    exportSources,
    exportSourceAsCsv,
    offerWorkbook: (title, loadBytes) => offerContent(title, 'xlsx', loadBytes),
  };
}
