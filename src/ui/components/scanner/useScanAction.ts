import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { IconAction } from '../base';

/** Returns the Scan button of a header, field or button row. */
export function useScanAction(openScanner: () => void): IconAction {
  const { t } = useTranslation();
  return {
    label: t('scanner.scan'),
    icon: 'barcode-scan',
    onPress() {
      Keyboard.dismiss();
      openScanner();
    },
  };
}
