import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BackupState,
  backUpToDirectory,
  disableAutomaticBackups,
  enableAutomaticBackups,
} from '../../../core/backup';
import type { BackupDirectories } from '../../../core/ports';
import { Avatar, Badge, ListRow, Row, RowGroup } from '../../components';
import { useFeedback, useStore } from '../../hooks';
import { useLayoutMode } from '../../theme';

interface AutomaticBackupRowProps {
  state: BackupState;
  directories: BackupDirectories;
}

export function AutomaticBackupRow({
  state: { directoryUri, directoryName },
  directories,
}: AutomaticBackupRowProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { runWithProgress, showActions, showMessage } = useFeedback();
  const isRegular = useLayoutMode() === 'regular';

  async function runBackup(task: () => Promise<void>): Promise<void> {
    await runWithProgress(t('backup.saving'), task);
    showMessage(t('backup.automatic.saved'));
  }

  async function chooseDirectory(): Promise<void> {
    const directory = await directories.pickDirectory();
    if (directory) await runBackup(() => enableAutomaticBackups(store, directories, directory));
  }

  function showDirectoryActions(uri: string): void {
    showActions({
      title: t('backup.automatic.title'),
      actions: [
        {
          label: t('backup.automatic.backUpNow'),
          icon: 'content-save-outline',
          onPress: () => runBackup(() => backUpToDirectory(store, directories, uri)),
        },
        { label: t('backup.automatic.changeDirectory'), icon: 'folder-outline', onPress: chooseDirectory },
        {
          label: t('backup.automatic.turnOff'),
          icon: 'folder-off-outline',
          isDestructive: true,
          onPress: () => disableAutomaticBackups(store),
        },
      ],
    });
  }

  const badge = directoryUri ? (
    <Badge tone="success" label={t('backup.automatic.on')} />
  ) : (
    <Badge tone="neutral" label={t('backup.automatic.off')} />
  );
  return (
    <RowGroup>
      <ListRow
        title={t('backup.automatic.title')}
        subtitle={
          directoryUri
            ? t('backup.automatic.onHint', { name: directoryName ?? '' })
            : t('backup.automatic.offHint')
        }
        leading={<Avatar icon="folder-sync-outline" />}
        trailing={isRegular && badge}
        onPress={directoryUri ? () => showDirectoryActions(directoryUri) : chooseDirectory}
      >
        {!isRegular && <Row>{badge}</Row>}
      </ListRow>
    </RowGroup>
  );
}
