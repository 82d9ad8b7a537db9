import { type ReactNode, useState } from 'react';
import type { CalendarDate } from '../../../core/lib';
import { useFormatters } from '../../hooks';
import { DateCalendar } from '../dates';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

export function DateField({ name, label }: { name: string; label: string }): ReactNode {
  const { formatDate } = useFormatters();
  const { value, setValue } = useFormField<CalendarDate>(name);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <PickerField
        name={name}
        label={label}
        text={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <DateCalendar value={value} onChange={setValue} onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
