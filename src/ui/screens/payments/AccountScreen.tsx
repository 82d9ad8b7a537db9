import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Balance,
  type EntryFilter,
  getBalance,
  listEntries,
  toAccountKey,
} from '../../../core/payments';
import {
  Button,
  ButtonRow,
  Card,
  DateRangeChip,
  ListToolbar,
  PagedList,
  QueryScreen,
  Screen,
  Text,
  ValueRow,
} from '../../components';
import { EntryRow } from '../../components/payments/EntryRow';
import { useBalanceText } from '../../components/payments/useBalanceText';
import {
  type Action,
  useAppNavigation,
  useDatabaseQuery,
  useFilter,
  useInfiniteDatabaseQuery,
  useToday,
} from '../../hooks';
import type { ScreenProps } from '../../routes';
import { useStatementPreview } from './useStatementPreview';

export function AccountScreen({ route }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const { account } = route.params;
  const balanceQuery = useDatabaseQuery(getBalance, account, useToday());
  return (
    <QueryScreen title={t(`payments.account.${account.kind}`)} query={balanceQuery}>
      {(balance) => <AccountLedger balance={balance} />}
    </QueryScreen>
  );
}

function AccountLedger({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previewStatement = useStatementPreview();
  const { label, amount, overdue } = useBalanceText(balance);
  const { filter, updateFilter, clearFilter } = useFilter<EntryFilter>();
  const account = toAccountKey(balance);
  const entries = useInfiniteDatabaseQuery(listEntries, { ...filter, account });

  const paymentAction: Action = {
    label: t('payments.record.payment'),
    icon: 'cash-plus',
    onPress: () =>
      navigation.navigate('PaymentEntry', {
        account,
        type: 'payment',
        dueAmount: Math.max(balance.balance, 0),
      }),
  };
  const refundAction: Action = {
    label: t('payments.record.refund'),
    icon: 'cash-refund',
    onPress: () =>
      navigation.navigate('PaymentEntry', {
        account,
        type: 'refund',
        dueAmount: Math.max(-balance.balance, 0),
      }),
  };
  const openingBalanceAction: Action = {
    label: t('payments.openingBalance.add'),
    icon: 'scale-balance',
    onPress: () => navigation.navigate('OpeningBalance', { account }),
  };

  return (
    <Screen
      title={balance.partyName}
      menuActions={[refundAction, openingBalanceAction]}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            grow={1}
            icon="file-document-outline"
            label={t('payments.statement.title')}
            onPress={() => previewStatement({ ...filter, account })}
          />
          <Button grow={1} {...paymentAction} />
        </ButtonRow>
      }
    >
      <ListToolbar summary={t(`payments.account.${account.kind}`)}>
        <DateRangeChip value={filter.dateRange} onChange={(dateRange) => updateFilter({ dateRange })} />
      </ListToolbar>
      <PagedList
        query={entries}
        header={
          <Card gap="xxs">
            <ValueRow variant="headline" label={label} value={amount} />
            {overdue !== undefined && <Text color="danger">{overdue}</Text>}
          </Card>
        }
        renderRow={(entry) => <EntryRow entry={entry} currency={account.currency} />}
        emptyState={{
          icon: 'cash-multiple',
          title: t('payments.noEntries'),
          message: t('payments.noEntriesHint'),
          action: openingBalanceAction,
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}
