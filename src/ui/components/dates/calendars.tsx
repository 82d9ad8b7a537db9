import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarDate, DateRange } from '../../../core/lib';
import { useFormatters } from '../../hooks';
import { SPACING } from '../../theme';
import { Button, Text } from '../base';
import { Dialog } from '../dialogs';
import { MonthGrid } from './MonthGrid';

interface CalendarProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Open while mounted. Tapping a day picks it. */
export function DateCalendar({ value, onChange, onClose }: CalendarProps<CalendarDate>): ReactNode {
  const { t } = useTranslation();

  function pickDate(date: CalendarDate): void {
    onClose();
    onChange(date);
  }

  return (
    <Dialog
      variant="sheet"
      title={t('common.date')}
      onDismiss={onClose}
      buttons={<Button variant="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <MonthGrid selection={value ? { from: value, to: value } : undefined} onPick={pickDate} />
    </Dialog>
  );
}

/** Open while mounted. Two taps pick the ends of the range, in either order. */
export function DateRangeCalendar({ value, onChange, onClose }: CalendarProps<DateRange>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [range, setRange] = useState(value);
  const [anchorDate, setAnchorDate] = useState<CalendarDate>();

  function pickDate(date: CalendarDate): void {
    const otherDate = anchorDate ?? date;
    setRange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setAnchorDate(anchorDate ? undefined : date);
  }

  function saveRange(): void {
    onClose();
    if (range) onChange(range);
  }

  const buttons = (
    <>
      <Button variant="tonal" grow={1} label={t('common.cancel')} onPress={onClose} />
      <Button grow={2} label={t('common.save')} isDisabled={!range} onPress={saveRange} />
    </>
  );
  return (
    <Dialog variant="sheet" title={t('common.period.label')} onDismiss={onClose} buttons={buttons}>
      <Text aria-live="polite" color="neutral" style={styles.summary}>
        {range ? formatDateRange(range) : t('common.period.hint')}
      </Text>
      <MonthGrid selection={range} onPick={pickDate} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
