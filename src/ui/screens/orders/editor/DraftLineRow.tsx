import { type ReactNode, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type Draft,
  type DraftLine,
  applyLastPrice,
  createDraftCalculator,
  orderLineSchema,
  stepDraftLine,
  updateDraftLine,
} from '../../../../core/orders';
import { formatPack } from '../../../../core/products';
import { NumberFeedback, QuantityStepper, Text, Touchable, joinDetails } from '../../../components';
import { useFormatters, useNumberText } from '../../../hooks';
import { SIZES, SPACING, useLayoutMode } from '../../../theme';
import { LastPriceChip } from './LastPriceChip';
import type { DraftUpdater } from './useDraftForm';

const HEADER_FIELDS = ['kind', 'partyId', 'currency', 'isTaxInclusive'] as const;

interface DraftLineRowProps {
  line: DraftLine;
  header: Pick<Draft, (typeof HEADER_FIELDS)[number]>;
  updateDraft: DraftUpdater;
  onEdit: (line: DraftLine) => void;
}

/** Renders again only where its own line or the header changes, not on a keystroke in another line. */
export const DraftLineRow = memo(
  DraftLineView,
  (previous, next) =>
    (['line', 'updateDraft', 'onEdit'] as const).every((key) => previous[key] === next[key]) &&
    HEADER_FIELDS.every((field) => previous.header[field] === next.header[field]),
);

function DraftLineView({ line, header, updateDraft, onEdit }: DraftLineRowProps): ReactNode {
  const { t } = useTranslation();
  const layoutMode = useLayoutMode();
  const isRegular = layoutMode === 'regular';
  const formatters = useFormatters();
  const { formatAmount, formatPercent, formatPrice, formatQuantity } = formatters;
  const numberText = useNumberText(line.qty, (qty) =>
    updateDraft((draft) => updateDraftLine(draft, line.id, { qty })),
  );
  const { totals, error } = createDraftCalculator(header)([line]);
  const { kind, partyId, currency, isTaxInclusive } = header;
  const { product, productId, pack } = line;
  // Only the quantity is typed in the row; the dialog has validated the other figures.
  const unitPrice = orderLineSchema.shape.unitPrice.parse(line.unitPrice);
  const discountPct = orderLineSchema.shape.discountPct.parse(line.discountPct);

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Touchable
          onPress={() => onEdit(line)}
          style={[styles.description, layoutMode === 'stacked' && styles.wideDescription]}
        >
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          {pack && (
            <Text variant="caption" color="neutral">
              {formatPack(pack, product.unit, formatters)}
            </Text>
          )}
          <Text variant="caption" color="neutral">
            {joinDetails(
              product.isArchived && t('common.archived'),

              formatPrice(unitPrice, currency),

              t('movements.inStock', { quantity: formatQuantity(product.stockQty) }),
            )}
          </Text>
        </Touchable>
        <View style={isRegular ? styles.figures : styles.compactFigures}>
          <QuantityStepper
            name={product.name}
            numberText={numberText}
            onStep={(unitCount) => updateDraft((draft) => stepDraftLine(draft, line, unitCount))}
          />
          <View style={isRegular ? styles.amount : styles.compactAmount}>
            <Text variant="strong">
              {totals ? formatAmount(isTaxInclusive ? totals.total : totals.subtotal, currency) : '—'}
            </Text>
            {discountPct > 0 && (
              <Text variant="caption" color="neutral">
                {formatPercent(-discountPct)}
              </Text>
            )}
          </View>
        </View>
      </View>
      <NumberFeedback numberText={numberText} error={error} />
      {partyId !== null && (
        <LastPriceChip
          request={{ kind, partyId, currency, isTaxInclusive, productId, packSize: pack?.size ?? null }}
          currentPrice={{ unitPrice, discountPct }}
          onApply={(lastPrice) => updateDraft((draft) => applyLastPrice(draft, line.id, lastPrice))}
        />
      )}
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
    flexBasis: 100,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  wideDescription: { flexBasis: '100%' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  compactFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  amount: { minWidth: 60, alignItems: 'flex-end' },
  compactAmount: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
