import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Screen, type ScreenLayoutProps } from '../../../components';

interface ProductEntryLayoutProps extends Pick<ScreenLayoutProps, 'title' | 'footer' | 'children'> {
  onClose: () => void;
}

/** The editor while it picks or scans products. Done and Back return to the order rather than leave it. */
export function ProductEntryLayout({ onClose, ...screenProps }: ProductEntryLayoutProps): ReactNode {
  const { t } = useTranslation();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <Screen
      {...screenProps}
      actions={[{ label: t('common.done'), icon: 'check', color: 'primary', onPress: onClose }]}
      onBack={onClose}
    />
  );
}
