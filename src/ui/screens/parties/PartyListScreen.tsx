import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PartyFilter, listParties } from '../../../core/parties';
import {
  ArchivedChip,
  Avatar,
  ListRow,
  ListToolbar,
  PagedList,
  RowGroup,
  Screen,
  SearchField,
} from '../../components';
import { PartyRow } from '../../components/parties/PartyRow';
import { useFilter, useSearchQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { useAddFromContactsAction } from './useAddFromContactsAction';

export function PartyListScreen({ navigation, route }: ScreenProps<'PartyList'>): ReactNode {
  const { t } = useTranslation();
  const { role } = route.params;
  const kind = role ?? 'both';
  const { filter, updateFilter, clearFilter } = useFilter<PartyFilter>({
    searchText: route.params.searchText,
  });
  const parties = useSearchQuery(listParties, { ...filter, role });
  const contactsAction = useAddFromContactsAction(kind, (params) => navigation.navigate('PartyEdit', params));

  function addParty(): void {
    navigation.navigate('PartyEdit', { initialValues: { kind } });
  }

  return (
    <Screen
      title={t(`parties.title.${kind}`)}
      menuActions={[
        role && {
          label: t('exporting.title'),
          icon: 'file-excel-outline',
          onPress: () => navigation.navigate('ImportExport', { entity: `${role}s` }),
        },
        {
          label: t('common.showArchived'),
          icon: 'archive-outline',
          onPress: () => updateFilter({ isArchived: true }),
        },
      ]}
      floatingAction={{ label: t('common.add'), onPress: addParty }}
    >
      <ListToolbar
        searchField={
          <SearchField
            label={t('parties.search')}
            value={filter.searchText}
            onChange={(searchText) => updateFilter({ searchText })}
          />
        }
      >
        {filter.isArchived && <ArchivedChip isArchived onChange={updateFilter} />}
      </ListToolbar>
      <PagedList
        query={parties}
        header={
          !clearFilter && (
            <RowGroup>
              <ListRow
                title={contactsAction.label}
                titleColor="primary"
                leading={<Avatar icon={contactsAction.icon} />}
                onPress={contactsAction.onPress}
              />
            </RowGroup>
          )
        }
        renderRow={(party) => (
          <PartyRow party={party} onPress={() => navigation.navigate('PartyDetail', { partyId: party.id })} />
        )}
        emptyState={{
          icon: 'account-group-outline',
          title: t(`parties.empty.${kind}`),
          message: t('parties.emptyHint'),
          action: { label: t(`parties.newParty.${kind}`), onPress: addParty },
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}
