import { type Printer, createPrinter, toChromiumHtml } from '../../src/platform/printer';
import { PRINT_PATH } from '../server/print-path';

/** Prints through the local server, because a page cannot turn HTML into a PDF file by itself. */
export function createBrowserPrinter(): Printer {
  return createPrinter(async (document) => {
    const response = await fetch(PRINT_PATH, { method: 'POST', body: toChromiumHtml(document) });
    if (!response.ok)
      throw new Error(`POST ${PRINT_PATH} returned ${response.status}: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  });
}
