import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../base';
import { Screen } from './Screen';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's result, or else its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <LoadingState /> : children(query.data);
}

/** Like `QueryView`, where `children` render a whole screen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryViewProps<Data> & { title: string }): ReactNode {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
