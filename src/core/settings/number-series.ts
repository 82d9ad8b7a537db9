import { sql } from 'kysely';
import { z } from 'zod';
import type { CommandContext, Database, TableRow } from '../database';
import {
  AppError,
  type NoParameters,
  addErrorIssue,
  createCaseKey,
  createOptionalField,
  createRequiredField,
  parseNonNegativeDecimal,
  parseText,
} from '../lib';

declare module '../lib/errors' {
  interface ErrorParameters {
    numberAlreadyIssued: { minNumber: number };
    prefixTaken: NoParameters;
  }
}

export type NumberSeries = TableRow<'numberSeries'>;
export type SeriesName = NumberSeries['name'];

const MIN_DIGIT_COUNT = 5;
const DEFAULT_SERIES: Pick<NumberSeries, 'name' | 'prefix'>[] = [
  { name: 'sale', prefix: 'SO-' },
  { name: 'purchase', prefix: 'PO-' },
  { name: 'saleCredit', prefix: 'CN-' },
  { name: 'purchaseCredit', prefix: 'PC-' },
];

const numberSeriesSchema = z.object({
  name: z.custom<SeriesName>(),
  prefix: createOptionalField(parseText).transform((prefix) => prefix ?? ''),
  nextNumber: createRequiredField((text) => parseNonNegativeDecimal(text, 0)),
});

export const numberSeriesListSchema = z.array(numberSeriesSchema).superRefine((seriesList, context) => {
  const prefixKeys = seriesList.map((series) => createCaseKey(series.prefix));
  const duplicateIndex = prefixKeys.findIndex((key, index) => prefixKeys.indexOf(key) < index);
  if (duplicateIndex >= 0)
    addErrorIssue(context, new AppError('prefixTaken', {}, `${duplicateIndex}.prefix`));
});

export function toNumberSeriesInput({
  name,
  prefix,
  nextNumber,
}: NumberSeries): z.input<typeof numberSeriesSchema> {
  return { name, prefix, nextNumber: String(nextNumber) };
}

export function formatDocumentNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(MIN_DIGIT_COUNT, '0');
}

export function listNumberSeries(database: Database): Promise<NumberSeries[]> {
  return database
    .selectFrom('numberSeries')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
}

export async function createNumberSeries({ transaction }: CommandContext): Promise<void> {
  await transaction.insertInto('numberSeries').values(DEFAULT_SERIES).execute();
}

export async function updateNumberSeries(
  { transaction }: CommandContext,
  seriesList: z.output<typeof numberSeriesListSchema>,
): Promise<void> {
  const storedSeriesList = await listNumberSeries(transaction);
  for (const [index, { name, prefix, nextNumber }] of seriesList.entries()) {
    const minNumber = (storedSeriesList.find((series) => series.name === name)?.lastIssuedNumber ?? 0) + 1;
    if (nextNumber < minNumber)
      throw new AppError('numberAlreadyIssued', { minNumber }, `numberSeries.${index}.nextNumber`);
    await transaction
      .updateTable('numberSeries')
      .set({ prefix, nextNumber })
      .where('name', '=', name)
      .execute();
  }
}

/**
 * Sets the counters back to those of `seriesList`, after the documents numbered since then were deleted.
 * A `nextNumber` that was raised after the last of those documents stays.
 */
export async function revertCounters(
  { transaction }: CommandContext,
  seriesList: readonly NumberSeries[],
): Promise<void> {
  for (const { name, nextNumber, lastIssuedNumber } of seriesList)
    await transaction
      .updateTable('numberSeries')
      .set({
        nextNumber: sql`iif(nextNumber > lastIssuedNumber + 1, nextNumber, ${nextNumber})`,
        lastIssuedNumber,
      })
      .where('name', '=', name)
      .execute();
}

/** Raises the counters to those of `seriesList`, so that no number is issued twice. */
export async function mergeCounters(
  { transaction }: Pick<CommandContext, 'transaction'>,
  seriesList: readonly NumberSeries[],
): Promise<void> {
  await transaction
    .insertInto('numberSeries')
    .values(seriesList)
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({
        nextNumber: sql`max(nextNumber, excluded.nextNumber)`,
        lastIssuedNumber: sql`max(lastIssuedNumber, excluded.lastIssuedNumber)`,
      }),
    )
    .execute();
}

/**
 * Advances the counter of the series `name` and returns the formatted number. Skips a number that
 * a document already has, which happens when two series exchange prefixes.
 */
export async function issueDocumentNumber(context: CommandContext, name: SeriesName): Promise<string> {
  let number: string;
  do number = await advanceCounter(context, name);
  while (await isNumberIssued(context.transaction, number));
  return number;
}

async function isNumberIssued(database: Database, number: string): Promise<boolean> {
  const row = await database
    .selectFrom('orders')
    .select('number')
    .where('number', '=', number)
    .unionAll(database.selectFrom('creditNotes').select('number').where('number', '=', number))
    .executeTakeFirst();
  return row !== undefined;
}

async function advanceCounter({ transaction }: CommandContext, name: SeriesName): Promise<string> {
  const { prefix, lastIssuedNumber } = await transaction
    .updateTable('numberSeries')
    .set({ lastIssuedNumber: sql`nextNumber`, nextNumber: sql`nextNumber + 1` })
    .where('name', '=', name)
    .returning(['prefix', 'lastIssuedNumber'])
    .executeTakeFirstOrThrow();
  return formatDocumentNumber(prefix, lastIssuedNumber);
}
