import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { decodeChunks } from '../../../test/spreadsheets';
import { AppError } from '../../core/lib';
import { listChunks } from '../../platform';
import { createI18n } from '../i18n';
import { PlatformContext } from './contexts';
import { FeedbackContext } from './useFeedback';
import { useSpreadsheetExport } from './useSpreadsheetExport';

/** The trader answers a question with its first choice. */
async function setUpExport(reportProgress = jest.fn()) {
  const textsByFileName = {};
  const platform = {
    clock: { getTime: () => new Date(2026, 2, 10).getTime() },
    sharing: {},
    fileCache: {
      async createFile(name, mimeType, content) {
        textsByFileName[name] = await decodeChunks(listChunks(content));
        return { name, mimeType };
      },
    },
  };
  const feedback = {
    askQuestion: jest.fn(async ({ choices }) => choices[0].value),
    runWithProgress: (_, task) => task(reportProgress),
    showActions: jest.fn(),
  };
  const { result } = await renderHook(useSpreadsheetExport, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={createI18n()}>
        <PlatformContext value={platform}>
          <FeedbackContext value={feedback}>{children}</FeedbackContext>
        </PlatformContext>
      </I18nextProvider>
    ),
  });

  function exportRows(rowCount) {
    const rows = Array.from({ length: rowCount }, (_, rowIndex) => [rowIndex + 1]);
    return result.current.exportTables('Report', () => [
      { name: 'Sales', columns: [{ header: 'Count', type: 'number' }], rows },
    ]);
  }

  return { exportRows, feedback, textsByFileName };
}

test('offers CSV with every row where a workbook would be too large', async () => {
  const { exportRows, feedback, textsByFileName } = await setUpExport();
  await exportRows(50_001);
  expect(feedback.askQuestion.mock.lastCall[0].message).toMatch(/50,001 rows.* at most 50,000/);
  expect(textsByFileName['Report 2026-03-10.csv'].match(/\d+/g).length).toBe(50_001);
  expect(feedback.showActions).toHaveBeenCalledTimes(1);
});

test('offers no file after a Cancel during the SheetJS call', async () => {
  const { exportRows, feedback } = await setUpExport(async (fraction) => {
    if (fraction === 1) throw new AppError('cancelled', {});
  });
  await expect(exportRows(1)).rejects.toMatchObject({ code: 'cancelled' });
  expect(feedback.showActions).not.toHaveBeenCalled();
});
