import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {WEEKEND_COLORS} from '../../../components/theme/weekendColors';
import {isClubGame, useMonthFixtures} from '../../../hooks/games/useFixtures';
import {useMe} from '../../../hooks/session/useMe';
import type {Schemas} from '../../../services/api/types';
import {formatYearMonth, getJstToday, type IsoDate} from '../../../utils/dates';
import {getMonthStart, listMonthWeeks} from '../../../utils/months';
import {getLastSelectableDate} from '../../../validation/game';
import {CalendarDay} from './CalendarDay';

interface MonthCalendarProps {
  /** Also decides the month that is shown. */
  selectedDate: IsoDate;
  plans: Schemas['Plan'][];
  onSelect: (date: IsoDate) => void;
}

function LegendItem({
  markClassName,
  label,
}: {
  markClassName: string;
  label: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`rounded-full ${markClassName}`} />
      <Text variant="caption" color="text-muted">
        {label}
      </Text>
    </View>
  );
}

export function MonthCalendar({
  selectedDate,
  plans,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation();
  const clubId = useMe().data?.profile?.club_id;
  const {fixtures = []} = useMonthFixtures(selectedDate);
  const today = getJstToday();
  const planDates = plans.map(plan => plan.game.date);
  const clubGameDates = fixtures
    .filter(
      fixture => fixture.status === 'scheduled' && isClubGame(fixture, clubId),
    )
    .map(fixture => fixture.date);

  /** Selects today in the current month, else the month's first plan, else its first day. */
  function selectMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    const date = [today, ...planDates].find(
      candidate => getMonthStart(candidate) === monthStart,
    );
    onSelect(date ?? monthStart);
  }

  return (
    <Card className="px-1.5 pb-3 pt-1">
      <View className="flex-row items-center">
        <IconButton
          icon="back"
          variant="surface"
          size={48}
          label={t('games.calendar.previousMonth')}
          onPress={() => selectMonth(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          className="flex-1 text-center">
          {formatYearMonth(selectedDate, t)}
        </Text>
        <IconButton
          icon="forward"
          variant="surface"
          size={48}
          label={t('games.calendar.nextMonth')}
          isDisabled={getMonthStart(selectedDate, 1) > getLastSelectableDate()}
          onPress={() => selectMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-2">
        {t('common.date.weekdays', {returnObjects: true}).map(
          (weekday, weekdayIndex) => (
            <Text
              key={weekday}
              variant="caption"
              color={WEEKEND_COLORS[weekdayIndex] ?? 'text-muted'}
              maxFontSizeMultiplier={1.4}
              className="flex-1 text-center">
              {weekday}
            </Text>
          ),
        )}
      </View>
      {listMonthWeeks(selectedDate).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} className="flex-1" />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                isSelected={date === selectedDate}
                hasPlan={planDates.includes(date)}
                hasClubGame={clubGameDates.includes(date)}
                onPress={() => onSelect(date)}
              />
            ),
          )}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        <LegendItem
          markClassName="h-2.5 w-2.5 bg-accent"
          label={t('games.calendar.hasPlan')}
        />
        <LegendItem
          markClassName="h-[5px] w-[5px] bg-text-muted"
          label={t('games.calendar.hasClubGame')}
        />
      </View>
    </Card>
  );
}
