import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatWeekday, getDateParts, type IsoDate} from '../utils/dates';
import {ClubTint} from './ClubTint';
import {Glow} from './Glow';
import {Perforation} from './Perforation';
import {Text} from './Text';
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
      <Perforation direction="vertical" />
    </View>
  );
}
