import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../components';
import { translateError } from '../i18n';

interface RecoveryViewProps {
  reason: 'crash' | 'openFailed';
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces the whole app after a failure that no screen can handle. */
export function RecoveryView({ reason, error, onRetry }: RecoveryViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(`common.${reason}Title`)}
        message={`${t('common.dataKept')}\n${translateError(t, error)}`}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
