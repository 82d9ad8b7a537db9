import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenLayoutProps } from '../../../components';
import { useHardwareBack } from '../../../hooks';

interface ProductEntryLayoutProps extends Pick<ScreenLayoutProps, 'title' | 'footer' | 'children'> {
  onClose: () => void;
}

/** The editor while it picks or scans products. Done and Back return to the order rather than leave it. */
export function ProductEntryLayout({ onClose, ...screenProps }: ProductEntryLayoutProps): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onClose, useIsFocused());

  return (
    <Screen
      {...screenProps}
      actions={[{ label: t('common.done'), icon: 'check', color: 'primary', onPress: onClose }]}
      onBack={onClose}
    />
  );
}
