import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Amount } from '../../../core/lib';
import { Column, ValueRow } from '../../components';
import { useFormatters } from '../../hooks';

interface CreditRowsProps {
  amount: Amount;
  /** Unset where the period has no credit note. */
  creditAmount: Amount | undefined;
  currency: string;
}

export function CreditRows({ amount, creditAmount, currency }: CreditRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (creditAmount === undefined) return null;
  return (
    <Column gap="xxs">
      <ValueRow label={t('fulfilment.creditNote.listTitle')} value={formatAmount(-creditAmount, currency)} />
      <ValueRow
        label={t('fulfilment.creditNote.afterCredits')}
        value={formatAmount(amount - creditAmount, currency)}
      />
    </Column>
  );
}
