import { Children, Fragment, type ReactNode, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, createStyleHook, mapTokens } from '../../theme';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gapStyles[gap], style]} />;
}

export function Row({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[useStyles().row, gapStyles[gap], style]} />;
}

/** A row that wraps where long labels or large text leave no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <Row style={useStyles().buttonRow}>{children}</Row>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A padded surface. */
export function Card({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  const styles = useStyles();
  return <Column {...props} gap={gap} style={[styles.card, styles.cardPadding, style]} />;
}

/** A surface whose children are rows, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" color="neutral" style={useStyles().sectionTitle}>
      {children}
    </Text>
  );
}

const gapStyles = StyleSheet.create(mapTokens(SPACING, (gap) => ({ gap })));

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  buttonRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  divider: { height: 1, backgroundColor: colors.outline },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  cardPadding: { padding: SPACING.lg },
  sectionTitle: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, marginHorizontal: SPACING.xxs },
}));
