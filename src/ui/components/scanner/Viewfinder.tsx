import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScannerViewProps } from '../../../platform';
import { usePlatform } from '../../hooks';
import { SPACING, createStyleHook } from '../../theme';
import { IconButton, Row, Text } from '../base';
import { AimingGuide } from './AimingGuide';
import { TICK_INTERVAL_MS } from './scan-latch';

interface ViewfinderProps extends Pick<ScannerViewProps, 'onDetect' | 'onError'> {
  caption: string | undefined;
  scanCount: number;
  /** Called every `TICK_INTERVAL_MS` while the camera delivers frames. */
  onTick: () => void;
  onStartTyping: () => void;
}

export function Viewfinder({
  caption,
  scanCount,
  onTick,
  onStartTyping,
  ...viewProps
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = usePlatform().camera;
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isReady, onTick]);

  return (
    <View role="group" aria-label={t('scanner.viewfinder')} style={styles.viewfinder}>
      <View style={styles.picture}>
        <ScannerView {...viewProps} isTorchOn={isTorchOn} onReady={() => setIsReady(true)} />
        <AimingGuide scanCount={scanCount} />
      </View>
      <Row style={styles.controls}>
        <IconButton icon="keyboard-outline" label={t('scanner.typeCode')} onPress={onStartTyping} />
        <Text aria-live="polite" variant="label" numberOfLines={2} style={styles.caption}>
          {caption ?? t('scanner.aimHint')}
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'warning' : 'text'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewfinder: { flex: 1 },
  picture: { flex: 1, overflow: 'hidden' },
  controls: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, backgroundColor: colors.surface },
  caption: { flex: 1, textAlign: 'center' },
}));
