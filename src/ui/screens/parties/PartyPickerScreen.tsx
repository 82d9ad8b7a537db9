import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PartyFilter, listParties } from '../../../core/parties';
import { ArchivedChip, CreateRow, ListToolbar, PagedList, Screen, SearchField } from '../../components';
import { PartyRow } from '../../components/parties/PartyRow';
import { useCloseWithResult, useFilter, useSearchQuery, useOpenForResult } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { useAddFromContactsAction } from './useAddFromContactsAction';
import { WalkInRow } from './WalkInRow';

export function PartyPickerScreen({ route }: ScreenProps<'PartyPicker'>): ReactNode {
  const { t } = useTranslation();
  const { role, canCreateWalkIn, isFilter } = route.params;
  const kind = role ?? 'both';
  const openForResult = useOpenForResult();
  const closeWithResult = useCloseWithResult<'PartyPicker'>();
  const { filter, updateFilter, clearFilter } = useFilter<PartyFilter>();
  const parties = useSearchQuery(listParties, { ...filter, role });
  const contactsAction = useAddFromContactsAction(kind, (params) =>
    openForResult('PartyEdit', params, closeWithResult),
  );

  return (
    <Screen title={t(`parties.title.${kind}`)} actions={[!isFilter && contactsAction]}>
      <ListToolbar
        searchField={
          <SearchField
            label={t('parties.search')}
            value={filter.searchText}
            onChange={(searchText) => updateFilter({ searchText })}
          />
        }
      >
        {isFilter && <ArchivedChip isArchived={filter.isArchived} onChange={updateFilter} />}
      </ListToolbar>
      <PagedList
        query={parties}
        header={
          <>
            {!isFilter && (
              <CreateRow
                label={t(`parties.newParty.${kind}`)}
                searchText={filter.searchText}
                onCreate={(name) =>
                  openForResult('PartyEdit', { initialValues: { kind, name } }, closeWithResult)
                }
              />
            )}
            {role !== 'supplier' && !filter.isArchived && (
              <WalkInRow
                searchText={filter.searchText}
                canCreate={canCreateWalkIn}
                onPick={closeWithResult}
              />
            )}
          </>
        }
        renderRow={(party) => <PartyRow party={party} onPress={() => closeWithResult(party.id)} />}
        emptyState={{ icon: 'account-group-outline', title: t(`parties.empty.${kind}`) }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}
