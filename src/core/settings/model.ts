import { z } from 'zod';
import { attachmentField } from '../attachments';
import type { TableRow } from '../database';
import {
  AppError,
  CURRENCIES,
  PERCENT_SCALE,
  createOptionalField,
  createRequiredField,
  parseEmail,
  parseLongText,
  parsePercent,
  parsePhone,
  parseText,
  toDecimalText,
} from '../lib';
import { type NumberSeries, numberSeriesListSchema, toNumberSeriesInput } from './number-series';

export type Settings = TableRow<'settings'>;
export type PaperSize = Settings['paperSize'];

/** What the device's region suggests at first launch. */
export interface RegionDefaults {
  currencyCode: string | null;
  regionCode: string | null;
}

export const settingsSchema = z.object({
  companyName: createRequiredField(parseText),
  address: createOptionalField(parseLongText),
  taxId: createOptionalField(parseText),
  email: createOptionalField(parseEmail),
  phone: createOptionalField(parsePhone),
  logo: attachmentField,
  stamp: attachmentField,
  currency: createRequiredField(parseCurrencyCode),
  defaultTaxPct: createOptionalField(parsePercent).transform((taxPct) => taxPct ?? 0),
  hasTaxInclusivePrices: z.boolean(),
  paperSize: z.enum(['a4', 'letter']),
  hasStockAlerts: z.boolean(),
  hasPaymentTracking: z.boolean(),
  numberSeries: numberSeriesListSchema,
});

export type SettingsInput = z.input<typeof settingsSchema>;

export function toSettingsInput(settings: Settings, numberSeries: NumberSeries[]): SettingsInput {
  return {
    companyName: settings.companyName,
    address: settings.address ?? '',
    taxId: settings.taxId ?? '',
    email: settings.email ?? '',
    phone: settings.phone ?? '',
    logo: settings.logoId,
    stamp: settings.stampId,
    currency: settings.currency,
    defaultTaxPct: toDecimalText(settings.defaultTaxPct, PERCENT_SCALE),
    hasTaxInclusivePrices: settings.hasTaxInclusivePrices,
    paperSize: settings.paperSize,
    hasStockAlerts: settings.hasStockAlerts,
    hasPaymentTracking: settings.hasPaymentTracking,
    numberSeries: numberSeries.map(toNumberSeriesInput),
  };
}

export function isCompanySetUp(settings: Settings): boolean {
  return settings.companyName !== '';
}

function parseCurrencyCode(text: string): string {
  const currency = CURRENCIES.get(text.toUpperCase());
  if (!currency) throw new AppError('currencyUnknown', { text });
  return currency.code;
}
