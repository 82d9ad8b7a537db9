import type { ReactNode } from 'react';
import { type Balance, toAccountKey } from '../../../core/payments';
import { useAppNavigation } from '../../hooks';
import { Badge, ListRow, Text } from '../base';
import { useBalanceText } from './useBalanceText';

/** Opens the account. */
export function BalanceRow({ title, balance }: { title: string; balance: Balance }): ReactNode {
  const navigation = useAppNavigation();
  const { label, amount, overdue } = useBalanceText(balance);
  return (
    <ListRow
      title={title}
      subtitle={label}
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
