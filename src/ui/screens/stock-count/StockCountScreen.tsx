import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findStockCountSummary } from '../../../core/counting';
import { QueryScreen } from '../../components';
import { useDatabaseQuery } from '../../hooks';
import { CountEditor } from './CountEditor';
import { CountScopePicker } from './CountScopePicker';

export function StockCountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stockCount.title')} query={useDatabaseQuery(findStockCountSummary)}>
      {(summary) => (summary ? <CountEditor summary={summary} /> : <CountScopePicker />)}
    </QueryScreen>
  );
}
