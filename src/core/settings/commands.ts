import { deleteUnusedAttachments, storeAttachment } from '../attachments';
import type { CommandContext } from '../database';
import { CURRENCIES, parseInput } from '../lib';
import { type RegionDefaults, type Settings, type SettingsInput, settingsSchema } from './model';
import { createNumberSeries, updateNumberSeries } from './number-series';
import { getSettings, getSettingsInput } from './queries';

const FALLBACK_CURRENCY = 'USD';
const LETTER_PAPER_REGIONS = new Set([
  'US',
  'CA',
  'MX',
  'BZ',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
]);

/** Creates the settings of a new database. Does nothing where they exist. */
export async function initializeSettings(
  context: CommandContext,
  { currencyCode, regionCode }: RegionDefaults,
): Promise<void> {
  const createdRow = await context.transaction
    .insertInto('settings')
    .values({
      id: 1,
      databaseId: context.generateId(),
      currency: CURRENCIES.get(currencyCode ?? '')?.code ?? FALLBACK_CURRENCY,
      paperSize: LETTER_PAPER_REGIONS.has(regionCode ?? '') ? 'letter' : 'a4',
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (createdRow) await createNumberSeries(context);
}

/** Applies `changes`; a setting that they omit keeps its value. */
export async function updateSettings(
  context: CommandContext,
  changes: Partial<SettingsInput>,
): Promise<void> {
  const { transaction } = context;
  const previous = await getSettings(transaction);
  const input = { ...(await getSettingsInput(transaction)), ...changes };
  const { logo, stamp, numberSeries, ...values } = parseInput(settingsSchema, input);
  const logoId = await storeAttachment(context, logo);
  const stampId = await storeAttachment(context, stamp);
  await writeSettings(context, { ...values, logoId, stampId });
  await updateNumberSeries(context, numberSeries);
  await deleteUnusedAttachments(context, [previous.logoId, previous.stampId]);
}

export function setLabelSheet(context: CommandContext, labelSheetId: string): Promise<void> {
  return writeSettings(context, { labelSheetId });
}

/** A `language` of null follows the device. */
export function setLanguage(context: CommandContext, language: string | null): Promise<void> {
  return writeSettings(context, { language });
}

/** Stores `values`, which the caller has validated or read from the database. */
export async function writeSettings(
  { transaction }: CommandContext,
  values: Partial<Settings>,
): Promise<void> {
  await transaction.updateTable('settings').set(values).execute();
}
