import { type FormikProps, useFormik } from 'formik';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Draft } from '../../../../core/orders';

export type DraftUpdater = (update: (draft: Draft) => Draft) => void;

interface DraftForm {
  draft: Draft;
  formik: FormikProps<Omit<Draft, 'lines'>>;
  /** Applies `update` to the latest draft, also from a callback of an earlier render. */
  updateDraft: DraftUpdater;
}

/**
 * Holds the editor's values. The lines stay outside Formik, which deep-copies its initial values on every render,
 * and each validates itself, because a whole order is too long to validate per keystroke.
 */
export function useDraftForm({ lines: initialLines, ...initialValues }: Draft): DraftForm {
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const { values: header, setValues: setHeader } = formik;
  const [lines, setLines] = useState(initialLines);
  const draft = useMemo(() => ({ ...header, lines }), [header, lines]);
  const latestDraftRef = useRef(draft);
  useLayoutEffect(() => {
    latestDraftRef.current = draft;
  }, [draft]);

  const updateDraft = useCallback<DraftUpdater>(
    (update) => {
      latestDraftRef.current = update(latestDraftRef.current);
      const { lines: nextLines, ...nextHeader } = latestDraftRef.current;
      setLines(nextLines);
      void setHeader(nextHeader);
    },
    [setHeader],
  );

  return { draft, formik, updateDraft };
}
