import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StockCountSummary } from '../../../core/counting';
import { Notice } from '../../components';
import { useStockCountAction } from '../../components/products/useStockCountAction';

export function StockCountNotice({ summary }: { summary: StockCountSummary }): ReactNode {
  const { t } = useTranslation();
  const { icon, onPress } = useStockCountAction();
  const { countedCount, productCount } = summary;
  return (
    <Notice
      tone="primary"
      icon={icon}
      text={`${t('stockCount.inProgress')}\n${t('stockCount.progress', { countedCount, productCount })}`}
      action={{ label: t('stockCount.resume'), onPress }}
    />
  );
}
