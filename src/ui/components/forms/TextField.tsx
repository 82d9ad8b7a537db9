import type { ReactNode } from 'react';
import { LabelledInput, type LabelledInputProps } from './LabelledInput';
import { useFormField } from './useFormField';

export interface TextFieldProps extends LabelledInputProps {
  name: string;
}

export function TextField({ name, ...inputProps }: TextFieldProps): ReactNode {
  const { value, setValue, markTouched, error, registerView } = useFormField<string>(name);
  return (
    <LabelledInput
      value={value}
      onChangeText={setValue}
      onBlur={markTouched}
      error={error}
      frameRef={registerView}
      {...inputProps}
    />
  );
}
