import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchKey, filterBySearch } from '../../../core/lib';
import { ensureWalkInCustomer, findWalkInCustomer } from '../../../core/parties';
import { Avatar, ListRow, RowGroup } from '../../components';
import { useDatabaseQuery, useStore } from '../../hooks';

interface WalkInRowProps {
  searchText: string | undefined;
  /** Shows the row before the record's first use too. */
  canCreate: boolean | undefined;
  onPick: (partyId: string) => void;
}

/** Offers the walk-in customer, which `listParties` excludes, in the picker. */
export function WalkInRow({ searchText = '', canCreate, onPick }: WalkInRowProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { data: party } = useDatabaseQuery(findWalkInCustomer);
  const name = t('parties.walkIn');
  const isMatch = filterBySearch([name], searchText, createSearchKey).length > 0;
  if (!isMatch || !(party ?? canCreate)) return null;
  return (
    <RowGroup>
      <ListRow
        title={name}
        leading={<Avatar icon="walk" />}
        onPress={async () => onPick(party?.id ?? (await store.runCommand(ensureWalkInCustomer, name)))}
      />
    </RowGroup>
  );
}
