import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { ReportRow, ReportTable } from '../../../core/statistics';
import { useAppNavigation, useFormatters, useLayoutWidth } from '../../hooks';
import { SPACING } from '../../theme';
import { joinDetails } from '../base';
import { CardList, type CardListProps } from '../lists';
import { ReportTableRow } from './ReportTableRow';
import { formatCells, listHeaderCells } from './table-cells';
import { calculateTableLayout } from './table-layout';
import { useOpenOrders } from './useOpenOrders';

interface ListItem {
  id: string;
  /** -1 is the header row, and the table's row count is its total row. */
  rowIndex: number;
}

interface ReportTableListProps extends Pick<
  CardListProps<ListItem>,
  'header' | 'footer' | 'placeholder' | 'onEndReached'
> {
  /** Without it, the list shows `placeholder`. */
  table: ReportTable | undefined;
}

/** The list's padding and the card's border, on both sides. */
const TABLE_INSET = 2 * (SPACING.lg + 1);
/** Fills a phone's screen below the chart. */
const FIRST_ITEM_COUNT = 7;

/** A screen's scrolling body: `header`, then a virtualized table whose rows open their orders or product. */
export function ReportTableList({ table, onEndReached, ...listProps }: ReportTableListProps): ReactNode {
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const openOrders = useOpenOrders();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, onLayout] = useLayoutWidth(windowWidth);
  // After a change of grouping, the rows below the screen are rendered once the first ones are shown.
  const shownTitle = useDeferredValue(table?.labelTitle);
  const isRegrouped = shownTitle !== undefined && shownTitle !== table?.labelTitle;
  const items = table ? listItems(table, isRegrouped ? FIRST_ITEM_COUNT : Infinity) : [];
  const layout = table && calculateTableLayout(table, formatters, width - TABLE_INSET, fontScale);

  function getPressHandler({ links, productId }: ReportRow): (() => void) | undefined {
    if (productId) return () => navigation.navigate('ProductDetail', { productId });
    return links.length > 0 ? () => openOrders(links) : undefined;
  }

  function renderRow({ rowIndex }: ListItem): ReactNode {
    if (!table || !layout) return null;
    if (rowIndex < 0)
      return (
        <ReportTableRow
          variant="header"
          label={table.labelTitle}
          cells={listHeaderCells(table)}
          layout={layout}
        />
      );
    const row = rowIndex < table.rowCount ? table.getRow(rowIndex) : table.totalRow;
    return (
      row && (
        <ReportTableRow
          variant={row === table.totalRow || row.isTotal ? 'total' : 'body'}
          label={row.label}
          detail={joinDetails(row.detail, row.note)}
          cells={formatCells(table, row.values, formatters)}
          layout={layout}
          onPress={getPressHandler(row)}
        />
      )
    );
  }

  return (
    <View style={styles.list} onLayout={onLayout}>
      <CardList
        {...listProps}
        rows={items}
        renderRow={renderRow}
        onEndReached={isRegrouped ? undefined : onEndReached}
      />
    </View>
  );
}

function listItems({ rowCount, totalRow }: ReportTable, maxItemCount: number): ListItem[] {
  return Array.from({ length: Math.min(rowCount + (totalRow ? 2 : 1), maxItemCount) }, (_, index) => ({
    id: String(index),
    rowIndex: index - 1,
  }));
}

const styles = StyleSheet.create({ list: { flex: 1 } });
