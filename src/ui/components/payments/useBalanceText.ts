import { useTranslation } from 'react-i18next';
import type { Balance } from '../../../core/payments';
import { useFormatters } from '../../hooks';

interface BalanceText {
  /** Says who owes whom, so that `amount` needs no sign. */
  label: string;
  amount: string;
  overdue: string | undefined;
}

export function useBalanceText({ kind, currency, balance, overdueAmount }: Balance): BalanceText {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return {
    label:
      balance === 0 ? t('payments.nothingOwed') : t(`payments.${balance > 0 ? 'owed' : 'credit'}.${kind}`),
    amount: formatAmount(Math.abs(balance), currency),
    overdue:
      overdueAmount > 0
        ? t('payments.overdueAmount', { amount: formatAmount(overdueAmount, currency) })
        : undefined,
  };
}
