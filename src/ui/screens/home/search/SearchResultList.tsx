import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '../../../../core/orders';
import type { RecordMatches, SearchGroup } from '../../../../core/search';
import { Button, EmptyState, QueryView, RowGroup, SectionTitle } from '../../../components';
import { OrderRow } from '../../../components/orders/OrderRow';
import { PartyRow } from '../../../components/parties/PartyRow';
import { ProductRow } from '../../../components/products/ProductRow';
import { useAppNavigation } from '../../../hooks';

interface SearchResultListProps {
  records: RecordMatches;
  ordersQuery: UseQueryResult<SearchGroup<OrderSummary> | null>;
  searchText: string;
}

export function SearchResultList({
  records: { products, parties },
  ordersQuery,
  searchText,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if ([products, parties, ordersQuery.data].every((group) => group?.rows.length === 0))
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('home.search.hint')}
      />
    );
  return (
    <>
      <ResultSection
        name="products"
        group={products}
        renderRow={(product) => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
        onShowAll={() => navigation.navigate('ProductList', { filter: { searchText } })}
      />
      <ResultSection
        name="parties"
        group={parties}
        renderRow={(party) => (
          <PartyRow
            key={party.id}
            party={party}
            onPress={() => navigation.navigate('PartyDetail', { partyId: party.id })}
          />
        )}
        onShowAll={() => navigation.navigate('PartyList', { searchText })}
      />
      <QueryView query={ordersQuery}>
        {(orders) =>
          orders && (
            <ResultSection
              name="orders"
              group={orders}
              renderRow={(order) => <OrderRow key={order.id} order={order} />}
              onShowAll={() => navigation.navigate('OrderList', { filter: { searchText } })}
            />
          )
        }
      </QueryView>
    </>
  );
}

interface ResultSectionProps<Row> {
  name: keyof RecordMatches | 'orders';
  group: SearchGroup<Row>;
  renderRow: (row: Row) => ReactElement;
  onShowAll: () => void;
}

function ResultSection<Row>({ name, group, renderRow, onShowAll }: ResultSectionProps<Row>): ReactNode {
  const { t } = useTranslation();
  if (group.rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{t(`home.search.group.${name}`)}</SectionTitle>
      <RowGroup>
        {group.rows.map(renderRow)}
        {group.hasMore && (
          <Button variant="text" label={t(`home.search.showAll.${name}`)} onPress={onShowAll} />
        )}
      </RowGroup>
    </>
  );
}
