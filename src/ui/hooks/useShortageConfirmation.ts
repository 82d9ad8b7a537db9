import { useTranslation } from 'react-i18next';
import { AppError, isAppError } from '../../core/lib';
import type { StockOptions, StockShortage } from '../../core/stock';
import { useFormatters } from './contexts';
import { useFeedback } from './useFeedback';

type RunStockChange = <Result>(changeStock: (options: StockOptions) => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs `changeStock`. Where stock would go negative it warns, and then
 * either runs it again with the trader's consent or throws `cancelled`.
 */
export function useShortageConfirmation(): RunStockChange {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { confirmAction } = useFeedback();

  function describeShortage({ productName, unit, availableQty, requestedQty }: StockShortage): string {
    return t('movements.shortageLine', {
      name: productName,
      available: formatQuantity(availableQty, unit),
      missing: formatQuantity(requestedQty - availableQty, unit),
    });
  }

  return async (changeStock) => {
    try {
      return await changeStock({});
    } catch (error) {
      if (!isAppError(error, 'stockShortage')) throw error;
      const isConfirmed = await confirmAction({
        title: t('movements.shortageTitle'),
        message: [
          ...error.parameters.shortages.map(describeShortage),
          '',
          t('movements.shortageQuestion'),
        ].join('\n'),
        confirmLabel: t('movements.shortageAction'),
        isDestructive: true,
      });
      if (!isConfirmed) throw new AppError('cancelled', {});
      return changeStock({ allowNegativeStock: true });
    }
  };
}
