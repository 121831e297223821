import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text';
import {WEEKEND_COLORS} from '../../../components/theme/weekendColors';
import type {ColorToken} from '../../../constants/colors';
import {formatDate, getDateParts, type IsoDate} from '../../../utils/dates';

interface CalendarDayProps {
  date: IsoDate;
  today: IsoDate;
  isSelected: boolean;
  hasPlan: boolean;
  hasClubGame: boolean;
  onPress: () => void;
}

// Seven columns have a fixed width, so the day number grows only as far as its circle allows.
const MAX_FONT_SCALE = 1.4;

function getAppearance({date, today, isSelected, hasPlan}: CalendarDayProps): {
  className: string;
  color: ColorToken;
} {
  if (isSelected) {
    return {className: 'bg-inverse', color: 'on-inverse'};
  }
  if (hasPlan) {
    return date < today
      ? {className: 'bg-accent-soft', color: 'accent-text'}
      : {className: 'bg-accent', color: 'on-accent'};
  }
  const weekdayColor =
    WEEKEND_COLORS[getDateParts(date).weekdayIndex] ?? 'text';
  return {
    className: 'bg-transparent',
    color: date < today ? 'text-muted' : weekdayColor,
  };
}

function getBorderClassName({
  date,
  today,
  isSelected,
  hasPlan,
}: CalendarDayProps): string {
  if (isSelected && hasPlan) {
    return 'border-2 border-accent';
  }
  return date === today ? 'border-[1.5px] border-text' : 'border-0';
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const {date, today, isSelected, hasPlan, hasClubGame, onPress} = props;
  const {t} = useTranslation();
  const {className, color} = getAppearance(props);
  const isCircled = isSelected || hasPlan || date === today;
  const label = [
    formatDate(date, t),
    date === today && t('common.date.today'),
    hasPlan && t('games.calendar.hasPlan'),
    hasClubGame && t('games.calendar.hasClubGame'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="h-[44px] flex-1 items-center active:opacity-70">
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-full ${className} ${getBorderClassName(
          props,
        )}`}>
        <Text
          color={color}
          weight={isSelected || hasPlan ? 'bold' : 'regular'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getDateParts(date).day}
        </Text>
      </View>
      {hasClubGame && (
        <View
          className={`h-[5px] w-[5px] rounded-full bg-text-muted ${
            isCircled ? 'mt-0.5' : '-mt-1'
          } ${date < today ? 'opacity-50' : 'opacity-100'}`}
        />
      )}
    </Pressable>
  );
}
