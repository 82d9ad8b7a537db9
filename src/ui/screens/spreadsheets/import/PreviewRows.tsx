import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERCENT_SCALE, PRICE_SCALE, QUANTITY_SCALE, parseDecimal } from '../../../../core/lib';
import type { PartyKind } from '../../../../core/parties';
import {
  type EntityField,
  type FieldTexts,
  type ImportIssue,
  type ImportTable,
  PRODUCT_COLUMNS,
  type PlannedRow,
  getStockDifference,
} from '../../../../core/spreadsheets';
import { Icon, ListRow, Text, joinDetails } from '../../../components';
import { useFormatters, useSettings } from '../../../hooks';
import { translateError } from '../../../i18n';
import { TARGET_LABEL_KEYS } from './target-labels';

const MAX_DETAIL_LINE_COUNT = 10;
/** Longer old and new values would wrap at the end of a row, so they go below its title. */
const MAX_TRAILING_LENGTH = 14;

interface IssueRowProps {
  issue: ImportIssue;
  table: ImportTable;
  isError: boolean;
}

export function IssueRow({ issue, table, isError }: IssueRowProps): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, field, columnIndex, reason } = issue;
  const header = columnIndex !== undefined && table.headers[columnIndex];
  return (
    <ListRow
      title={joinDetails(t('importing.row', { rowNumber }), header || (field && t(TARGET_LABEL_KEYS[field])))}
      subtitle={translateError(t, reason)}
      subtitleLineCount={MAX_DETAIL_LINE_COUNT}
      leading={
        isError ? (
          <Icon name="alert-circle-outline" color="danger" />
        ) : (
          <Icon name="alert-outline" color="warning" />
        )
      }
    />
  );
}

export function ChangeRow({ row, field }: { row: PlannedRow; field: EntityField }): ReactNode {
  const { t } = useTranslation();
  const { formatSignedQuantity } = useFormatters();
  const formatValue = useValueFormatter();
  const title = row.record?.values.name ?? '';
  const label = t(TARGET_LABEL_KEYS[field]);
  const values = {
    oldValue: formatValue(field, row.record?.values[field]),
    newValue: formatValue(field, row.values[field]),
  };
  if (!isNumberField(field) || values.oldValue.length + values.newValue.length > MAX_TRAILING_LENGTH) {
    const subtitle = t('importing.fieldChange', { field: label, ...values });
    return <ListRow title={title} subtitle={subtitle} subtitleLineCount={MAX_DETAIL_LINE_COUNT} />;
  }
  const difference = field === 'stockQty' ? getStockDifference(row) : 0;
  return (
    <ListRow
      title={title}
      subtitle={label}
      trailing={
        <>
          <Text variant="strong">{t('importing.change', values)}</Text>
          {difference !== 0 && (
            <Text variant="caption" color="neutral">
              {formatSignedQuantity(difference)}
            </Text>
          )}
        </>
      }
    />
  );
}

export function AdditionRow({ values }: { values: FieldTexts }): ReactNode {
  const formatValue = useValueFormatter();
  const { name = '', kind } = values;
  if (kind) {
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(values.company !== name && values.company, values.email, values.phone)}
        trailing={
          <Text variant="caption" color="neutral">
            {formatValue('kind', kind)}
          </Text>
        }
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(values.sku, values.category)}
      trailing={
        <>
          <Text variant="strong" color={values.stockQty?.startsWith('-') ? 'danger' : 'text'}>
            {formatValue('stockQty', values.stockQty, values.unit)}
          </Text>
          <Text variant="caption" color="neutral">
            {formatValue('salePrice', values.salePrice)}
          </Text>
        </>
      }
    />
  );
}

function isNumberField(field: EntityField): boolean {
  return PRODUCT_COLUMNS.some((column) => column.field === field && column.scale !== undefined);
}

function useValueFormatter(): (field: EntityField, text: string | undefined, unit?: string) => string {
  const { t } = useTranslation();
  const { formatPercent, formatPrice, formatQuantity } = useFormatters();
  const { currency } = useSettings();
  return (field, text, unit) => {
    if (!text) return t('common.none');
    if (field === 'kind') return t(`parties.kind.${text as PartyKind}`);
    if (field === 'taxPct') return formatPercent(parseDecimal(text, PERCENT_SCALE));
    if (field === 'purchasePrice' || field === 'salePrice')
      return formatPrice(parseDecimal(text, PRICE_SCALE), currency);
    return isNumberField(field)
      ? formatQuantity(parseDecimal(text, QUANTITY_SCALE), unit)
      : text.replaceAll('\n', ', ');
  };
}
