import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES, type OrderStatus } from '../../../core/orders';
import { OptionChip } from '../../components';

const STATUS_CHOICES = ['open', 'draft', 'confirmed', 'completed', 'cancelled'] as const;

interface StatusChipProps {
  value: readonly OrderStatus[] | undefined;
  onChange: (statuses: readonly OrderStatus[] | undefined) => void;
}

export function StatusChip({ value, onChange }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionChip
      title={t('orders.statusLabel')}
      placeholder={t('orders.anyStatus')}
      options={STATUS_CHOICES.map((choice) => ({ value: choice, label: t(`orders.status.${choice}`) }))}
      value={value && value.length > 1 ? 'open' : value?.[0]}
      onChange={(choice) => onChange(choice === 'open' ? OPEN_STATUSES : choice && [choice])}
    />
  );
}
