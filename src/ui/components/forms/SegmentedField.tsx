import type { ReactNode } from 'react';
import { type Option, SegmentedControl } from '../base';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface SegmentedFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
}

export function SegmentedField<Value>({ name, ...controlProps }: SegmentedFieldProps<Value>): ReactNode {
  const { value, setValue, error, registerView } = useFormField<Value>(name);
  return (
    <FieldFrame isBare ref={registerView} error={error}>
      <SegmentedControl {...controlProps} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
