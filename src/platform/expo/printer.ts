import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PrintableDocument } from '../../core/documents';
import { type Printer, createPrinter, toChromiumHtml, toWebKitHtml } from '../printer';

export function createExpoPrinter(): Printer {
  return createPrinter(async (document) => {
    const outputFile = new File((await printToFileAsync(createPrintOptions(document))).uri);
    try {
      return await outputFile.bytes();
    } finally {
      outputFile.delete();
    }
  });
}

function createPrintOptions(document: PrintableDocument): FilePrintOptions {
  const { width, height, margin } = document.pageFormat;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html: toWebKitHtml(document), width, height, margins };
  }
  // Without `textZoom`, Android scales the text by the system font size.
  return { html: toChromiumHtml(document), width, height, textZoom: 100 };
}
