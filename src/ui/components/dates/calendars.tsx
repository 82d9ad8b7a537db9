import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { type CalendarDate, type DateRange, getStartOfDay, toCalendarDate } from '../../../core/lib';

registerTranslation('en', en);

const MODAL_PROPS = {
  visible: true,
  inputEnabled: false,
  allowEditing: false,
  startWeekOnMonday: true,
  startYear: 1990,
  endYear: 2100,
};

interface CalendarProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Open while mounted. Tapping a day picks it. */
export function DateCalendar({ value, onChange, onClose }: CalendarProps<CalendarDate>): ReactNode {
  const { i18n } = useTranslation();

  function pickDate({ date }: { date: Date | undefined }): void {
    onClose();
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <DatePickerModal
      {...MODAL_PROPS}
      mode="single"
      locale={i18n.language}
      date={toLocalDate(value)}
      onChange={pickDate}
      onConfirm={pickDate}
      onDismiss={onClose}
    />
  );
}

/** Open while mounted. */
export function DateRangeCalendar({ value, onChange, onClose }: CalendarProps<DateRange>): ReactNode {
  const { i18n } = useTranslation();
  return (
    <DatePickerModal
      {...MODAL_PROPS}
      mode="range"
      locale={i18n.language}
      startDate={toLocalDate(value?.from)}
      endDate={toLocalDate(value?.to)}
      onConfirm={({ startDate, endDate }) => {
        onClose();
        if (startDate)
          onChange({ from: toCalendarDate(startDate), to: toCalendarDate(endDate ?? startDate) });
      }}
      onDismiss={onClose}
    />
  );
}

function toLocalDate(date: CalendarDate | undefined): Date | undefined {
  return date ? new Date(getStartOfDay(date)) : undefined;
}
