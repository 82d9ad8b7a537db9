import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { Column, SectionTitle } from '../base';

/** The phones' default, which the browser would double. */
const DRAW_DISTANCE = 250;
/** About a screen of rows. The default of 2 fills a screen in six layout passes. */
const INITIAL_BATCH_SIZE = 12;

export interface CardListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  /** Gives each run of rows with one title its own card. */
  getSectionTitle?: (row: Row) => string;
  header?: ReactNode;
  footer?: ReactNode;
  placeholder?: ReactElement;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<Row>>;
}

/**
 * A virtualized list whose rows look like one card. Row components are recycled, so one with an input needs the
 * row's ID as its `key`, or the focus and the typed text would pass to another row.
 */
export function CardList<Row extends { id: string }>({
  rows,
  renderRow,
  getSectionTitle,
  header,
  footer,
  placeholder,
  onEndReached,
  ref,
}: CardListProps<Row>): ReactNode {
  const styles = useStyles();

  function isSameSection(row: Row, otherRow: Row | undefined): boolean {
    return otherRow !== undefined && getSectionTitle?.(row) === getSectionTitle?.(otherRow);
  }

  function renderItem({ item, index }: { item: Row; index: number }): ReactElement {
    const isFirst = !isSameSection(item, rows[index - 1]);
    const isLast = !isSameSection(item, rows[index + 1]);
    return (
      <>
        {isFirst && getSectionTitle && (
          <View style={[styles.header, index > 0 && styles.footer]}>
            <SectionTitle>{getSectionTitle(item)}</SectionTitle>
          </View>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={rows.length > 0 && styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={placeholder}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: INITIAL_BATCH_SIZE }}
      // By default, a row added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.floatingButton + SPACING.xxl },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.lg,
    borderTopEndRadius: RADIUS.lg,
  },
  lastRow: { overflow: 'hidden', borderBottomStartRadius: RADIUS.lg, borderBottomEndRadius: RADIUS.lg },
}));
