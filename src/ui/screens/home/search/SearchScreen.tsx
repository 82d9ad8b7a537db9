import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';
import { searchOrders, searchRecords } from '../../../../core/search';
import { EmptyState, ListToolbar, QueryView, Screen, ScrollContent, SearchField } from '../../../components';
import { useScanAction } from '../../../components/scanner';
import { useDatabaseQuery } from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { SearchResultList } from './SearchResultList';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const recordsQuery = useDatabaseQuery(searchRecords, searchText);
  const ordersQuery = useDatabaseQuery(searchOrders, searchText);
  const scanAction = useScanAction(() => navigation.navigate('Scanner'));
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen title={t('common.search')}>
      <ListToolbar
        searchField={
          <SearchField
            autoFocus
            label={t('home.search.label')}
            value={searchText}
            onChange={changeSearchText}
            action={scanAction}
          />
        }
      />
      <ScrollContent ref={scrollViewRef}>
        <QueryView query={recordsQuery}>
          {(records) =>
            records ? (
              <SearchResultList records={records} ordersQuery={ordersQuery} searchText={searchText} />
            ) : (
              <EmptyState icon="magnify" title={t('home.search.title')} message={t('home.search.hint')} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
