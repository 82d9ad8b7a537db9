import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate } from '../../../../core/lib';
import type { ImportOptions, ImportPreview } from '../../../../core/spreadsheets';
import { Notice, SegmentedControl, SwitchRow } from '../../../components';
import { useFormatters } from '../../../hooks';
import { SPACING } from '../../../theme';

interface ImportQuestionsProps {
  preview: ImportPreview;
  onChange: (options: ImportOptions) => unknown;
}

export function ImportQuestions({ preview, onChange }: ImportQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const {
    options,
    plan,
    ambiguousNumber,
    planRequest: { knownExport, useFileValues },
  } = preview;
  const numberQuestion = t('importing.numberQuestion', { text: ambiguousNumber?.text ?? '' });
  return (
    <>
      {ambiguousNumber && (
        <Question text={numberQuestion} needsAttention={!options.decimalSeparator}>
          <SegmentedControl
            label={numberQuestion}
            options={(['.', ','] as const).map((separator) => {
              const reading = ambiguousNumber.readings[separator];
              const value = reading.replace('.', formatters.decimalSeparator);
              const key = reading.includes('.') ? 'importing.decimalReading' : 'importing.thousandsReading';
              return { value: separator, label: t(key, { value }) };
            })}
            value={options.decimalSeparator}
            onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
          />
        </Question>
      )}
      {plan.recordType === 'product' && plan.movedProductCount > 0 && (
        <Question
          text={t('importing.stockQuestion', { count: plan.movedProductCount })}
          needsAttention={options.keepStock === undefined}
        >
          <SegmentedControl
            label={t('importing.stockChoice')}
            options={[
              { value: false, label: t('importing.withStock') },
              { value: true, label: t('importing.withoutStock') },
            ]}
            value={options.keepStock}
            onChange={(keepStock) => onChange({ ...options, keepStock })}
          />
        </Question>
      )}
      {knownExport && plan.staleRowCount > 0 && (
        <Question
          text={
            useFileValues
              ? t('importing.overwrittenRows', { count: plan.staleRowCount })
              : t('importing.staleRows', {
                  count: plan.staleRowCount,
                  date: formatters.formatDate(toCalendarDate(knownExport.createdAt)),
                })
          }
          needsAttention={useFileValues}
        >
          <SwitchRow
            label={t('importing.useFileValues')}
            value={useFileValues}
            onChange={(value) => onChange({ ...options, useFileValues: value })}
          />
        </Question>
      )}
    </>
  );
}

interface QuestionProps {
  text: string;
  needsAttention: boolean;
  children: ReactNode;
}

function Question({ text, needsAttention, children }: QuestionProps): ReactNode {
  return (
    <Notice text={text} tone={needsAttention ? 'warning' : 'info'}>
      <View style={{ marginTop: SPACING.sm }}>{children}</View>
    </Notice>
  );
}
