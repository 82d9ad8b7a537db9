import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps, View } from 'react-native';
import { useColors } from '../../theme';

/** Most queries finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function LoadingIndicator({ size, style }: Pick<ActivityIndicatorProps, 'size' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSpinning, setIsSpinning] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinning(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {isSpinning && <ActivityIndicator aria-hidden size={size} color={colors.primary} />}
    </View>
  );
}
