import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type BackupState, hasUnsavedChanges } from '../../../core/backup';
import { Avatar, Card, Column, Row, Text } from '../../components';
import { useFormatters } from '../../hooks';

export function BackupStatusCard({ state }: { state: BackupState }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lastBackupAt } = state;
  const status = lastBackupAt === null ? 'missing' : hasUnsavedChanges(state) ? 'outdated' : 'current';

  return (
    <Card gap="md">
      <Row gap="md">
        {status === 'current' ? (
          <Avatar icon="shield-check-outline" tone="success" />
        ) : (
          <Avatar icon="shield-alert-outline" tone="warning" />
        )}
        <Column gap="xxs" style={styles.texts}>
          <Text variant="title">{t(`backup.status.${status}`)}</Text>
          {lastBackupAt !== null && (
            <Text variant="caption" color="neutral">
              {t('backup.lastBackup', { date: formatDateTime(lastBackupAt) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="neutral">{t('backup.explanation')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
