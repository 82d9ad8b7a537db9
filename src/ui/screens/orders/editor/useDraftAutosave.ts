import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { type Draft, isDraftEmpty, restoreInvalidQuantities, saveDraft } from '../../../../core/orders';
import { useFeedback, useStore } from '../../../hooks';

const AUTOSAVE_DELAY_MS = 300;
/** A save validates every line, so a long order waits for a longer pause, and no save falls between keystrokes. */
const AUTOSAVE_DELAY_PER_LINE_MS = 2;

export interface DraftAutosave {
  /** Stores the draft now unless it is stored as it is. Resolves to its ID. */
  flushDraft: () => Promise<string>;
  /** Drops any unsaved change. Resolves to the draft's ID, if it was ever stored. */
  discardChanges: () => Promise<string | undefined>;
  hasSaveFailed: boolean;
}

/**
 * Stores `draft` shortly after each change, when the app leaves the foreground, and on unmount. A line whose
 * quantity is invalid keeps its stored one, and a draft that stays empty is not stored.
 */
export function useDraftAutosave(draft: Draft, isValid: boolean): DraftAutosave {
  const store = useStore();
  const { showError } = useFeedback();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const savedDraftRef = useRef<Draft | null>(draft);
  const lastValidDraftRef = useRef(draft);
  // Saves are chained, so that the second one updates the order that the first one created.
  const orderIdRef = useRef(Promise.resolve(draft.id));

  function storeDraft(values: Draft): Promise<string> {
    const previousId = orderIdRef.current;
    const isSaved = savedDraftRef.current === values;
    savedDraftRef.current = values;
    const saving = previousId.then((id) =>
      id && isSaved && savedDraftRef.current ? id : store.runCommand(saveDraft, { ...values, id }),
    );
    orderIdRef.current = saving.then(
      (id) => {
        lastValidDraftRef.current = values;
        setHasSaveFailed(false);
        return id;
      },
      () => {
        savedDraftRef.current = null;
        setHasSaveFailed(true);
        return previousId;
      },
    );
    return saving;
  }

  function discardChanges(): Promise<string | undefined> {
    savedDraftRef.current = draft;
    return orderIdRef.current;
  }

  const saveChanges = useEffectEvent(() => {
    const savedDraft = savedDraftRef.current;
    if (savedDraft === draft || (savedDraft && [savedDraft, draft].every(isDraftEmpty))) return;
    const values = isValid ? draft : restoreInvalidQuantities(draft, lastValidDraftRef.current);
    // The editor already shows why an invalid draft has no total.
    storeDraft(values).catch((error: unknown) => isValid && !hasSaveFailed && showError(error));
  });

  useEffect(() => {
    const delayMs = AUTOSAVE_DELAY_MS + draft.lines.length * AUTOSAVE_DELAY_PER_LINE_MS;
    const timer = setTimeout(() => saveChanges(), delayMs);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveChanges());
    return () => {
      subscription.remove();
      saveChanges();
    };
  }, []);

  return { flushDraft: () => storeDraft(draft), discardChanges, hasSaveFailed };
}
