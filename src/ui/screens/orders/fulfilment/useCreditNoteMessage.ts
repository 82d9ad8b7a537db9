import { useTranslation } from 'react-i18next';
import { getCreditNote } from '../../../../core/fulfilment';
import { useFeedback, useFormatters, useStore } from '../../../hooks';

/** Returns a function that announces a credit note that was just issued. */
export function useCreditNoteMessage(): (creditNoteId: string) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const { formatAmount } = useFormatters();
  const { showMessage } = useFeedback();
  return async (creditNoteId) => {
    const { number, total, currency } = await store.runQuery(getCreditNote, creditNoteId);
    showMessage(t('fulfilment.creditNote.issued', { number, total: formatAmount(total, currency) }));
  };
}
