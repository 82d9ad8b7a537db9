import { type FormikErrors, type FormikProps, type FormikValues, setIn, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { type AppError, isAppError, listFieldErrors } from '../../../core/lib';
import { translateError } from '../../i18n';

export interface SchemaFormOptions<Values> {
  schema: z.ZodType<unknown, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (values: Values) => unknown;
}

export interface SchemaForm<Values> {
  formik: FormikProps<Values>;
  /** Resolves to the names of the invalid fields. Rejects with any failure that names no field. */
  submitForm: () => Promise<(string | undefined)[]>;
}

/** Formik state validated by a core schema. A command's field error is shown like a validation error. */
export function useSchemaForm<Values extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  const { t } = useTranslation();

  function validateValues(values: Values): AppError[] {
    const result = schema.safeParse(values);
    return result.success ? [] : listFieldErrors(result.error);
  }

  function toFormikErrors(errors: AppError[]): FormikErrors<Values> {
    return errors.reduce(
      (tree, error) => setIn(tree, error.field ?? '', translateError(t, error)) as FormikErrors<Values>,
      {},
    );
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => toFormikErrors(validateValues(values)),
    // Validating on blur would erase a command's error before the trader has changed the field.
    validateOnBlur: false,
    onSubmit: (values) => Promise.resolve(onSubmit(values)),
  });

  async function submitForm(): Promise<(string | undefined)[]> {
    try {
      await formik.submitForm();
      return validateValues(formik.values).map((error) => error.field);
    } catch (error) {
      if (!isAppError(error) || !error.field) throw error;
      formik.setErrors(toFormikErrors([error]));
      return [error.field];
    }
  }

  return { formik, submitForm };
}
