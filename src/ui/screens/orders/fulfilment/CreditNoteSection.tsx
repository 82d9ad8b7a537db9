import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderWithFulfilment } from '../../../../core/fulfilment';
import { sumBy } from '../../../../core/lib';
import { Avatar, ListRow, RowGroup, SectionTitle, Text, ValueRow, joinDetails } from '../../../components';
import { useFormatters } from '../../../hooks';
import { SPACING } from '../../../theme';
import { useFulfilmentPdf } from './useFulfilmentPdf';

/** Lists the order's credit notes, each opening its PDF. Shows nothing where it has none. */
export function CreditNoteSection({ order }: { order: OrderWithFulfilment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { previewCreditNote } = useFulfilmentPdf();
  const { creditNotes, currency } = order;
  if (creditNotes.length === 0) return null;
  const remainingTotal = order.total - sumBy(creditNotes, (creditNote) => creditNote.total);
  return (
    <>
      <SectionTitle>{t('fulfilment.creditNote.listTitle')}</SectionTitle>
      <RowGroup>
        {creditNotes.map(({ id, number, date, reason, isRestocked, total }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={joinDetails(
              formatDate(date),
              t(`fulfilment.creditNote.reason.${reason}`),
              reason === 'return' && !isRestocked && t('fulfilment.creditNote.notRestocked'),
            )}
            leading={<Avatar icon="undo-variant" />}
            trailing={<Text variant="strong">{formatAmount(-total, currency)}</Text>}
            onPress={() => previewCreditNote(id)}
          />
        ))}
        <View style={styles.total}>
          <ValueRow
            label={t('fulfilment.creditNote.afterCredits')}
            value={formatAmount(remainingTotal, currency)}
          />
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
