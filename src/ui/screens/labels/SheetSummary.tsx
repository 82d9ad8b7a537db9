import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  type LabelOptions,
  type LabelSheet,
  PAGE_FORMATS,
  countLabelPages,
  countSheetLabels,
  getLabelBounds,
} from '../../../core/documents';
import { Card, Column, Row, Text } from '../../components';
import { useColors } from '../../theme';

interface SheetSummaryProps {
  sheet: LabelSheet;
  productCount: number;
  /** Undefined while a field is invalid. */
  options: LabelOptions | undefined;
}

const DIAGRAM_WIDTH = 92;

/** The first sheet with the labels that will be printed on it, beside the totals. */
export function SheetSummary({ sheet, productCount, options }: SheetSummaryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = PAGE_FORMATS[sheet.paperSize];
  const labelCount = productCount * (options?.copyCount ?? 0);
  const startIndex = (options?.startPosition ?? 1) - 1;

  function getLabelColor(labelIndex: number): string {
    if (labelIndex < startIndex) return 'none';
    return labelIndex < startIndex + labelCount ? colors.primary : colors.surface;
  }

  return (
    <Card>
      <Row gap="lg">
        <View aria-hidden>
          <Svg
            width={DIAGRAM_WIDTH}
            height={(DIAGRAM_WIDTH * height) / width}
            viewBox={`0 0 ${width} ${height}`}
          >
            <Rect width={width} height={height} rx={24} fill={colors.controlOutline} />
            {Array.from({ length: countSheetLabels(sheet) }, (_, labelIndex) => (
              <Rect
                key={labelIndex}
                {...getLabelBounds(sheet, labelIndex)}
                rx={14}
                fill={getLabelColor(labelIndex)}
                stroke={colors.controlOutline}
                strokeWidth={8}
              />
            ))}
          </Svg>
        </View>
        <Column gap="xs" style={styles.texts}>
          <Text variant="headline">{t('labels.labelCount', { count: labelCount })}</Text>
          {options && labelCount > 0 && (
            <Text>{t('labels.pageCount', { count: countLabelPages(labelCount, options) })}</Text>
          )}
          <Text variant="caption" color="neutral">
            {t('labels.startHint')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
