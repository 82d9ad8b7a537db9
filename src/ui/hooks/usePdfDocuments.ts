import { useTranslation } from 'react-i18next';
import type { DocumentOptions, PrintableDocument } from '../../core/documents';
import type { ProgressReporter } from '../../core/lib';
import { markOrderSent } from '../../core/orders';
import { createDocumentLabels } from '../i18n/document-labels';
import type { PdfDocument } from '../routes';
import { useFormatters, usePlatform, useSettings, useStore } from './contexts';
import { useAppNavigation } from './navigation';
import { useFeedback } from './useFeedback';
import { useFileDelivery } from './useFileDelivery';

export interface PdfRequest extends Omit<PdfDocument, 'file'> {
  /** The file's name without its extension. Defaults to `title`. */
  baseName?: string;
  renderHtml: (options: DocumentOptions) => PrintableDocument | Promise<PrintableDocument>;
}

interface PdfDocuments {
  /** Renders and prints behind a progress dialog that can be cancelled. */
  createPdf: (request: PdfRequest) => Promise<PdfDocument>;
  /** Creates the PDF and opens its preview, from which the trader shares or emails it. */
  previewPdf: (request: PdfRequest) => Promise<void>;
  emailPdf: (document: PdfDocument) => Promise<void>;
}

const PROGRESS_INTERVAL_MS = 200;
const PROGRESS_STEP = 0.06;

export function usePdfDocuments(): PdfDocuments {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { printer, fileCache } = usePlatform();
  const { runWithProgress } = useFeedback();
  const { emailFile } = useFileDelivery();
  const options = useDocumentOptions();

  function createPdf({ baseName, renderHtml, ...document }: PdfRequest): Promise<PdfDocument> {
    return runWithProgress(t('documents.creatingPdf'), async (reportProgress) => {
      const bytes = await waitForPrintJob(printer.printToPdf(await renderHtml(options)), reportProgress);
      return {
        ...document,
        file: await fileCache.createFile(`${baseName ?? document.title}.pdf`, 'application/pdf', bytes),
      };
    });
  }

  async function emailPdf({ title, file, partyMail, orderId }: PdfDocument): Promise<void> {
    const outcome = await emailFile(file, partyMail ?? { subject: title });
    if (orderId && outcome === 'mail') await store.runCommand(markOrderSent, orderId);
  }

  return {
    createPdf,
    emailPdf,
    previewPdf: async (request) => navigation.navigate('PdfPreview', await createPdf(request)),
  };
}

function useDocumentOptions(): DocumentOptions {
  const { t, i18n } = useTranslation();
  return {
    paperSize: useSettings().paperSize,
    formatters: useFormatters(),
    language: i18n.language,
    direction: i18n.dir(),
    labels: createDocumentLabels(t),
  };
}

/** The printer reports no progress, so the bar only approaches its end. Each report lets Cancel take effect. */
async function waitForPrintJob(
  job: Promise<Uint8Array>,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  for (let fraction = PROGRESS_STEP; ; fraction += (1 - fraction) * PROGRESS_STEP) {
    const bytes = await Promise.race([
      job,
      new Promise<void>((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS)),
    ]);
    await reportProgress(fraction);
    if (bytes) return bytes;
  }
}
