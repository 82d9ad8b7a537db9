import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { type CalendarDate, type DateRange, addToDate, getPeriodRange } from '../../../core/lib';
import { useFormatters, usePlatform, useToday } from '../../hooks';
import { type IconName, RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { IconButton, Text, Touchable } from '../base';
import { DAYS_PER_WEEK, listMonthWeeks } from './month-weeks';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

interface MonthGridProps {
  selection: DateRange | undefined;
  onPick: (date: CalendarDate) => void;
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(props.selection?.from ?? today);
  const month = getPeriodRange(visibleDate, 'month');
  const weeks = listMonthWeeks(visibleDate, usePlatform().locale.firstWeekdayIndex);
  // On a narrow phone, the days extend into the sheet's padding.
  const minWidth = Math.min(DAYS_PER_WEEK * SIZES.touchTarget, useWindowDimensions().width);

  function renderStepButton(icon: IconName, count: 1 | -1, unit: 'month' | 'year'): ReactNode {
    return (
      <IconButton
        icon={icon}
        label={t(`common.${count > 0 ? 'next' : 'previous'}.${unit}`)}
        onPress={() => setVisibleDate(addToDate(month.from, count, unit))}
      />
    );
  }

  return (
    <View style={[styles.grid, { minWidth }]}>
      <View style={styles.row}>
        {renderStepButton('chevron-double-left', -1, 'year')}
        {renderStepButton('chevron-left', -1, 'month')}
        <Text
          aria-live="polite"
          variant="strong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.heading}
        >
          {formatDate(visibleDate, { month: 'short', year: 'numeric' })}
        </Text>
        {renderStepButton('chevron-right', 1, 'month')}
        {renderStepButton('chevron-double-right', 1, 'year')}
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="small"
            color="neutral"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.heading}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.row}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {isInRange(date, month) && <Day {...props} date={date} isToday={date === today} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Day({
  date,
  isToday,
  selection,
  onPick,
}: MonthGridProps & { date: CalendarDate; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const { formatCount, formatDate } = useFormatters();
  const isSelected = selection !== undefined && isInRange(date, selection);
  const isFirst = date === selection?.from;
  const isLast = date === selection?.to;
  return (
    <Touchable
      aria-label={formatDate(date, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' })}
      isSelected={isSelected}
      onPress={() => onPick(date)}
      style={[isSelected && styles.range, isFirst && styles.rangeStart, isLast && styles.rangeEnd]}
    >
      <View style={[styles.day, isToday && styles.today, (isFirst || isLast) && styles.pickedDay]}>
        <Text color={isFirst || isLast ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(new Date(date).getUTCDate())}
        </Text>
      </View>
    </Touchable>
  );
}

function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

const useStyles = createStyleHook((colors) => ({
  grid: { alignSelf: 'center', width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'center' },
  cell: { flex: 1, height: SIZES.touchTarget, marginTop: SPACING.xxs },
  range: { backgroundColor: colors.primaryContainer },
  rangeStart: { borderTopStartRadius: RADIUS.md, borderBottomStartRadius: RADIUS.md },
  rangeEnd: { borderTopEndRadius: RADIUS.md, borderBottomEndRadius: RADIUS.md },
  day: { height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  today: { borderWidth: 1, borderColor: colors.primary },
  pickedDay: { backgroundColor: colors.primary },
}));
