export const backup = {
  savingRestorePoint: 'Saving a restore point',
  noRestorePointTitle: 'Continue without a restore point?',
  noRestorePointMessage:
    'Your phone has too little free space for a restore point, so you will not be able to undo this.',
  continue: 'Continue',
} as const;

export const backupErrors = {
  storageLow:
    'Your phone needs {{megabyteCount, number}} MB more free space for this. Free some space, or delete restore points in Backup.',
  databaseDamaged:
    'The records on this phone are damaged, so no backup was made. Go back to a restore point or an earlier backup.',
  backupEmpty: 'This file is empty, so it is not a backup. Your records have not changed.',
  backupNotDatabase:
    'This file is not a backup. Choose a .db file made with “Save backup”. Your records have not changed.',
  backupTruncated: 'This backup is incomplete. Copy or download it again. Your records have not changed.',
  backupForeign: 'This file belongs to another app. Your records have not changed.',
  backupTooNew:
    'This backup was saved by a newer version of the app. Update the app to restore it. Your records have not changed.',
  backupSchemaChanged: 'This backup has been altered by another program. Your records have not changed.',
  backupDamaged: 'This backup is damaged. Try another copy. Your records have not changed.',
  backupRecordsMissing:
    'Some records are missing from this backup. Try another copy. Your records have not changed.',
  backupAttachmentDamaged:
    'The file “{{fileName}}” in this backup is damaged. Try another copy. Your records have not changed.',
  backupDirectoryFailed:
    'The backup could not be saved in your folder. Check that the folder still exists and has free space, or choose another.',
} as const;
