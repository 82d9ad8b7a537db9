import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks';
import { Chip, listOptionActions } from '../base';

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
  const options = currencies.map((currency) => ({ value: currency, label: currency }));
  const actions = listOptionActions({ options, value, onChange });
  return (
    <Chip hasMenu label={value} onPress={() => showActions({ title: t('statistics.currency'), actions })} />
  );
}
