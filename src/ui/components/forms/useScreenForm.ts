import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDiscardGuard } from '../../hooks';
import { type SchemaForm, type SchemaFormOptions, useSchemaForm } from './useSchemaForm';

export interface ScreenFormOptions<Values, Result> extends SchemaFormOptions<Values> {
  onSubmit: (values: Values) => Promise<Result>;
  /** Called once the form has rendered as saved, when leaving no longer asks. */
  onSaved: (result: Result) => void;
}

/** The state of a form that fills a screen, and that asks before its unsaved changes are discarded. */
export function useScreenForm<Values extends FormikValues, Result>({
  schema,
  initialValues,
  onSubmit,
  onSaved,
}: ScreenFormOptions<Values, Result>): SchemaForm<Values> & { isSaved: boolean } {
  const [outcome, setOutcome] = useState<{ result: Result }>();
  const form = useSchemaForm({
    schema,
    initialValues,
    onSubmit: async (values) => setOutcome({ result: await onSubmit(values) }),
  });

  useDiscardGuard(form.formik.dirty && !outcome);
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (outcome) reportSaved(outcome.result);
  }, [outcome]);

  return { ...form, isSaved: Boolean(outcome) };
}
