import { POINTS_PER_REM, type PrintableDocument } from '../core/documents';
import { AppError } from '../core/lib';

export interface Printer {
  /** Resolves to the bytes of a PDF file, or rejects with `printFailed` or `printTimedOut`. */
  printToPdf: (document: PrintableDocument) => Promise<Uint8Array<ArrayBuffer>>;
}

const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_MS_PER_MEGABYTE = 5_000;

/** Runs `printToPdf` one call at a time with a timeout: overlapping calls, or a killed print view, never settle. */
export function createPrinter(printToPdf: Printer['printToPdf']): Printer {
  let previousJob: Promise<unknown> = Promise.resolve();

  const printWithTimeout: Printer['printToPdf'] = (document) =>
    new Promise((resolve, reject) => {
      const timeoutMs = BASE_TIMEOUT_MS + (document.html.length / 1e6) * TIMEOUT_MS_PER_MEGABYTE;
      const timer = setTimeout(() => reject(new AppError('printTimedOut', {})), timeoutMs);
      printToPdf(document)
        .then(requireContent)
        .finally(() => clearTimeout(timer))
        .then(resolve, (error) => reject(new AppError('printFailed', { detail: String(error) })));
    });

  return {
    printToPdf(document) {
      const job = previousJob.then(() => printWithTimeout(document));
      previousJob = job.then(
        () => undefined,
        () => undefined,
      );
      return job;
    },
  };
}

/** Chromium, which also prints on Android, takes the paper and its margins from `@page`. */
export function toChromiumHtml({ html, pageFormat: { width, height, margin } }: PrintableDocument): string {
  return appendStyle(
    html,
    `@page { size: ${width}pt ${height}pt; margin: ${margin}pt } html { font-size: ${POINTS_PER_REM}pt }`,
  );
}

/** WebKit prints 1.25 CSS pixels to the point instead of 1.33, and only its newer versions read `@page`. */
export function toWebKitHtml({ html }: PrintableDocument): string {
  return appendStyle(html, `html { font-size: ${POINTS_PER_REM * 1.25}px }`);
}

function requireContent(bytes: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer> {
  if (bytes.length === 0) throw new Error('printed file must have content, received 0 bytes');
  return bytes;
}

function appendStyle(html: string, css: string): string {
  return html.replace('</head>', `<style>${css}</style></head>`);
}
