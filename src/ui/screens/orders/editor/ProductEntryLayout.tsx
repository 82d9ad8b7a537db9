import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenLayoutProps } from '../../../components';
import { useDisabledSwipeBack, useHardwareBack, useKeyboardHeight } from '../../../hooks';

interface ProductEntryLayoutProps extends Pick<ScreenLayoutProps, 'title' | 'footer' | 'children'> {
  onClose: () => void;
}

/** With an external keyboard or scanner, the system reports its shortcut bar as the keyboard. */
const MAX_SHORTCUT_BAR_HEIGHT = 100;

/** The editor while it picks or scans products. Done and Back return to the order rather than leave it. */
export function ProductEntryLayout({ footer, onClose, ...screenProps }: ProductEntryLayoutProps): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onClose, useIsFocused());
  useDisabledSwipeBack('screen');
  // The keyboard and the footer together would cover the products that the search finds.
  const isFooterVisible = useKeyboardHeight() <= MAX_SHORTCUT_BAR_HEIGHT;

  return (
    <Screen
      {...screenProps}
      actions={[{ label: t('common.done'), icon: 'check', color: 'primary', onPress: onClose }]}
      footer={isFooterVisible && footer}
      onBack={onClose}
    />
  );
}
