import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import type { Tick } from './axes';

const MAGNITUDES = [
  { name: 'billion', exponent: 9 },
  { name: 'million', exponent: 6 },
  { name: 'thousand', exponent: 3 },
] as const;

/** Labels `values / 10^scale` in one short unit, as in `2.5k`. Hermes on iOS has no compact notation. */
export function useTicks(values: readonly number[], scale: number): Tick[] {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const maxValue = Math.max(...values.map(Math.abs));
  const magnitude = MAGNITUDES.find(({ exponent }) => maxValue >= 2 * 10 ** (scale + exponent));
  return values.filter(Number.isInteger).map((value) => {
    const text = formatDecimal(value, scale + (magnitude?.exponent ?? 0));
    return {
      value,
      label: magnitude && value !== 0 ? t(`statistics.compact.${magnitude.name}`, { value: text }) : text,
    };
  });
}
