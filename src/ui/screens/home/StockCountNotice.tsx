import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findStockCountSummary } from '../../../core/counting';
import { Notice } from '../../components';
import { useStockCountAction } from '../../components/products/useStockCountAction';
import { useDatabaseQuery } from '../../hooks';

/** Shown only while a stock count is in progress. */
export function StockCountNotice(): ReactNode {
  const { t } = useTranslation();
  const { icon, onPress } = useStockCountAction();
  const { data: summary } = useDatabaseQuery(findStockCountSummary);
  if (!summary) return null;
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
