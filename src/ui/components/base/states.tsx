import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks';
import { translateError } from '../../i18n';
import { type IconName, SPACING, type Tone } from '../../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Column } from './layout';
import { LoadingIndicator } from './LoadingIndicator';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.state}>
      <Avatar icon={icon} tone={tone} size="large" />
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="neutral" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

export function LoadingState(): ReactNode {
  return <LoadingIndicator size="large" style={styles.state} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(t, error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  text: { textAlign: 'center' },
});
