import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps, View } from 'react-native';
import { useHasElapsed } from '../../hooks';
import { useColors } from '../../theme';

/** Most queries finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function LoadingIndicator({ size, style }: Pick<ActivityIndicatorProps, 'size' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isSpinning = useHasElapsed(SPINNER_DELAY_MS);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {isSpinning && <ActivityIndicator aria-hidden size={size} color={colors.primary} />}
    </View>
  );
}
