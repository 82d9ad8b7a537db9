import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { Text, Touchable, ValueRow } from '../base';
import type { Cell } from './table-cells';
import { ROW_PADDING, type TableLayout } from './table-layout';

interface ReportTableRowProps {
  variant: 'header' | 'body' | 'total';
  label: string;
  detail?: string | null;
  cells: Cell[];
  layout: TableLayout;
  onPress?: () => unknown;
}

export function ReportTableRow({
  variant,
  label,
  detail,
  cells,
  layout,
  onPress,
}: ReportTableRowProps): ReactNode {
  const color = variant === 'header' ? 'neutral' : 'text';
  const rowStyle = [styles.row, layout.mode !== 'row' && styles.stackedRow];
  const content = (
    <>
      <View style={layout.mode === 'row' && styles.label}>
        <Text color={color} numberOfLines={2} style={styles[variant]}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="neutral" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {layout.mode === 'list' ? (
        variant !== 'header' &&
        cells
          .flat()
          .map(({ title, text }, lineIndex) => (
            <ValueRow key={lineIndex} variant="caption" label={title} value={text} />
          ))
      ) : (
        <View style={styles.cells}>
          {cells.map((lines, cellIndex) => (
            <View key={cellIndex} style={[styles.cell, { minWidth: layout.cellWidths[cellIndex] }]}>
              {lines.map(({ text, tone }, lineIndex) => (
                <Text
                  key={lineIndex}
                  variant="caption"
                  color={tone ?? color}
                  style={lineIndex === 0 && styles[variant]}
                >
                  {text}
                </Text>
              ))}
            </View>
          ))}
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;

  const cellNames = cells.flat().map(({ title, text }) => `${title}: ${text}`);
  return (
    <Touchable
      aria-label={[label, detail, ...cellNames].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[rowStyle, styles.touchable]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  touchable: { minHeight: SIZES.touchTarget },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  label: { flex: 1 },
  cells: { flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { alignItems: 'flex-end' },
  header: { fontSize: 13, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  total: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
});
