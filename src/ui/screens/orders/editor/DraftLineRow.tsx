import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type DraftLine,
  calculateDraftTotals,
  orderLineSchema,
  stepDraftLine,
  updateDraftLine,
} from '../../../../core/orders';
import { NumberChoices, QuantityStepper, Text, Touchable, joinDetails } from '../../../components';
import { useFormatters, useNumberText } from '../../../hooks';
import { translateError } from '../../../i18n';
import { SIZES, SPACING } from '../../../theme';
import type { DraftUpdater } from './useDraftForm';

interface DraftLineRowProps {
  line: DraftLine;
  currency: string;
  updateDraft: DraftUpdater;
  onEdit: (line: DraftLine) => void;
}

export function DraftLineRow({ line, currency, updateDraft, onEdit }: DraftLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, formatPrice, formatQuantity } = useFormatters();
  const numberText = useNumberText(line.qty, (qty) =>
    updateDraft((draft) => updateDraftLine(draft, line.id, { qty })),
  );
  const { totals, error } = calculateDraftTotals([line], currency);
  const { product } = line;
  // Only the quantity is typed in the row; the dialog has validated the other figures.
  const unitPrice = orderLineSchema.shape.unitPrice.parse(line.unitPrice);
  const discountPct = orderLineSchema.shape.discountPct.parse(line.discountPct);

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Touchable onPress={() => onEdit(line)} style={styles.description}>
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" color="neutral">
            {joinDetails(
              formatPrice(unitPrice, currency),
              discountPct > 0 && formatPercent(-discountPct),
              t('movements.inStock', { quantity: formatQuantity(product.stockQty) }),
            )}
          </Text>
        </Touchable>
        <View style={styles.figures}>
          <QuantityStepper
            name={product.name}
            numberText={numberText}
            onStep={(unitCount) => updateDraft((draft) => stepDraftLine(draft, line, unitCount))}
          />
          <View style={styles.amount}>
            <Text variant="strong">{totals ? formatAmount(totals.subtotal, currency) : '—'}</Text>
          </View>
        </View>
      </View>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {translateError(t, error)}
        </Text>
      )}
      <NumberChoices {...numberText} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingStart: SPACING.lg, paddingEnd: SPACING.md, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  amount: { minWidth: 60, alignItems: 'flex-end' },
});
