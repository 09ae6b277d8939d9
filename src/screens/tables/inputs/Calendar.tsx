import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, size } from '../../../theme';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Always six, so that the month buttons stay under the finger. */
const WEEK_COUNT = 6;

/** The first day of the month of `date`, or of `nowMs` when `date` is not a date that JavaScript can hold. */
function getMonthStart(date: string, nowMs: number): Date {
  const [, year, month] = /^(\d{4})-(\d{1,2})-/.exec(date) ?? [];
  return set(nowMs, { date: 1, hours: 12, ...(year && { year: Number(year), month: Number(month) - 1 }) });
}

interface CalendarProps {
  /** `yyyy-mm-dd`, or the empty string. */
  date: string;
  nowMs: number;
  onChange: (date: string) => void;
}

export function Calendar({ date, nowMs, onChange }: CalendarProps): ReactElement {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(date, nowMs));
  const moveByMonths = (monthCount: number): void => setMonthStart(addMonths(monthStart, monthCount));

  function renderDay(cellIndex: number): ReactElement {
    const day = cellIndex - getISODay(monthStart) + 2;
    if (day < 1 || day > getDaysInMonth(monthStart)) return <View key={cellIndex} style={styles.cell} />;

    const dayText = `${format(monthStart, 'yyyy-MM')}-${String(day).padStart(2, '0')}`;
    const isSelected = dayText === date;
    const restingColor = dayText === format(nowMs, 'yyyy-MM-dd') ? 'accent' : 'onSurface';
    return (
      <Touchable
        key={cellIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${day} ${format(monthStart, 'MMMM yyyy')}`}
        onPress={() => onChange(dayText)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Text
          variant="monoInput"
          color={isSelected ? 'onPrimary' : restingColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {day}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.line}>
        <IconButton isPlain icon="play-back-outline" label="Previous year" onPress={() => moveByMonths(-12)} />
        <IconButton isPlain icon="chevron-back" label="Previous month" onPress={() => moveByMonths(-1)} />
        <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.caption}>
          {format(monthStart, 'MMM yyyy')}
        </Text>
        <IconButton isPlain icon="chevron-forward" label="Next month" onPress={() => moveByMonths(1)} />
        <IconButton isPlain icon="play-forward-outline" label="Next year" onPress={() => moveByMonths(12)} />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="label"
            color="onSurfaceMuted"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.caption}
          >
            {name}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.line}>
          {WEEKDAY_NAMES.map((_name, dayIndex) => renderDay(weekIndex * WEEKDAY_NAMES.length + dayIndex))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  cell: { flex: 1, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: radius.field, backgroundColor: colors.primary },
}));
