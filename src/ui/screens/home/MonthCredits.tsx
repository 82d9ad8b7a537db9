import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CurrencySum, getAmountAfterCredits } from '../../../core/statistics';
import { Row, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks';
import { SIZES } from '../../theme';

/** The month's credit notes and its total after them, in each currency that has some. */
export function MonthCredits({ sums, onPress }: { sums: CurrencySum[]; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  function renderRow(label: string, amount: number, currency: string): ReactNode {
    return (
      <Row style={styles.row}>
        <Text variant="caption" color="onHeroMuted">
          {label}
        </Text>
        <Text variant="caption" color="onHero">
          {formatAmount(amount, currency)}
        </Text>
      </Row>
    );
  }

  return sums.map(
    (sum) =>
      sum.credit && (
        <Touchable key={sum.currency} onPress={onPress} style={styles.credits}>
          {renderRow(t('fulfilment.creditNote.listTitle'), -sum.credit.amount, sum.currency)}
          {renderRow(t('fulfilment.creditNote.afterCredits'), getAmountAfterCredits(sum), sum.currency)}
        </Touchable>
      ),
  );
}

const styles = StyleSheet.create({
  credits: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
