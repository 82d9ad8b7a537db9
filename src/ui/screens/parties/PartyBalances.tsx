import type { ReactNode } from 'react';
import { listPartyBalances } from '../../../core/payments';
import { RowGroup } from '../../components';
import { BalanceRow } from '../../components/payments/BalanceRow';
import { useDatabaseQuery, useToday } from '../../hooks';

export function PartyBalances({ partyId }: { partyId: string }): ReactNode {
  const { data: balances } = useDatabaseQuery(listPartyBalances, partyId, useToday());
  return (
    <RowGroup>
      {balances?.map((balance) => (
        <BalanceRow key={balance.kind + balance.currency} variant="account" balance={balance} />
      ))}
    </RowGroup>
  );
}
