import { type CommandContext, type Database, type Store, type TableRow, hasRows } from '../database';
import { type CalendarDate, type Instant, addToDate, toCalendarDate } from '../lib';
import { COUNTED_TABLES } from './comparison';

export type BackupState = Omit<TableRow<'backupState'>, 'id'>;

export interface BackupVersion {
  createdAt: Instant;
  /** The backup holds every change up to this revision. */
  revision: number;
}

const REMINDER_DAY_COUNT = 7;
const INITIAL_STATE: BackupState = {
  revision: 0,
  firstChangeAt: null,
  lastChangeAt: null,
  lastBackupAt: null,
  lastBackupRevision: 0,
  directoryUri: null,
  directoryName: null,
};

export async function getBackupState(database: Database): Promise<BackupState> {
  return (await database.selectFrom('backupState').selectAll().executeTakeFirst()) ?? INITIAL_STATE;
}

export async function updateBackupState(
  { transaction }: Pick<CommandContext, 'transaction'>,
  changes: Partial<BackupState>,
): Promise<void> {
  await transaction
    .insertInto('backupState')
    .values({ ...changes, id: 1 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

/** Notes that a backup is stored outside the app. */
export function confirmBackup(store: Store, { createdAt, revision }: BackupVersion): Promise<void> {
  return store.runUntrackedCommand(updateBackupState, {
    lastBackupAt: createdAt,
    lastBackupRevision: revision,
  });
}

export function hasUnsavedChanges({ revision, lastBackupRevision }: BackupState): boolean {
  return revision !== lastBackupRevision;
}

/** Returns the state where there are records, changes and no backup for seven days, and otherwise null. */
export async function findOverdueBackup(
  database: Database,
  today: CalendarDate,
): Promise<BackupState | null> {
  const state = await getBackupState(database);
  const startDate = toCalendarDate(state.lastBackupAt ?? state.firstChangeAt ?? 0);
  // A date after today comes from a wrong clock, and must not postpone the reminder.
  const isRecent = startDate <= today && today < addToDate(startDate, REMINDER_DAY_COUNT, 'day');
  return hasUnsavedChanges(state) && !isRecent && (await hasRecords(database)) ? state : null;
}

async function hasRecords(database: Database): Promise<boolean> {
  for (const table of COUNTED_TABLES) if (await hasRows(database.selectFrom(table))) return true;
  return false;
}
