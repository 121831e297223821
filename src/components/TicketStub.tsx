import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {formatWeekday, getDateParts, type IsoDate} from '../utils/dates';
import {ClubTint} from './ClubTint';
import {Glow} from './Glow';
import {Text} from './Text';
import {useThemeColors} from './theme/ThemeProvider';
import {COMPACT_FONT_SCALE} from './theme/typography';
import {WEEKEND_COLORS} from './theme/weekendColors';
import {useWindowClass} from './useWindowClass';

interface TicketStubProps {
  date: IsoDate;
  clubId?: number | null;
}

/** The dated end of a ticket, with its perforation. */
export function TicketStub({date, clubId}: TicketStubProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const {isNarrow} = useWindowClass();
  const {month, day, weekdayIndex} = getDateParts(date);

  return (
    <View
      className={`items-center justify-center py-3 ${
        isNarrow ? 'w-14' : 'w-[72px]'
      }`}>
      {clubId ? (
        <ClubTint clubId={clubId} />
      ) : (
        <Glow tone="accent" origin="top" radius={100} />
      )}
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common.date.months', {returnObjects: true})[month - 1]}
      </Text>
      <Text
        variant="display"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="-my-0.5">
        {day}
      </Text>
      <Text
        variant="label"
        color={WEEKEND_COLORS[weekdayIndex]}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatWeekday(date, t)}
      </Text>
      <View aria-hidden className="absolute inset-y-0 -right-px w-0.5">
        <Svg width={2} height="100%">
          <Line
            x1={1}
            x2={1}
            y1={0}
            y2="100%"
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
        </Svg>
      </View>
      <View className="absolute -right-2.5 -top-2.5 h-5 w-5 rounded-full border border-border bg-background" />
      <View className="absolute -bottom-2.5 -right-2.5 h-5 w-5 rounded-full border border-border bg-background" />
    </View>
  );
}
