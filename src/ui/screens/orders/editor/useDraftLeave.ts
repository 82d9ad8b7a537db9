import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Draft, deleteDraft, isDraftEmpty } from '../../../../core/orders';
import { useAppNavigation, useFeedback, useStore } from '../../../hooks';
import type { DraftAutosave } from './useDraftAutosave';

/** On Back from a changed `draft` while `isEnabled`, says that it is kept, or deletes it where nothing is left in it. */
export function useDraftLeave(
  draft: Draft,
  { flushDraft, discardChanges }: DraftAutosave,
  isEnabled: boolean,
): void {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { showError, showMessage } = useFeedback();
  const [initialDraft] = useState(draft);

  const leaveDraft = useEffectEvent(async () => {
    if (!isEnabled || draft === initialDraft) return;
    try {
      if (isDraftEmpty(draft)) {
        const orderId = await discardChanges();
        if (orderId) await store.runCommand(deleteDraft, orderId);
      } else {
        await flushDraft();
        showMessage(t('orders.draftSaved'));
      }
    } catch (error) {
      showError(error);
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') void leaveDraft();
      }),
    [navigation],
  );
}
