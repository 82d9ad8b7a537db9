import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreBackup } from '../../../core/backup';
import { Button, Text } from '../../components';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { useStore } from '../../hooks';

/** Says where the records are kept, and lets a trader with a new phone bring them over. */
export function SetUpBackupNote(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { restoreFromFile, warningDialog } = useRestoreFlow((backup) => restoreBackup(store, backup));
  return (
    <>
      <Button
        variant="text"
        icon="backup-restore"
        label={t('backup.restoreOnNewPhone')}
        onPress={restoreFromFile}
      />
      <Text variant="caption" color="neutral">
        {t('backup.onlyCopy')}
      </Text>
      {warningDialog}
    </>
  );
}
