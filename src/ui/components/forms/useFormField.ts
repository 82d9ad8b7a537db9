import { useField } from 'formik';
import { type ComponentRef, type RefCallback, createContext, use, useCallback } from 'react';
import type { View } from 'react-native';

export type FieldView = ComponentRef<typeof View>;

/** The mounted fields by name, in screen order, so that the form can scroll to its first error. */
export const FieldViewsContext = createContext<Map<string, FieldView | null> | null>(null);

/** Set in a form that the return key of a field submits. */
export const SubmitOnEnterContext = createContext<(() => void) | undefined>(undefined);

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  markTouched: () => void;
  /** Set once the trader has left the field or submitted the form. */
  error: string | undefined;
  registerView: RefCallback<FieldView>;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  const fieldViews = use(FieldViewsContext);
  return {
    value,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
    error: touched ? error : undefined,
    registerView: useCallback((view) => void fieldViews?.set(name, view), [fieldViews, name]),
  };
}
