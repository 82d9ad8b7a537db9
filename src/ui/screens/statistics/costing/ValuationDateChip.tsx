import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CalendarDate, type CalendarUnit, addToDate, getPeriodRange } from '../../../../core/lib';
import { Chip, DateCalendar, listOptionActions } from '../../../components';
import { useFeedback, useFormatters, useToday } from '../../../hooks';

interface ValuationDateChipProps {
  /** A past date, or undefined for today. */
  value: CalendarDate | undefined;
  onChange: (value: CalendarDate | undefined) => void;
}

export function ValuationDateChip({ value, onChange }: ValuationDateChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showActions } = useFeedback();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const getPreviousEnd = (unit: CalendarUnit): CalendarDate =>
    addToDate(getPeriodRange(today, unit).from, -1, 'day');
  const options = [
    { label: t('common.period.today'), value: undefined },
    { label: t('costing.valuation.endOfLastMonth'), value: getPreviousEnd('month') },
    { label: t('costing.valuation.endOfLastYear'), value: getPreviousEnd('year') },
  ];
  const actions = [
    { label: t('costing.valuation.chooseDate'), onPress: () => setIsCalendarOpen(true) },
    ...listOptionActions({ options, value, onChange }),
  ];

  return (
    <>
      <Chip
        label={value ? formatDate(value) : t('common.period.today')}
        isSelected={value !== undefined}
        onPress={() => showActions({ title: t('costing.valuation.dateLabel'), actions })}
        onClear={() => onChange(undefined)}
      />
      {isCalendarOpen && (
        <DateCalendar
          value={value ?? today}
          onChange={(date) => onChange(date < today ? date : undefined)}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
