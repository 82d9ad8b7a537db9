import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../core/lib';
import { useFeedback, useFormatters, useToday } from '../../hooks';
import { Chip } from '../base';
import { DateRangeCalendar } from './calendars';
import { listPeriodPresets } from './period-presets';

interface DateRangeChipProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { showActions } = useFeedback();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const presetActions = listPeriodPresets(today).map(({ name, dateRange }) => ({
    label: t(`common.period.${name}`),
    isSelected: dateRange.from === value?.from && dateRange.to === value.to,
    onPress: () => onChange(dateRange),
  }));
  const actions = [
    { label: t('common.period.custom'), onPress: () => setIsCalendarOpen(true) },
    ...presetActions,
  ];
  const rangeLabel = value ? formatDateRange(value) : t('common.period.all');

  return (
    <>
      <Chip
        label={presetActions.find((action) => action.isSelected)?.label ?? rangeLabel}
        isSelected={value !== undefined}
        onPress={() => showActions({ title: t('common.period.label'), actions })}
        onClear={() => onChange(undefined)}
      />
      {isCalendarOpen && (
        <DateRangeCalendar value={value} onChange={onChange} onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
