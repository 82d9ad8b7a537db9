import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportPreview, createRejectedRowTable } from '../../../../core/spreadsheets';
import { CardList, EmptyState, Icon, ListRow, StatTile, StatTileRow, Text } from '../../../components';
import { compactList, useFormatters, useSpreadsheetExport } from '../../../hooks';
import { translateError } from '../../../i18n';
import { type PreviewItem, type PreviewSection, listPreviewItems } from './preview-items';
import { AdditionRow, ChangeRow, IssueRow } from './PreviewRows';

interface PreviewListProps {
  preview: ImportPreview;
  /** Shown above the counts. */
  children: ReactNode;
}

export function PreviewList({ preview, children }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { exportTables } = useSpreadsheetExport();
  const [expandedSections, setExpandedSections] = useState<readonly PreviewSection[]>([]);
  const items = listPreviewItems(preview, expandedSections);
  const {
    table,
    errors,
    totalRowNumber,
    plan: { unchangedRowCount },
  } = preview;
  const remarks = compactList([
    unchangedRowCount > 0 && t('importing.unchanged', { count: unchangedRowCount }),
    totalRowNumber !== null && t('importing.totalRow', { rowNumber: totalRowNumber }),
  ]).join(' ');

  function exportRejectedRows(): Promise<void> {
    const sheetName = t('importing.rejectedRows');
    return exportTables(sheetName, () => [
      createRejectedRowTable(table, errors, {
        sheetName,
        rowNumberHeader: t('importing.rowNumberHeader'),
        reasonHeader: t('importing.reasonHeader'),
        describeReason: (reason) => translateError(t, reason),
      }),
    ]);
  }

  function renderItem(item: PreviewItem): ReactNode {
    switch (item.type) {
      case 'issue':
        return <IssueRow issue={item.issue} table={table} isError={item.section === 'errors'} />;
      case 'change':
        return <ChangeRow row={item.row} field={item.field} />;
      case 'category':
        return <ListRow title={item.name} />;
      case 'addition':
        return <AdditionRow values={item.row.values} />;
      case 'showAll':
        return (
          <ListRow
            title={t('importing.showAll', { itemCount: item.itemCount })}
            titleColor="primary"
            leading={<Icon name="chevron-down" color="primary" />}
            onPress={() => setExpandedSections([...expandedSections, item.section])}
          />
        );
      case 'exportRejectedRows':
        return (
          <ListRow
            title={t('importing.exportRejectedRows')}
            titleColor="primary"
            leading={<Icon name="export-variant" color="primary" />}
            onPress={exportRejectedRows}
          />
        );
    }
  }

  return (
    <CardList
      rows={items}
      renderRow={renderItem}
      getSectionTitle={({ section }) => t(`importing.sections.${section}`)}
      header={
        <>
          {children}
          <CountTiles preview={preview} />
        </>
      }
      footer={
        items.length > 0 &&
        remarks !== '' && (
          <Text variant="caption" color="neutral">
            {remarks}
          </Text>
        )
      }
      placeholder={
        unchangedRowCount > 0 ? (
          <EmptyState icon="check" title={t('importing.nothingToChange')} message={remarks} />
        ) : (
          <EmptyState
            icon="table-off"
            tone="neutral"
            title={t('importing.noRows')}
            message={t('importing.noRowsHint')}
          />
        )
      }
    />
  );
}

function CountTiles({ preview: { plan, errors } }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const updatedCount = plan.rows.filter(({ record }) => record).length;
  const errorCount = new Set(errors.map(({ rowNumber }) => rowNumber)).size;
  return (
    <StatTileRow>
      <StatTile label={t('importing.counts.added')} value={formatCount(plan.rows.length - updatedCount)} />
      <StatTile label={t('importing.counts.updated')} value={formatCount(updatedCount)} />
      <StatTile
        label={t('importing.counts.errors')}
        value={formatCount(errorCount)}
        tone={errorCount > 0 ? 'danger' : undefined}
      />
    </StatTileRow>
  );
}
