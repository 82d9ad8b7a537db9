import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Text } from '../base';

interface ListToolbarProps {
  searchField?: ReactNode;
  /** A count or total of the matching rows. */
  summary?: string | false;
  /** Filter chips. */
  children?: ReactNode;
}

/** Stays above a list while it scrolls. */
export function ListToolbar({ searchField, summary, children }: ListToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      {searchField}
      <View style={styles.filters}>
        {children}
        {summary ? (
          <Text variant="caption" color="neutral" style={styles.summary}>
            {summary}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: SPACING.xs,
  },
  summary: { marginStart: 'auto', paddingVertical: SPACING.xs, flexShrink: 1 },
});
