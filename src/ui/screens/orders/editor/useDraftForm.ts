import { type FormikProps, useFormik } from 'formik';
import { useLayoutEffect, useRef, useState } from 'react';
import type { Draft } from '../../../../core/orders';

export type DraftUpdater = (update: (draft: Draft) => Draft) => void;

interface DraftForm {
  formik: FormikProps<Draft>;
  /** Applies `update` to the latest draft, also from a callback of an earlier render. */
  updateDraft: DraftUpdater;
}

/** Holds the editor's values. Each line validates itself, because a whole order is too long to validate per keystroke. */
export function useDraftForm(initialDraft: Draft): DraftForm {
  const [initialValues] = useState(initialDraft);
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const latestDraftRef = useRef(formik.values);
  useLayoutEffect(() => {
    latestDraftRef.current = formik.values;
  }, [formik.values]);

  return {
    formik,
    updateDraft(update) {
      latestDraftRef.current = update(latestDraftRef.current);
      void formik.setValues(latestDraftRef.current);
    },
  };
}
