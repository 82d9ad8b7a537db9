import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Order, completeOrder } from '../../../../core/orders';
import { Button } from '../../../components';
import { useFeedback, useShortageConfirmation, useStore } from '../../../hooks';

/** The button appears where Confirm was, so it must not take the second tap of a double tap. */
const ENABLE_DELAY_MS = 400;

export function CompleteButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const runStockChange = useShortageConfirmation();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function submitCompletion(): Promise<void> {
    await runStockChange((options) => store.runCommand(completeOrder, order.id, options));
    setIsEnabled(false);
    showMessage(t('orders.completedMessage', { number: order.number ?? '' }));
  }

  return (
    <Button
      grow={1}
      icon="check"
      label={t('orders.complete')}
      isDisabled={!isEnabled}
      onPress={submitCompletion}
    />
  );
}
