import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncHandler } from '../../hooks';
import { SPACING } from '../../theme';
import { Button } from '../base';
import { DialogPortal, DialogView } from '../dialogs';
import { SubmitOnEnterContext } from './useFormField';
import { type SchemaFormOptions, useSchemaForm } from './useSchemaForm';

interface FormDialogProps<Values> extends SchemaFormOptions<Values> {
  title: string;
  submitLabel?: string;
  /** Called on Cancel and after a successful submission. */
  onClose: () => void;
  children: ReactNode;
}

/** A form of a few fields. Once edited, a tap outside no longer closes it. */
export function FormDialog<Values extends FormikValues>(props: FormDialogProps<Values>): ReactNode {
  // The form's state must be inside the portal. Props cross it one commit late, and a native input whose
  // `value` is late reverts the typed text, which moves the caret.
  return (
    <DialogPortal>
      <FormDialogView {...props} />
    </DialogPortal>
  );
}

function FormDialogView<Values extends FormikValues>({
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...options
}: FormDialogProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formik, submitForm } = useSchemaForm({
    ...options,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  const { runHandler: submitDialog, isRunning } = useAsyncHandler(submitForm);
  const buttons = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      <Button
        label={submitLabel ?? t('common.save')}
        isDisabled={isRunning}
        onPress={submitDialog}
        style={{ marginEnd: SPACING.md, marginVertical: SPACING.xs }}
      />
    </>
  );
  return (
    <DialogView title={title} onDismiss={formik.dirty ? undefined : onClose} buttons={buttons}>
      <FormikProvider value={formik}>
        <SubmitOnEnterContext value={submitDialog}>{children}</SubmitOnEnterContext>
      </FormikProvider>
    </DialogView>
  );
}
