import type { TFunction } from 'i18next';
import type { Formatters } from '../../../core/lib';
import type { LedgerEntry } from '../../../core/payments';
import { joinDetails } from '../base';

/** Words an entry alike on screen and on the statement. */
export function describeEntry(
  t: TFunction,
  { formatDate }: Formatters,
  entry: LedgerEntry,
): { title: string; details: string } {
  const { type, orderNumber, creditNoteNumber, method, dueDate, note } = entry;
  const title = t(`payments.entry.${type}`, { number: creditNoteNumber ?? orderNumber ?? '' });
  return {
    title: entry.reversedEntryId ? t('payments.reversalOf', { entry: title }) : title,
    details: joinDetails(
      method && t(`payments.method.${method}`),
      type !== 'order' && orderNumber,
      dueDate && t('payments.dueOn', { date: formatDate(dueDate) }),
      note,
    ),
  };
}
