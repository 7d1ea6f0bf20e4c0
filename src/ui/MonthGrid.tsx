import { formatDay } from '@eight-bells/contract/core/time';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space, stroke, textGrowth } from '../theme/tokens';
import { IconButton } from './IconButton';
import { type DayRules, DayRulesContext, MonthDay } from './MonthDay';
import { Row } from './Row';
import { Words } from './Words';

export interface MonthGridProps extends DayRules {
  /** Gets the first day of the month turned to. */
  onMonthChange?: (firstDay: string) => void;
  /** Adds buttons that turn a year at a time, for distant dates. */
  years?: boolean;
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;
const firstOf = (day: string) => `${day.slice(0, 7)}-01`;

function monthWithin(day: string, { min, max }: DayRules): string {
  if (min && day < min) return firstOf(min);
  return firstOf(max && day > max ? max : day);
}

/** A month of 48-point days. `steady` is for a sheet: no outline, and one height for every month. */
export function MonthGrid({ onMonthChange, years, steady, ...rules }: MonthGridProps & { steady?: boolean }) {
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    monthWithin(rules.selected || rules.today || format(new Date(), 'yyyy-MM-dd'), rules),
  );

  const turn = (months: number) => {
    const next = monthWithin(format(addMonths(parseISO(month), months), 'yyyy-MM-dd'), rules);
    const onPress = () => {
      setMonth(next);
      onMonthChange?.(next);
    };
    return { disabled: next === month, onPress };
  };
  return (
    <View style={[styles.grid, !steady && styles.outlined]}>
      <Row gap="none">
        {years && (
          <IconButton icon="keyboard-double-arrow-left" label={t('ui.day.previousYear')} {...turn(-12)} />
        )}
        <IconButton icon="chevron-left" label={t('ui.day.previousMonth')} {...turn(-1)} />
        <Words kind="strong" role="heading" aria-level={2} centered style={styles.fill}>
          {formatDay(month, 'month')}
        </Words>
        <IconButton icon="chevron-right" label={t('ui.day.nextMonth')} {...turn(1)} />
        {years && (
          <IconButton icon="keyboard-double-arrow-right" label={t('ui.day.nextYear')} {...turn(12)} />
        )}
      </Row>
      <Row aria-hidden gap="none">
        {t('ui.day.weekdays')
          .split(' ')
          .map((weekday) => (
            <Words
              key={weekday}
              kind="caption"
              tone="soft"
              centered
              maxFontSizeMultiplier={textGrowth.fixed}
              style={styles.fill}
            >
              {weekday}
            </Words>
          ))}
      </Row>
      <DayRulesContext value={rules}>
        <Calendar
          // Calendar applies a new `initialDate` in an effect, so without a key its days trail the heading.
          key={month}
          initialDate={month}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={MonthDay}
          theme={THEME}
          style={[styles.days, steady && styles.sixWeeks]}
        />
      </DayRulesContext>
    </View>
  );
}

const useStyles = themedStyles(({ card, line }) => ({
  // On the narrowest phones it reaches into the margins, so that no day is under 48 points.
  grid: { width: '100%', minWidth: 7 * size.touch + 2 * stroke.thin, alignSelf: 'center', gap: space.sm },
  outlined: {
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: stroke.thin,
    borderColor: line,
    backgroundColor: card,
  },
  fill: { flex: 1 },
  days: { paddingLeft: 0, paddingRight: 0 },
  sixWeeks: { minHeight: 6 * size.touch },
}));
