import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RestorePoint, deleteRestorePoint } from '../../../core/backup';
import { useFeedback, useFormatters, usePlatform } from '../../hooks';
import { Avatar, ListRow, joinDetails } from '../base';

interface RestorePointRowProps {
  point: RestorePoint;
  onRestore: () => Promise<void>;
  onDeleted: () => Promise<unknown>;
}

export function RestorePointRow({ point, onRestore, onDeleted }: RestorePointRowProps): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { formatDateTime, formatDecimal } = useFormatters();
  const { confirmAction, showActions } = useFeedback();
  const title = t(`backup.points.reasons.${point.reason}`);
  const date = point.createdAt !== null && formatDateTime(point.createdAt);
  const size = t('backup.points.megabytes', { size: formatDecimal(Math.ceil(point.byteCount / 100_000), 1) });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('backup.points.deleteQuestion'),
      message: t('backup.points.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRestorePoint(platform, point);
    await onDeleted();
  }

  function showPointActions(): void {
    showActions({
      title: joinDetails(title, date),
      actions: [
        { label: t('backup.restore.title'), icon: 'backup-restore', onPress: onRestore },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(date, size)}
      leading={<Avatar icon="history" tone="neutral" />}
      onPress={showPointActions}
    />
  );
}
