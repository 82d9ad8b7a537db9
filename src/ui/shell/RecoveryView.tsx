import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../components';
import { usePlatform } from '../hooks';
import { translateError } from '../i18n';
import { SIZES, SPACING } from '../theme';

interface RecoveryViewProps {
  reason: 'crash' | 'openFailed';
  error: unknown;
  onRetry: () => unknown;
  /** Further ways to recover. */
  children?: ReactNode;
}

/** Replaces the whole app after a failure that no screen can handle. */
export function RecoveryView({ reason, error, onRetry, children }: RecoveryViewProps): ReactNode {
  const { t } = useTranslation();
  const { hideSplashScreen } = usePlatform();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t(`common.${reason}Title`)}
          message={`${t('common.dataKept')}\n${translateError(t, error)}`}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
