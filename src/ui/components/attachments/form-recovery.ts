import { CommonActions, useRoute } from '@react-navigation/native';
import { type FormikValues, useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { isPendingAttachment } from '../../../core/attachments';
import type { CachedFile } from '../../../platform';
import { useAppNavigation, useFeedback, usePlatform } from '../../hooks';

interface FormSnapshot {
  routeName: string;
  params: object;
  fieldName: string;
  values: FormikValues;
}

interface RecoverableParams {
  listenerKey?: string;
  recovery?: Pick<FormSnapshot, 'fieldName' | 'values'> & { file: CachedFile | null };
}

/**
 * Returns a function that serializes the form around the field `fieldName`. Where `FormRecovery` has reopened
 * that form, restores its values and passes the picked file, if the system kept it, to `onFileRecovered`.
 */
export function useFormSnapshot(
  fieldName: string,
  onFileRecovered: (file: CachedFile) => Promise<void>,
): () => string {
  const route = useRoute();
  const { showError } = useFeedback();
  const { values, setValues } = useFormikContext<FormikValues>();
  // The listener belongs to a screen of this launch.
  const { recovery, listenerKey, ...params }: RecoverableParams = route.params ?? {};

  const restoreForm = useEffectEvent(async () => {
    if (recovery?.fieldName !== fieldName) return;
    await setValues({ ...values, ...recovery.values });
    if (recovery.file) await onFileRecovered(recovery.file);
  });
  useEffect(() => void restoreForm().catch(showError), [showError]);

  return () => {
    const snapshot: FormSnapshot = { routeName: route.name, params, fieldName, values };
    return JSON.stringify(snapshot, (_, value: unknown) => (isPendingAttachment(value) ? undefined : value));
  };
}

/** Reopens the form whose image picker was open when the system ended the app. */
export function FormRecovery(): null {
  const navigation = useAppNavigation();
  const { imagePicker } = usePlatform();
  const { showError } = useFeedback();

  const reopenForm = useEffectEvent(async () => {
    const pick = await imagePicker.takeInterruptedPick();
    if (!pick) return;
    const { routeName, params, ...form } = JSON.parse(pick.recoveryState) as FormSnapshot;
    navigation.dispatch(
      CommonActions.navigate(routeName, { ...params, recovery: { ...form, file: pick.file } }),
    );
  });
  useEffect(() => void reopenForm().catch(showError), [showError]);
  return null;
}
