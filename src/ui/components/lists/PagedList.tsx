import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQueryResult } from '../../hooks';
import { EmptyState, type EmptyStateProps, ErrorState, LoadingState } from '../base';
import { CardList, type CardListProps } from './CardList';

interface PagedListProps<Row> extends Pick<CardListProps<Row>, 'renderRow' | 'header'> {
  query: PagedQueryResult<Row>;
  emptyState: EmptyStateProps;
  /** Set while a filter is active, which makes an empty result a failed search. */
  onClearFilter?: () => void;
}

/** Lists a paged query, with its loading, error, empty and no-match states. */
export function PagedList<Row extends { id: string }>({
  query,
  emptyState,
  onClearFilter,
  ...listProps
}: PagedListProps<Row>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Row>>(null);
  const { data: rows = [], isPlaceholderData: hasFilterChanged } = query;

  useEffect(() => {
    if (hasFilterChanged) listRef.current?.scrollToTop({ animated: false });
  }, [hasFilterChanged]);

  function renderPlaceholder(): ReactElement {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!onClearFilter) return hasFilterChanged ? <LoadingState /> : <EmptyState {...emptyState} />;
    const action = { label: t('common.clearFilters'), onPress: onClearFilter };
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('common.noMatchesHint')}
        action={action}
      />
    );
  }

  if (query.isPending) return <LoadingState />;
  return (
    <CardList
      {...listProps}
      ref={listRef}
      rows={query.isError ? [] : rows}
      placeholder={renderPlaceholder()}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
    />
  );
}
