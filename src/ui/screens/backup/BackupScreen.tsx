import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBackupState, restoreBackup } from '../../../core/backup';
import { Button, QueryView, Screen, ScrollContent } from '../../components';
import { RestoreOptions } from '../../components/backup/RestoreOptions';
import { useSaveBackupAction } from '../../components/backup/useSaveBackupAction';
import { useDatabaseQuery, usePlatform, useStore } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { AutomaticBackupRow } from './AutomaticBackupRow';
import { BackupStatusCard } from './BackupStatusCard';
import { EraseAllDataRow } from './EraseAllDataRow';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { backupDirectories } = usePlatform();
  const stateQuery = useDatabaseQuery(getBackupState);
  const saveBackupAction = useSaveBackupAction();

  return (
    <Screen title={t('backup.title')} footer={<Button {...saveBackupAction} />}>
      <QueryView query={stateQuery}>
        {(state) => (
          <ScrollContent>
            <BackupStatusCard state={state} />
            {backupDirectories && <AutomaticBackupRow state={state} directories={backupDirectories} />}
            <RestoreOptions
              installBackup={(backup) => restoreBackup(store, backup).then(() => navigation.popToTop())}
            />
            <EraseAllDataRow />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
