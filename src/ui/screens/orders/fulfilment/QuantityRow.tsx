import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type FulfilmentAction,
  type FulfilmentLine,
  getAvailableQuantity,
  readLineQuantity,
  stepLineQuantity,
} from '../../../../core/fulfilment';
import type { OrderKind } from '../../../../core/orders';
import { formatPack, getPack } from '../../../../core/products';
import { NumberFeedback, QuantityStepper, Row, Text, joinDetails, useFormField } from '../../../components';
import { useFormatters, useNumberText } from '../../../hooks';
import { SPACING } from '../../../theme';

interface QuantityRowProps {
  line: FulfilmentLine;
  kind: OrderKind;
  action: FulfilmentAction;
}

export function QuantityRow({ line, kind, action }: QuantityRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { value = '', setValue } = useFormField<string | undefined>(`quantities.${line.id}`);
  const numberText = useNumberText(value, setValue);
  const { error } = readLineQuantity(line, action, value);
  const quantity = formatters.formatQuantity(getAvailableQuantity(line, action), line.unit);
  const pack = getPack(line);

  return (
    <View style={styles.line}>
      <Row style={styles.row}>
        <View style={styles.description}>
          <Text variant="strong" numberOfLines={2}>
            {line.productName}
          </Text>
          <Text variant="caption" color="neutral">
            {joinDetails(
              t(`fulfilment.${action}.available.${kind}`, { quantity }),
              pack && formatPack(pack, line.unit, formatters),
            )}
          </Text>
        </View>
        <Row gap="xxs">
          <QuantityStepper
            name={line.productName}
            numberText={numberText}
            onStep={(stepCount) => setValue(stepLineQuantity(line, action, value, stepCount))}
          />
          {pack && (
            <Text variant="caption" color="neutral">
              {line.unit}
            </Text>
          )}
        </Row>
      </Row>
      <NumberFeedback numberText={numberText} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
