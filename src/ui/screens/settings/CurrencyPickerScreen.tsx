import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterBySearch } from '../../../core/lib';
import { CardList, EmptyState, ListRow, ListToolbar, Screen, SearchField } from '../../components';
import { useCloseWithResult } from '../../hooks';
import { listNamedCurrencies } from './currency-names';

export function CurrencyPickerScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const closeWithResult = useCloseWithResult<'CurrencyPicker'>();
  const [searchText, setSearchText] = useState('');
  const currencies = useMemo(() => listNamedCurrencies(i18n.language), [i18n.language]);
  const listRef = useRef<FlashListRef<(typeof currencies)[number]>>(null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen title={t('settings.currency')}>
      <ListToolbar
        searchField={
          <SearchField
            autoFocus
            label={t('settings.currencySearch')}
            value={searchText}
            onChange={changeSearchText}
          />
        }
      />
      <CardList
        ref={listRef}
        rows={filterBySearch(currencies, searchText, (currency) => currency.searchKey)}
        renderRow={({ id, name }) => (
          <ListRow title={id} subtitle={name} onPress={() => closeWithResult(id)} />
        )}
        placeholder={<EmptyState icon="magnify" tone="neutral" title={t('common.noMatches')} />}
      />
    </Screen>
  );
}
