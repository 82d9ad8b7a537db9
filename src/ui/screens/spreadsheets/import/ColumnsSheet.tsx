import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type ImportPreview,
  NO_HEADER_ROW,
  type RefusedImport,
  TEXT_ENCODINGS,
  type TextEncoding,
  assignColumn,
  findColumnTarget,
  getCellText,
  getColumnLetter,
  listColumnTargets,
} from '../../../../core/spreadsheets';
import {
  Button,
  Dialog,
  Divider,
  Icon,
  ListRow,
  type Option,
  type OptionProps,
  Row,
  Text,
  joinDetails,
  listOptionActions,
} from '../../../components';
import { useFeedback } from '../../../hooks';
import type { ImportSession } from './useImportSession';
import { TARGET_LABEL_KEYS } from './target-labels';

interface ColumnsSheetProps {
  preview: ImportPreview | RefusedImport;
  session: ImportSession;
  onClose: () => void;
}

const SAMPLE_ROW_COUNT = 20;
const SAMPLE_VALUE_COUNT = 3;

/** Changes how the file is read: its sheet or encoding, its header row and the meaning of each column. */
export function ColumnsSheet({ preview, session, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { entity, spreadsheet, options, table } = preview;
  const sampleRows = table.bodyRows.slice(0, SAMPLE_ROW_COUNT);
  const rowOptions = table.sheet.rows
    .filter(({ rowNumber }, rowIndex) => rowIndex < SAMPLE_ROW_COUNT || rowNumber <= table.headerRowNumber)
    .map(({ rowNumber, cells }) => ({
      value: rowNumber,
      label: t('importing.row', { rowNumber }),
      detail: joinSamples(cells.map(getCellText)),
    }));
  const targetOptions = listColumnTargets(entity).map((value) => ({
    value,
    label: t(TARGET_LABEL_KEYS[value]),
  }));
  return (
    <Dialog
      variant="sheet"
      title={t('importing.columns')}
      onDismiss={onClose}
      buttons={<Button grow={1} label={t('common.done')} onPress={onClose} />}
    >
      {spreadsheet.sheets.length > 1 && (
        <ChoiceRow
          title={t('importing.sheet')}
          options={spreadsheet.sheets
            .filter(({ rows }) => rows.length > 0)
            .map(({ name }) => ({ value: name, label: name }))}
          value={table.sheet.name}
          onChange={(sheetName) => session.changeOptions({ sheetName })}
        />
      )}
      {spreadsheet.format === 'csv' && (
        <ChoiceRow<TextEncoding | 'automatic'>
          title={t('importing.encoding')}
          subtitle={t('importing.encodingHint')}
          options={(['automatic', ...TEXT_ENCODINGS] as const).map((value) => ({
            value,
            label: t(`importing.encodings.${value}`),
          }))}
          value={session.encoding ?? 'automatic'}
          onChange={(value) => session.changeEncoding(value === 'automatic' ? undefined : value)}
        />
      )}
      <ChoiceRow
        title={t('importing.headerRow')}
        options={[{ value: NO_HEADER_ROW, label: t('importing.noHeaderRow') }, ...rowOptions]}
        value={table.headerRowNumber}
        onChange={(headerRowNumber) =>
          session.changeOptions({ sheetName: table.sheet.name, headerRowNumber })
        }
      />
      <Divider />
      {table.headers.map((header, columnIndex) => (
        <ChoiceRow
          key={columnIndex}
          title={header || t('importing.column', { letter: getColumnLetter(columnIndex) })}
          subtitle={joinSamples(sampleRows.map(({ cells }) => getCellText(cells[columnIndex])))}
          options={[{ value: undefined, label: t('importing.notImported') }, ...targetOptions]}
          value={findColumnTarget(table.mapping, columnIndex)}
          onChange={(target) =>
            session.changeOptions({ ...options, mapping: assignColumn(table.mapping, columnIndex, target) })
          }
        />
      ))}
    </Dialog>
  );
}

function joinSamples(texts: readonly string[]): string {
  return joinDetails(...[...new Set(texts)].filter(Boolean).slice(0, SAMPLE_VALUE_COUNT));
}

interface ChoiceRowProps<Value> extends OptionProps<Value> {
  title: string;
  subtitle?: string;
  /** An option's `detail` appears only in the menu. */
  options: readonly (Option<Value> & { detail?: string })[];
}

function ChoiceRow<Value>({ title, subtitle, options, value, onChange }: ChoiceRowProps<Value>): ReactNode {
  const { showActions } = useFeedback();
  const color = value === undefined ? 'neutral' : 'primary';
  const menuOptions = options.map((option) => ({
    ...option,
    label: joinDetails(option.label, option.detail),
  }));
  const actions = listOptionActions({ options: menuOptions, value, onChange });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Row gap="xxs" style={styles.choice}>
          <Text variant="label" color={color} style={styles.choiceLabel}>
            {options.find((option) => option.value === value)?.label}
          </Text>
          <Icon name="menu-down" color={color} />
        </Row>
      }
      onPress={() => showActions({ title, actions })}
    />
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '100%' }, choiceLabel: { flexShrink: 1 } });
