import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LABEL_SHEETS, type LabelSheet, countSheetLabels, getLabelSheet } from '../../../core/documents';
import { PickerField, useFormField } from '../../components';
import { useFeedback, useSettings } from '../../hooks';

export function SheetField(): ReactNode {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { paperSize } = useSettings();
  const { value, setValue } = useFormField<string>('sheetId');
  const label = t('labels.sheet');

  function formatSheetName(sheet: LabelSheet): string {
    const { width, height } = sheet;
    return t(`labels.sheetName.${sheet.paperSize}`, { labelCount: countSheetLabels(sheet), width, height });
  }

  const actions = [...LABEL_SHEETS]
    .sort(
      (a, b) =>
        Number(b.paperSize === paperSize) - Number(a.paperSize === paperSize) ||
        countSheetLabels(a) - countSheetLabels(b),
    )
    .map((sheet) => ({
      label: formatSheetName(sheet),
      isSelected: sheet.id === value,
      onPress: () => setValue(sheet.id),
    }));

  return (
    <PickerField
      name="sheetId"
      label={label}
      text={formatSheetName(getLabelSheet(value))}
      hint={t('labels.sheetHint', { code: value })}
      icon="menu-down"
      onPress={() => showActions({ title: label, actions })}
    />
  );
}
