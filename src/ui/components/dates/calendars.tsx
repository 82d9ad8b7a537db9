import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DatePickerModal,
  type TranslationsType,
  ar,
  de,
  en,
  es,
  fr,
  registerTranslation,
} from 'react-native-paper-dates';
import { type CalendarDate, type DateRange, getStartOfDay, toCalendarDate } from '../../../core/lib';
import { useFormatters, usePlatform } from '../../hooks';
import type { Language } from '../../i18n';
import { DirectionView } from '../base';

const PICKER_TRANSLATIONS: Record<Language, TranslationsType> = { en, fr, es, de, ar };

const MODAL_PROPS = {
  visible: true,
  inputEnabled: false,
  allowEditing: false,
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
  const { t } = useTranslation();
  const modalProps = useModalProps();

  function pickDate({ date }: { date: Date | undefined }): void {
    onClose();
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <CalendarFrame>
      <DatePickerModal
        {...modalProps}
        mode="single"
        label={t('common.date')}
        date={toLocalDate(value)}
        onChange={pickDate}
        onConfirm={pickDate}
        onDismiss={onClose}
      />
    </CalendarFrame>
  );
}

/** Open while mounted. */
export function DateRangeCalendar({ value, onChange, onClose }: CalendarProps<DateRange>): ReactNode {
  const { t } = useTranslation();
  const modalProps = useModalProps();
  return (
    <CalendarFrame>
      <DatePickerModal
        {...modalProps}
        mode="range"
        label={t('common.period.label')}
        startLabel={t('statistics.table.from')}
        endLabel={t('statistics.table.to')}
        startDate={toLocalDate(value?.from)}
        endDate={toLocalDate(value?.to)}
        onConfirm={({ startDate, endDate }) => {
          onClose();
          if (startDate)
            onChange({ from: toCalendarDate(startDate), to: toCalendarDate(endDate ?? startDate) });
        }}
        onDismiss={onClose}
      />
    </CalendarFrame>
  );
}

function useModalProps(): typeof MODAL_PROPS & { locale: string; startWeekOnMonday: boolean } {
  const { i18n } = useTranslation();
  const { dateLocale } = useFormatters();
  // The picker reads its texts by the exact tag while it renders, so an effect would be too late.
  registerTranslation(dateLocale, PICKER_TRANSLATIONS[i18n.language as Language]);
  return { ...MODAL_PROPS, locale: dateLocale, startWeekOnMonday: usePlatform().locale.isMondayFirst };
}

/** The picker draws its arrows and the ends of a range for a left-to-right grid only. */
function CalendarFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
      {children}
    </DirectionView>
  );
}

function toLocalDate(date: CalendarDate | undefined): Date | undefined {
  return date ? new Date(getStartOfDay(date)) : undefined;
}
