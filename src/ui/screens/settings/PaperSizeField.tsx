import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { settingsSchema } from '../../../core/settings';
import { SegmentedField } from '../../components';

export function PaperSizeField(): ReactNode {
  const { t } = useTranslation();
  const options = settingsSchema.shape.paperSize.options.map((value) => ({
    value,
    label: t(`documents.paperSize.${value}`),
  }));
  return <SegmentedField name="paperSize" label={t('documents.paperSize.label')} options={options} />;
}
