import { useTranslation } from 'react-i18next';
import { recordCountScan } from '../../../core/counting';
import { isAppError } from '../../../core/lib';
import type { ProductListener } from '../../components/scanner';
import { useFeedback, useFormatters, usePlatform, useStore } from '../../hooks';
import { translateError } from '../../i18n';

/** Returns a listener that counts a scanned product, and passes a text with its new count to `onRecorded`. */
export function useScanRecorder(onRecorded: (text: string) => void): ProductListener {
  const { t } = useTranslation();
  const store = useStore();
  const { formatQuantity } = useFormatters();
  const { playHaptic } = usePlatform();
  const { askQuestion } = useFeedback();

  return async ({ id, name, unit }, pack) => {
    try {
      const countedQty = await store.runCommand(recordCountScan, { productId: id, pack });
      onRecorded(t('stockCount.scanned', { name, quantity: formatQuantity(countedQty, unit) }));
    } catch (error) {
      if (!isAppError(error, 'productOutsideStockCount')) throw error;
      playHaptic('warning');
      await askQuestion({
        title: t('stockCount.outsideTitle'),
        message: translateError(t, error),
        choices: [],
      });
    }
  };
}
