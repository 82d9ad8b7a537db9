import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupState } from '../../../core/backup';
import { toCalendarDate } from '../../../core/lib';
import { Button, ButtonRow, Notice } from '../../components';
import { useSaveBackupAction } from '../../components/backup/useSaveBackupAction';
import { useFormatters } from '../../hooks';

export function BackupReminder({ state }: { state: BackupState }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const saveBackupAction = useSaveBackupAction();
  const text =
    state.lastBackupAt === null
      ? t('backup.reminderNever')
      : t('backup.reminderSince', { date: formatDate(toCalendarDate(state.lastBackupAt)) });
  return (
    <Notice tone="warning" icon="shield-alert-outline" text={text}>
      <ButtonRow>
        <Button variant="text" {...saveBackupAction} />
      </ButtonRow>
    </Notice>
  );
}
