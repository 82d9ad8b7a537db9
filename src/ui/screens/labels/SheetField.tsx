import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LABEL_SHEETS, type LabelSheet, countSheetLabels } from '../../../core/documents';
import { OptionField, useFormField } from '../../components';
import { useSettings } from '../../hooks';

export function SheetField(): ReactNode {
  const { t } = useTranslation();
  const { paperSize } = useSettings();
  const { value, setValue } = useFormField<string>('sheetId');

  function formatSheetName(sheet: LabelSheet): string {
    const { width, height } = sheet;
    return t(`labels.sheetName.${sheet.paperSize}`, { labelCount: countSheetLabels(sheet), width, height });
  }

  const options = [...LABEL_SHEETS]
    .sort(
      (a, b) =>
        Number(b.paperSize === paperSize) - Number(a.paperSize === paperSize) ||
        countSheetLabels(a) - countSheetLabels(b),
    )
    .map((sheet) => ({ value: sheet.id, label: formatSheetName(sheet) }));

  return (
    <OptionField
      name="sheetId"
      label={t('labels.sheet')}
      hint={t('labels.sheetHint', { code: value })}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
