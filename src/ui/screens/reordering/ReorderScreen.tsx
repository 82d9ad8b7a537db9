import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReorderPlan, suggestReorders } from '../../../core/reordering';
import { CardList, EmptyState, QueryView, Screen, Text } from '../../components';
import { useDatabaseQuery } from '../../hooks';
import { SkippedProductRow, SuggestionRow } from './rows';

export function ReorderScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reordering.title')}>
      <QueryView query={useDatabaseQuery(suggestReorders)}>{(plan) => <ReorderList {...plan} />}</QueryView>
    </Screen>
  );
}

function ReorderList({ suggestions, skippedProducts }: ReorderPlan): ReactNode {
  const { t } = useTranslation();
  const suggestionRows = suggestions.map((suggestion) => ({
    ...suggestion,
    id: `${suggestion.supplierId}/${suggestion.draftId}`,
  }));
  return (
    <CardList
      rows={[...suggestionRows, ...skippedProducts]}
      header={suggestions.length > 0 && <Text color="neutral">{t('reordering.intro')}</Text>}
      getSectionTitle={(row) => t('lines' in row ? 'reordering.suggestedOrders' : 'reordering.skipped')}
      renderRow={(row) =>
        'lines' in row ? <SuggestionRow suggestion={row} /> : <SkippedProductRow product={row} />
      }
      placeholder={
        <EmptyState
          icon="truck-check-outline"
          title={t('reordering.empty')}
          message={t('reordering.emptyHint')}
        />
      }
    />
  );
}
