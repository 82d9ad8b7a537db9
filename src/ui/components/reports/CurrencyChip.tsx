import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks';
import { Chip } from '../base';

interface CurrencyChipProps {
  currencies: readonly string[];
  value: string;
  onChange: (currency: string) => void;
}

/** Picks the one currency of a report. It is hidden while there is no choice. */
export function CurrencyChip({ currencies, value, onChange }: CurrencyChipProps): ReactNode {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  if (currencies.length < 2) return null;
  const actions = currencies.map((currency) => ({
    label: currency,
    isSelected: currency === value,
    onPress: () => onChange(currency),
  }));
  return (
    <Chip hasMenu label={value} onPress={() => showActions({ title: t('statistics.currency'), actions })} />
  );
}
