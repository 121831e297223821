import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {WEEKEND_COLORS} from '../../../components/theme/weekendColors';
import {useWindowClass} from '../../../components/useWindowClass';
import {isClubGame, useMonthFixtures} from '../../../hooks/games/useFixtures';
import {useMe} from '../../../hooks/session/useMe';
import type {Schemas} from '../../../services/api/types';
import {formatYearMonth, getJstToday, type IsoDate} from '../../../utils/dates';
import {getMonthStart, listMonthWeeks} from '../../../utils/months';
import {getLastSelectableDate} from '../../../validation/game';
import {CalendarDay} from './CalendarDay';
import {MonthSwipe} from './MonthSwipe';

interface MonthCalendarProps {
  /** Also decides the month that is shown. */
  selectedDate: IsoDate;
  plans: Schemas['Plan'][];
  onSelect: (date: IsoDate) => void;
  onAddPlan: () => void;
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
  onAddPlan,
}: MonthCalendarProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow, isShort} = useWindowClass();
  const clubId = useMe().data?.profile?.club_id;
  const {fixtures = []} = useMonthFixtures(selectedDate);
  const today = getJstToday();
  const hasNextMonth =
    getMonthStart(selectedDate, 1) <= getLastSelectableDate();
  const planDates = plans.map(plan => plan.game.date);
  const clubGameDates = fixtures
    .filter(
      fixture => fixture.status === 'scheduled' && isClubGame(fixture, clubId),
    )
    .map(fixture => fixture.date);

  /** Selects today in the current month, else the month's first plan, else its first day. */
  function selectMonth(monthOffset: number): void {
    if (monthOffset > 0 && !hasNextMonth) {
      return;
    }
    const monthStart = getMonthStart(selectedDate, monthOffset);
    const date = [today, ...planDates].find(
      candidate => getMonthStart(candidate) === monthStart,
    );
    onSelect(date ?? monthStart);
  }

  return (
    <Card className={`px-1.5 pt-1 ${isShort ? 'pb-1' : 'pb-3'}`}>
      <View className="flex-row items-center py-1.5 pl-3 pr-1">
        <Text
          role="heading"
          aria-live="polite"
          variant={isNarrow ? 'heading' : 'title'}
          className="flex-1">
          {formatYearMonth(selectedDate, t)}
        </Text>
        <IconButton
          icon="back"
          variant="surface"
          label={t('games.calendar.previousMonth')}
          onPress={() => selectMonth(-1)}
        />
        <IconButton
          icon="forward"
          variant="surface"
          label={t('games.calendar.nextMonth')}
          isDisabled={!hasNextMonth}
          onPress={() => selectMonth(1)}
        />
        <IconButton
          icon="add"
          variant="accent"
          label={t('games.plan.add')}
          onPress={onAddPlan}
          className="ml-1"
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
      <MonthSwipe
        monthStart={getMonthStart(selectedDate)}
        onSwipe={selectMonth}>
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
      </MonthSwipe>
      {!isShort && (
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
      )}
    </Card>
  );
}
