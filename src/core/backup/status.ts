import type { CommandContext, Database, Store, TableRow } from '../database';
import { type CalendarDate, type Instant, addToDate, toCalendarDate } from '../lib';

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

/** True where there are changes and no backup for seven days, or a backup dated after `today`. */
export function isBackupOverdue(state: BackupState, today: CalendarDate): boolean {
  const startDate = toCalendarDate(state.lastBackupAt ?? state.firstChangeAt ?? 0);
  return (
    hasUnsavedChanges(state) &&
    (today >= addToDate(startDate, REMINDER_DAY_COUNT, 'day') || today < startDate)
  );
}
