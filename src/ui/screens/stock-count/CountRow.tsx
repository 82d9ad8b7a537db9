import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type CountItem, countEntrySchema, setCountedQuantity } from '../../../core/counting';
import { type AppError, QUANTITY_SCALE, listFieldErrors, toDecimalText } from '../../../core/lib';
import { Badge, Column, NumberFeedback, Row, Text, TextInput, joinDetails } from '../../components';
import { useFeedback, useFormatters, useNumberText, useStore } from '../../hooks';
import { RADIUS, SPACING, createStyleHook } from '../../theme';

/** The key drops the typed text and the focus when the row is recycled, or its product is scanned. */
export function renderCountRow(item: CountItem): ReactNode {
  return <CountRow key={`${item.id}/${item.scanNumber}`} item={item} />;
}

function CountRow({ item }: { item: CountItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useStore();
  const { showError } = useFeedback();
  const { formatQuantity, formatSignedQuantity } = useFormatters();
  const [typed, setTyped] = useState<{ value: string; error?: AppError }>();
  const numberText = useNumberText(typed?.value ?? toDecimalText(item.countedQty, QUANTITY_SCALE), saveValue);
  const { id: productId, name, unit, expectedQty, differenceQty } = item;
  const isCounted = item.countedQty !== null;
  const movedQty = item.stockQty - expectedQty;

  function saveValue(value: string): void {
    const result = countEntrySchema.safeParse({ productId, countedQty: value });
    setTyped({ value, error: result.error && listFieldErrors(result.error)[0] });
    // Invalid text makes the product uncounted; otherwise its last valid prefix would stay as the count.
    store
      .runCommand(setCountedQuantity, { productId, countedQty: result.success ? value : '' })
      .catch((error: unknown) => {
        setTyped(undefined);
        showError(error);
      });
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md">
        <View style={styles.description}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="neutral" numberOfLines={2}>
              {joinDetails(
                item.sku,
                t('stockCount.expected', { quantity: formatQuantity(expectedQty, unit) }),
              )}
            </Text>
            {isCounted &&
              (differenceQty === 0 ? (
                <Badge tone="success" label={t('stockCount.matches')} />
              ) : (
                <Badge
                  tone={differenceQty < 0 ? 'warning' : 'info'}
                  label={t(differenceQty < 0 ? 'stockCount.missing' : 'stockCount.extra', {
                    quantity: formatQuantity(Math.abs(differenceQty)),
                  })}
                />
              ))}
          </View>
        </View>
        <TextInput
          aria-label={t('stockCount.countOf', { name })}
          inputMode="decimal"
          selectTextOnFocus
          placeholder="—"
          value={numberText.text}
          onChangeText={numberText.changeText}
          style={[styles.input, isCounted && styles.countedInput, typed?.error && styles.invalidInput]}
        />
      </Row>
      <NumberFeedback numberText={numberText} error={typed?.error} />
      {movedQty !== 0 && (
        <Text variant="caption" color="warning">
          {t('stockCount.stockMoved', { quantity: formatSignedQuantity(movedQty, unit) })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingStart: SPACING.lg, paddingEnd: SPACING.md, paddingVertical: SPACING.sm },
  description: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  input: {
    width: '26%',
    maxWidth: 140,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: colors.controlOutline,
    textAlign: 'center',
    fontWeight: '500',
  },
  countedInput: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  invalidInput: { borderColor: colors.danger },
}));
