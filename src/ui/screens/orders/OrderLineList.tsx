import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterBySearch } from '../../../core/lib';
import { CardList, type CardListProps, SearchField, SectionTitle, Text } from '../../components';

interface OrderLineListProps<Line> extends Pick<
  CardListProps<Line>,
  'renderRow' | 'header' | 'footer' | 'ref'
> {
  lines: readonly Line[];
  getSearchKey: (line: Line) => string;
}

/** An order's lines under their count and a box that filters them. */
export function OrderLineList<Line extends { id: string }>({
  lines,
  getSearchKey,
  header,
  ...listProps
}: OrderLineListProps<Line>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingLines = filterBySearch(lines, searchText, getSearchKey);
  return (
    <CardList
      {...listProps}
      rows={matchingLines}
      header={
        <>
          {header}
          {lines.length > 0 && (
            <>
              <SectionTitle>{t('orders.lineCount', { count: lines.length })}</SectionTitle>
              <SearchField
                icon="filter-variant"
                label={t('orders.filterLines')}
                value={searchText}
                onChange={setSearchText}
              />
              {matchingLines.length === 0 && <Text color="neutral">{t('orders.noMatchingLines')}</Text>}
            </>
          )}
        </>
      }
    />
  );
}
