import type { Action } from '../../hooks';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that picks one of a few options. */
export interface OptionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Returns the rows of a sheet that picks one of `options`. */
export function listOptionActions<Value>({ options, value, onChange }: OptionProps<Value>): Action[] {
  return options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
}
