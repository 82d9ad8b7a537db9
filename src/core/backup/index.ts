export * from './automatic';
export { COUNTED_TABLES } from './comparison';
export * from './create';
export * from './restore';
export {
  type RestorePoint,
  type RestorePointReason,
  createDailyRestorePoint,
  createRestorePoint,
  deleteRestorePoint,
  listRestorePoints,
  writeRestorePoint,
} from './restore-points';
export { deleteStagingFiles } from './staging';
export {
  type BackupState,
  confirmBackup,
  findOverdueBackup,
  getBackupState,
  hasUnsavedChanges,
} from './status';
export * from './validate';
