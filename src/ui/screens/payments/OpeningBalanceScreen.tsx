import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type OpeningBalanceInput,
  createOpeningBalanceSchema,
  recordOpeningBalance,
} from '../../../core/payments';
import { FormScreen, MoneyField, SegmentedField } from '../../components';
import { useFeedback, useStore, useToday } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { AccountHolderRow, DateAndReferenceFields } from './fields';

export function OpeningBalanceScreen({ navigation, route }: ScreenProps<'OpeningBalance'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const { account } = route.params;
  const title = t('payments.entry.openingBalance');
  const directionOptions = [
    { value: false, label: t(`payments.owed.${account.kind}`) },
    { value: true, label: t(`payments.credit.${account.kind}`) },
  ];

  async function submitBalance(values: OpeningBalanceInput): Promise<void> {
    await store.runCommand(recordOpeningBalance, account, values);
    showMessage(t('payments.openingBalance.saved'));
  }

  return (
    <FormScreen
      title={title}
      schema={createOpeningBalanceSchema(account.currency)}
      initialValues={{ isCredit: false, amount: '', date: useToday(), note: '' }}
      onSubmit={submitBalance}
      onSaved={() => navigation.goBack()}
    >
      <AccountHolderRow account={account} subtitle={t(`payments.account.${account.kind}`)} />
      <SegmentedField name="isCredit" label={title} options={directionOptions} />
      <MoneyField
        name="amount"
        label={t('payments.amount')}
        currency={account.currency}
        hint={t('payments.openingBalance.hint')}
        autoFocus
      />
      <DateAndReferenceFields />
    </FormScreen>
  );
}
