import type { ReactNode } from 'react';
import { useFeedback } from '../../hooks';
import type { IconName } from '../../theme';
import { type OptionProps, listOptionActions } from '../base';
import { PickerField } from './PickerField';

interface OptionFieldProps<Value> extends OptionProps<Value> {
  name: string;
  label: string;
  hint?: string;
  icon?: IconName;
}

/** A field whose value is chosen in a sheet. */
export function OptionField<Value>({
  name,
  label,
  hint,
  icon = 'menu-down',
  ...optionProps
}: OptionFieldProps<Value>): ReactNode {
  const { showActions } = useFeedback();
  const actions = listOptionActions(optionProps);
  return (
    <PickerField
      name={name}
      label={label}
      hint={hint}
      icon={icon}
      text={actions.find((action) => action.isSelected)?.label}
      onPress={() => showActions({ title: label, actions })}
    />
  );
}
