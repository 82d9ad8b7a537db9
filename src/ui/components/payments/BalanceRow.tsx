import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Balance, toAccountKey } from '../../../core/payments';
import { useAppNavigation } from '../../hooks';
import { useLayoutMode } from '../../theme';
import { Avatar, Badge, ListRow, Text } from '../base';
import { useBalanceText } from './useBalanceText';

interface BalanceRowProps {
  balance: Balance;
  /** `party` names the party, in a list whose heading says who owes whom. */
  variant: 'party' | 'account';
}

/** Opens the account. */
export function BalanceRow({ balance, variant }: BalanceRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, amount, overdue } = useBalanceText(balance);
  const isParty = variant === 'party';
  const hasAvatar = useLayoutMode() === 'regular' && isParty;
  return (
    <ListRow
      title={isParty ? balance.partyName : t(`payments.account.${balance.kind}`)}
      subtitle={isParty && balance.balance > 0 ? null : label}
      leading={hasAvatar && <Avatar name={balance.partyName} />}
      trailing={
        <>
          <Text variant="strong" color={balance.balance < 0 ? 'primary' : 'text'}>
            {amount}
          </Text>
          {overdue !== undefined && <Badge tone="danger" label={overdue} />}
        </>
      }
      onPress={() => navigation.navigate('Account', { account: toAccountKey(balance) })}
    />
  );
}
