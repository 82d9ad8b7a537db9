import type { ReactNode } from 'react';
import { useFeedback } from '../../hooks';
import { Chip, type Option, listOptionActions } from '../base';

interface OptionChipProps<Value> {
  title: string;
  /** The chip's label while no option is chosen. */
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that picks one of a few options. */
export function OptionChip<Value extends string>({
  title,
  placeholder,
  options,
  value,
  onChange,
}: OptionChipProps<Value>): ReactNode {
  const { showActions } = useFeedback();
  const actions = listOptionActions({ options, value, onChange });
  return (
    <Chip
      label={actions.find((action) => action.isSelected)?.label ?? placeholder}
      isSelected={value !== undefined}
      onPress={() => showActions({ title, actions })}
      onClear={() => onChange(undefined)}
    />
  );
}
