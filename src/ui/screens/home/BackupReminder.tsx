import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findOverdueBackup } from '../../../core/backup';
import { toCalendarDate } from '../../../core/lib';
import { Button, ButtonRow, Notice } from '../../components';
import { useSaveBackupAction } from '../../components/backup/useSaveBackupAction';
import { useDatabaseQuery, useFormatters, useToday } from '../../hooks';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: state } = useDatabaseQuery(findOverdueBackup, useToday());
  const saveBackupAction = useSaveBackupAction();
  if (!state) return null;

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
