import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ProgressReporter, isAppError } from '../../../../core/lib';
import {
  type ImportOptions,
  type ImportPreview,
  type RefusedImport,
  type Spreadsheet,
  type TextEncoding,
  assertImportFileSize,
  commitImport,
  previewImport,
  readSpreadsheet,
} from '../../../../core/spreadsheets';
import { useAppNavigation, useFeedback, usePlatform, useRestorePoint, useStore } from '../../../hooks';
import type { Routes } from '../../../routes';

export interface ImportSession {
  /** Null until the file has been read. */
  preview: ImportPreview | RefusedImport | null;
  /** Why the file could not be read. */
  readError: unknown;
  encoding: TextEncoding | undefined;
  changeOptions: (options: ImportOptions) => Promise<void>;
  changeEncoding: (encoding: TextEncoding | undefined) => Promise<void>;
  confirmImport: (preview: ImportPreview) => Promise<void>;
}

/** A smaller file is previewed before a progress dialog could be read. */
const MIN_PROGRESS_BYTE_COUNT = 30_000;

/** Reads the file once, and previews it again after each of the trader's choices. */
export function useImportSession({ entity, file }: Routes['ImportPreview']): ImportSession {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { fileCache } = usePlatform();
  const { runWithProgress, showMessage } = useFeedback();
  const saveRestorePoint = useRestorePoint();
  const [preview, setPreview] = useState<ImportSession['preview']>(null);
  const [readError, setReadError] = useState<unknown>(null);
  const [encoding, setEncoding] = useState<TextEncoding>();

  async function readFile(textEncoding?: TextEncoding): Promise<Spreadsheet> {
    assertImportFileSize(file.byteCount);
    return readSpreadsheet(await fileCache.readBytes(file), entity, textEncoding);
  }

  function loadPreview(
    loadSpreadsheet: () => Spreadsheet | Promise<Spreadsheet>,
    options: ImportOptions,
  ): Promise<ImportPreview | RefusedImport> {
    async function runPreview(reportProgress?: ProgressReporter): Promise<ImportPreview | RefusedImport> {
      return store.runQuery(
        previewImport,
        { entity, spreadsheet: await loadSpreadsheet(), options },
        reportProgress,
      );
    }
    return file.byteCount < MIN_PROGRESS_BYTE_COUNT
      ? runPreview()
      : runWithProgress(t('importing.reading'), runPreview);
  }

  const startSession = useEffectEvent(() => {
    loadPreview(readFile, {}).then(setPreview, (error: unknown) =>
      isAppError(error, 'cancelled') ? navigation.goBack() : setReadError(error),
    );
  });
  useEffect(() => startSession(), []);

  async function changeOptions(options: ImportOptions): Promise<void> {
    if (preview) setPreview(await loadPreview(() => preview.spreadsheet, options));
  }

  return {
    preview,
    readError,
    encoding,
    changeOptions,
    async changeEncoding(nextEncoding) {
      setPreview(await loadPreview(() => readFile(nextEncoding), preview?.options ?? {}));
      setEncoding(nextEncoding);
    },
    async confirmImport(confirmedPreview) {
      await saveRestorePoint('import');
      try {
        await runWithProgress(t('importing.saving'), (reportProgress) =>
          store.runCommand(commitImport, confirmedPreview, reportProgress),
        );
      } catch (error) {
        if (isAppError(error, 'previewOutdated')) await changeOptions(confirmedPreview.options);
        throw error;
      }
      showMessage(t('importing.imported', { count: confirmedPreview.plan.rows.length }));
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
