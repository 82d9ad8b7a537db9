import type { Formatters, NoParameters, TextDirection } from '../lib';
import type { PaperSize } from '../settings';

declare module '../lib/errors' {
  interface ErrorParameters {
    printFailed: { detail: string };
    printTimedOut: NoParameters;
  }
}

/** In points, like every length in this module. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

/** HTML in which 1 rem stands for `POINTS_PER_REM` points. The printer sets the scale, paper and margins. */
export interface PrintableDocument {
  html: string;
  pageFormat: PageFormat;
}

/** What every document needs besides its content. */
export interface DocumentOptions {
  paperSize: PaperSize;
  language: string;
  direction: TextDirection;
  formatters: Formatters;
  labels: {
    sender: string;
    notes: string;
    formatTaxId: (taxId: string) => string;
    formatSignedAt: (dateTime: string) => string;
    formatPageNumber: (pageNumber: number, pageCount: number) => string;
  };
}

export const POINTS_PER_REM = 10;

export const PAGE_FORMATS: Record<PaperSize, PageFormat> = {
  a4: { width: 595, height: 842, margin: 40 },
  letter: { width: 612, height: 792, margin: 40 },
};

export function getContentWidth({ paperSize }: DocumentOptions): number {
  const { width, margin } = PAGE_FORMATS[paperSize];
  return width - 2 * margin;
}

export function toCssLength(points: number): string {
  return `${Math.floor(points * 10) / (10 * POINTS_PER_REM)}rem`;
}
