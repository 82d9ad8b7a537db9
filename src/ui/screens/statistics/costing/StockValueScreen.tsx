import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../../../core/products';
import {
  INITIAL_ROW_LIMIT,
  type StockValuation,
  type ValuationRequest,
  buildValuationTable,
  getStockValuation,
} from '../../../../core/statistics';
import { Column, Notice, Screen } from '../../../components';
import { CategoryChip } from '../../../components/products/CategoryChip';
import {
  CurrencyChip,
  ReportHeadline,
  ReportTableList,
  toSpreadsheetTable,
} from '../../../components/reports';
import {
  useDatabaseQuery,
  useFormatters,
  useRecord,
  useSettings,
  useSpreadsheetExport,
  useStore,
  useToday,
} from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { FilterChips, ReportNote, ReportPlaceholder, SummaryCard } from '../report-parts';
import { useCostingLocale } from './useCostingLocale';
import { ValuationDateChip } from './ValuationDateChip';

export function StockValueScreen({ route }: ScreenProps<'StockValue'>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { exportTables } = useSpreadsheetExport();
  const store = useStore();
  const today = useToday();
  const locale = useCostingLocale();
  const [request, setRequest] = useState<ValuationRequest>({
    currency,
    categoryId: route.params.categoryId,
    rowLimit: INITIAL_ROW_LIMIT,
  });
  const category = useRecord(getCategory, request.categoryId);
  const query = useDatabaseQuery(getStockValuation, request);
  const valuation = query.isSuccess && query.data.productCount > 0 ? query.data : undefined;
  const table = valuation && buildValuationTable(valuation, locale);

  function updateRequest(changes: Partial<ValuationRequest>): void {
    setRequest((current) => ({ ...current, rowLimit: INITIAL_ROW_LIMIT, ...changes }));
  }

  function exportValuation(): Promise<void> {
    const date = locale.formatters.formatDate(request.date ?? today);
    const title = category
      ? t('costing.valuation.categoryExportTitle', { category: category.name, date })
      : t('costing.valuation.exportTitle', { date });
    return exportTables(title, async () => {
      const fullValuation = await store.runQuery(getStockValuation, { ...request, rowLimit: undefined });
      return [toSpreadsheetTable(t('costing.valuation.title'), buildValuationTable(fullValuation, locale))];
    });
  }

  return (
    <Screen
      title={t('costing.valuation.title')}
      actions={[
        valuation && { label: t('statistics.export'), icon: 'export-variant', onPress: exportValuation },
      ]}
    >
      <ReportTableList
        table={table}
        header={
          <Column gap="xs">
            <FilterChips>
              <ValuationDateChip value={request.date} onChange={(date) => updateRequest({ date })} />
              <CategoryChip categoryId={request.categoryId} onChange={updateRequest} />
              {valuation && (
                <CurrencyChip
                  currencies={valuation.currencies}
                  value={valuation.currency}
                  onChange={(value) => updateRequest({ currency: value })}
                />
              )}
            </FilterChips>
            {valuation && <ValuationCard valuation={valuation} isLoading={query.isPlaceholderData} />}
          </Column>
        }
        footer={valuation && <ReportNote text={t('costing.valuation.explanation')} />}
        onEndReached={() =>
          valuation &&
          !query.isPlaceholderData &&
          valuation.rows.length < valuation.productCount &&
          updateRequest({ rowLimit: undefined })
        }
        placeholder={
          <ReportPlaceholder
            query={query}
            icon="warehouse"
            title={t('costing.valuation.empty')}
            message={t('costing.valuation.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function ValuationCard({
  valuation,
  isLoading,
}: {
  valuation: StockValuation;
  isLoading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const {
    request: { date },
    negativeStockCount,
    zeroCostCount,
  } = valuation;
  return (
    <SummaryCard isLoading={isLoading}>
      <ReportHeadline
        label={
          date
            ? t('costing.valuation.headline', { date: formatDate(date) })
            : t('costing.valuation.headlineToday')
        }
        value={formatAmount(valuation.totalValue, valuation.currency)}
        detail={t('products.count', { count: valuation.productCount })}
      />
      {negativeStockCount > 0 && (
        <Notice tone="warning" text={t('costing.valuation.negativeStock', { count: negativeStockCount })} />
      )}
      {zeroCostCount > 0 && (
        <Notice tone="warning" text={t('costing.valuation.zeroCost', { count: zeroCostCount })} />
      )}
    </SummaryCard>
  );
}
