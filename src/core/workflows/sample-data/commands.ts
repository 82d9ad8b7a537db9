import { deleteUnusedAttachments } from '../../attachments';
import type { Command, CommandContext, TableRow } from '../../database';
import { AppError, type NoParameters, type ProgressReporter, requireRow } from '../../lib';
import {
  type NumberSeries,
  type Settings,
  getSettings,
  listNumberSeries,
  revertCounters,
  writeSettings,
} from '../../settings';
import { emptyTables } from '../erase-all-data';
import { getSampleDataStatus } from './queries';

declare module '../../lib/errors' {
  interface ErrorParameters {
    sampleDataUnavailable: NoParameters;
  }
}

interface SampleDataOptions {
  reportProgress?: ProgressReporter;
  /** Whole months of history before the current one. */
  monthCount?: number;
}

/** Fills a database that holds no record with a sample shop and its orders up to today. */
export function loadSampleData(
  context: CommandContext,
  { reportProgress, monthCount = 36 }: SampleDataOptions = {},
): Promise<void> {
  return trackSampleRecords(context, async () => {
    const { simulateShop } = await import('./history');
    await simulateShop(context, monthCount, reportProgress);
  });
}

/** Runs `createRecords` on a database that holds no record, and stores what `removeSampleData` needs to undo it. */
export async function trackSampleRecords(
  context: CommandContext,
  createRecords: Command<[], void>,
): Promise<void> {
  const { transaction, generateId } = context;
  if ((await getSampleDataStatus(transaction)) !== 'available')
    throw new AppError('sampleDataUnavailable', {});
  const previousState = {
    firstRecordId: generateId(),
    previousSettingsJson: JSON.stringify(await getSettings(transaction)),
    previousSeriesJson: JSON.stringify(await listNumberSeries(transaction)),
  };
  await createRecords(context);
  const sampleSettingsJson = JSON.stringify(await getSettings(transaction));
  await transaction
    .insertInto('sampleData')
    .values({ ...previousState, sampleSettingsJson, lastRecordId: generateId() })
    .execute();
}

/** Deletes every record, and reverts the counters and each setting that the trader has not changed since loading. */
export async function removeSampleData(context: CommandContext): Promise<void> {
  const { transaction } = context;
  const state = requireRow(await transaction.selectFrom('sampleData').selectAll().executeTakeFirst());
  await emptyTables(context, ['settings', 'numberSeries', 'attachments', 'backupState']);
  const attachments = await transaction.selectFrom('attachments').select('id').execute();
  await deleteUnusedAttachments(
    context,
    attachments.map(({ id }) => id),
  );

  await revertCounters(context, JSON.parse(state.previousSeriesJson) as NumberSeries[]);
  await revertSettings(context, state);
}

async function revertSettings(context: CommandContext, state: TableRow<'sampleData'>): Promise<void> {
  const currentSettings: Record<string, unknown> = await getSettings(context.transaction);
  const sampleSettings = JSON.parse(state.sampleSettingsJson) as Record<string, unknown>;
  const previousSettings = JSON.parse(state.previousSettingsJson) as Settings;
  const revertedEntries = Object.entries(previousSettings).filter(
    ([column]) => currentSettings[column] === sampleSettings[column],
  );
  await writeSettings(context, Object.fromEntries(revertedEntries));
}
