import { useState } from 'react';
import { AMBIGUOUS_NUMBER, interpretTypedNumber, padDecimals } from '../../core/lib';
import { useFormatters } from './contexts';

export interface NumberText {
  text: string;
  changeText: (text: string) => void;
  /** Unambiguous spellings to choose between; empty unless `text` has two readings. */
  choices: string[];
}

/**
 * Connects text typed in the trader's locale to a form `value`, whose decimal separator is a dot. A value that
 * was not typed is shown with at least `minDecimalCount` decimals.
 */
export function useNumberText(
  value: string,
  onChange: (value: string) => void,
  minDecimalCount = 0,
): NumberText {
  const { decimalSeparator } = useFormatters();
  const [typed, setTyped] = useState<{ text: string; value: string }>();

  function localizeNumber(number: string): string {
    return number.replace('.', decimalSeparator);
  }

  function changeText(text: string): void {
    const readings = interpretTypedNumber(text, decimalSeparator);
    const nextValue = readings.length === 1 ? readings[0] : AMBIGUOUS_NUMBER;
    setTyped({ text, value: nextValue });
    onChange(nextValue);
  }

  const text = typed?.value === value ? typed.text : localizeNumber(padDecimals(value, minDecimalCount));
  const readings = interpretTypedNumber(text, decimalSeparator);
  // `Number` drops trailing zeros, so that the choice reads 1.5 rather than 1.500.
  const choices =
    readings.length > 1 ? readings.map((reading) => localizeNumber(String(Number(reading)))) : [];
  return { text, changeText, choices };
}
