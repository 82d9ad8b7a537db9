import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DateRange, addToDate, getPeriodRange } from '../../../core/lib';
import { useFeedback, useFormatters, useToday } from '../../hooks';
import { Chip } from '../base';
import { DateRangeCalendar } from './calendars';

const PRESETS = [
  { name: 'today', unit: 'day', offset: 0 },
  { name: 'yesterday', unit: 'day', offset: -1 },
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastMonth', unit: 'month', offset: -1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: -1 },
] as const;

interface DateRangeChipProps {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showActions } = useFeedback();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const presetActions = PRESETS.map(({ name, unit, offset }) => {
    const range = getPeriodRange(addToDate(today, offset, unit), unit);
    return {
      label: t(`common.period.${name}`),
      isSelected: range.from === value?.from && range.to === value.to,
      onPress: () => onChange(range),
    };
  });
  const actions = [
    ...presetActions,
    { label: t('common.period.custom'), onPress: () => setIsCalendarOpen(true) },
  ];
  const rangeLabel = value ? `${formatDate(value.from)} – ${formatDate(value.to)}` : t('common.period.all');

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
