import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRestorePoints } from '../../../core/backup';
import { usePlatform } from '../../hooks';
import { Avatar, ErrorState, ListRow, RowGroup, SectionTitle, Text } from '../base';
import { RestorePointRow } from './RestorePointRow';
import { type BackupInstaller, useRestoreFlow } from './useRestoreFlow';

export const RESTORE_POINTS_QUERY_KEY = ['restorePoints'];

/** Offers a backup file and the restore points, with or without an open store. */
export function RestoreOptions({ installBackup }: { installBackup: BackupInstaller }): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { restoreFromFile, restoreFromSource, warningDialog } = useRestoreFlow(installBackup);
  const {
    data: points,
    error,
    refetch,
  } = useQuery({ queryKey: RESTORE_POINTS_QUERY_KEY, queryFn: () => listRestorePoints(platform) });

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.hint')}
          leading={<Avatar icon="backup-restore" />}
          onPress={restoreFromFile}
        />
      </RowGroup>
      <SectionTitle>{t('backup.points.title')}</SectionTitle>
      {error && <ErrorState error={error} onRetry={refetch} />}
      <RowGroup>
        {points?.length === 0 && (
          <ListRow
            title={t('backup.points.empty')}
            titleColor="neutral"
            leading={<Avatar icon="history" tone="neutral" />}
          />
        )}
        {points?.map((point) => (
          <RestorePointRow
            key={point.fileName}
            point={point}
            onRestore={() => restoreFromSource(point)}
            onDeleted={refetch}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="neutral">
        {t('backup.points.explanation')}
      </Text>
      {warningDialog}
    </>
  );
}
