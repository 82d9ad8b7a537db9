import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, createSearchKey, filterBySearch } from '../../../core/lib';
import { CardList, EmptyState, ListRow, ListToolbar, Screen, SearchField } from '../../components';
import { useCloseWithResult } from '../../hooks';

export function CurrencyPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const closeWithResult = useCloseWithResult<'CurrencyPicker'>();
  const [searchText, setSearchText] = useState('');
  const currencies = [...CURRENCIES].map(([id, { name }]) => ({ id, name }));
  return (
    <Screen title={t('settings.currency')}>
      <ListToolbar
        searchField={
          <SearchField
            autoFocus
            label={t('settings.currencySearch')}
            value={searchText}
            onChange={setSearchText}
          />
        }
      />
      <CardList
        rows={filterBySearch(currencies, searchText, ({ id, name }) => createSearchKey(id, name))}
        renderRow={({ id, name }) => (
          <ListRow title={id} subtitle={name} onPress={() => closeWithResult(id)} />
        )}
        placeholder={<EmptyState icon="magnify" tone="neutral" title={t('common.noMatches')} />}
      />
    </Screen>
  );
}
