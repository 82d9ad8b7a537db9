import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LedgerEntry, canReverseEntry, reverseEntry } from '../../../core/payments';
import {
  type Action,
  compactList,
  useAppNavigation,
  useFeedback,
  useFormatters,
  useStore,
} from '../../hooks';
import { Badge, ListRow, Text, joinDetails } from '../base';
import { describeEntry } from './entry-text';

interface EntryRowProps {
  entry: LedgerEntry;
  currency: string;
  /** Set on the order's own screen. */
  isOrderHidden?: boolean;
}

export function EntryRow({ entry, currency, isOrderHidden }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction, showActions, showMessage } = useFeedback();
  const { orderId, amount } = entry;
  const { title, details } = describeEntry(
    t,
    formatters,
    isOrderHidden ? { ...entry, orderNumber: null } : entry,
  );
  const unsignedAmount = formatters.formatAmount(Math.abs(amount), currency);
  const isVoid = entry.isReversed || entry.reversedEntryId !== null;

  async function requestReversal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('payments.reverseTitle', { amount: unsignedAmount }),
      message: t('payments.reverseMessage'),
      confirmLabel: t('payments.reverse'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.runCommand(reverseEntry, entry.id);
    showMessage(t('payments.reversedMessage'));
  }

  const actions = compactList<Action>([
    orderId !== null &&
      !isOrderHidden && {
        label: t('movements.openOrder'),
        icon: 'receipt-text-outline',
        onPress: () => navigation.navigate('OrderDetail', { orderId }),
      },
    canReverseEntry(entry) && { label: t('payments.reverse'), icon: 'undo', onPress: requestReversal },
  ]);

  return (
    <ListRow
      title={title}
      titleColor={isVoid ? 'neutral' : undefined}
      subtitle={joinDetails(formatters.formatDate(entry.date), details)}
      subtitleLineCount={3}
      trailing={
        <>
          <Text variant="strong" color={isVoid ? 'neutral' : amount < 0 ? 'primary' : 'text'}>
            {formatters.formatAmount(amount, currency)}
          </Text>
          {entry.isReversed && <Badge tone="neutral" label={t('payments.reversed')} />}
        </>
      }
      onPress={
        canReverseEntry(entry)
          ? () => showActions({ title: joinDetails(title, unsignedAmount), actions })
          : actions[0]?.onPress
      }
    />
  );
}
