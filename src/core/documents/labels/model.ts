import { z } from 'zod';
import {
  AppError,
  type NoParameters,
  addErrorIssue,
  createRequiredField,
  normalizeDigits,
  parseDecimal,
} from '../../lib';
import type { Product } from '../../products';
import { type LabelSheet, countSheetLabels, getLabelSheet } from './sheets';
import { type BarcodeProblem, type BarcodeSymbol, fitBarcode } from './symbols';

declare module '../../lib/errors' {
  interface ErrorParameters {
    positiveIntegerRequired: NoParameters;
    startPositionTooLarge: { labelCount: number };
    tooManyLabels: { maxLabelCount: number };
    noPrintableLabels: NoParameters;
  }
}

export const MAX_LABEL_COUNT = 2_000;

export type LabelProduct = Pick<Product, 'id' | 'name' | 'barcode' | 'salePrice' | 'unit'>;

export interface PrintableProduct extends LabelProduct {
  symbol: BarcodeSymbol;
}

export interface SkippedProduct extends LabelProduct {
  problem: BarcodeProblem;
}

export interface LabelPlan {
  printableProducts: PrintableProduct[];
  skippedProducts: SkippedProduct[];
}

export const labelOptionsSchema = z
  .object({
    sheetId: z.string(),
    /** For each product. */
    copyCount: createRequiredField(parsePositiveInteger),
    /** The first unused label of the first sheet, counted from 1. */
    startPosition: createRequiredField(parsePositiveInteger),
    hasPrices: z.boolean(),
  })
  .superRefine(({ sheetId, startPosition }, context) => {
    const labelCount = countSheetLabels(getLabelSheet(sheetId));
    if (startPosition > labelCount)
      addErrorIssue(context, new AppError('startPositionTooLarge', { labelCount }, 'startPosition'));
  });

export type LabelOptionsInput = z.input<typeof labelOptionsSchema>;
export type LabelOptions = z.output<typeof labelOptionsSchema>;

export function planLabels(products: readonly LabelProduct[], sheet: LabelSheet): LabelPlan {
  const plan: LabelPlan = { printableProducts: [], skippedProducts: [] };
  for (const product of products) {
    const result = fitBarcode(product.barcode, sheet);
    if (typeof result === 'string') plan.skippedProducts.push({ ...product, problem: result });
    else plan.printableProducts.push({ ...product, symbol: result });
  }
  return plan;
}

export function countLabelPages(labelCount: number, { sheetId, startPosition }: LabelOptions): number {
  return Math.ceil((startPosition - 1 + labelCount) / countSheetLabels(getLabelSheet(sheetId)));
}

function parsePositiveInteger(text: string): number {
  const digits = normalizeDigits(text);
  if (!/^0*[1-9]\d*$/.test(digits)) throw new AppError('positiveIntegerRequired', {});
  return parseDecimal(digits, 0);
}
