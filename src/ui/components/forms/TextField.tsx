import { type ReactNode, use } from 'react';
import { LabelledInput, type LabelledInputProps } from './LabelledInput';
import { SubmitOnEnterContext, useFormField } from './useFormField';

export interface TextFieldProps extends LabelledInputProps {
  name: string;
}

export function TextField({ name, ...inputProps }: TextFieldProps): ReactNode {
  const { value, setValue, markTouched, error, registerView } = useFormField<string>(name);
  const submitForm = use(SubmitOnEnterContext);
  return (
    <LabelledInput
      value={value}
      onChangeText={setValue}
      onBlur={markTouched}
      onSubmitEditing={submitForm}
      error={error}
      frameRef={registerView}
      {...inputProps}
    />
  );
}
