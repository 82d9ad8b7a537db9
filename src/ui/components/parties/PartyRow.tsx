import type { ReactNode } from 'react';
import type { Party } from '../../../core/parties';
import { Avatar, ListRow, joinDetails } from '../base';

export function PartyRow({ party, onPress }: { party: Party; onPress: () => unknown }): ReactNode {
  return (
    <ListRow
      title={party.name}
      subtitle={joinDetails(party.company, party.phone ?? party.email)}
      leading={<Avatar name={party.name} />}
      onPress={onPress}
    />
  );
}
