import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClub} from '../../../components/ClubsContext';
import {ClubTint} from '../../../components/ClubTint';
import {Glow} from '../../../components/Glow';
import {Icon, type IconName} from '../../../components/Icon';
import {Perforation} from '../../../components/Perforation';
import {Text, type TextProps} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import {WEEKEND_COLORS} from '../../../components/theme/weekendColors';
import {
  useGameLabels,
  type TicketGame,
} from '../../../components/useGameLabels';
import {useWindowClass} from '../../../components/useWindowClass';
import type {ColorToken} from '../../../constants/colors';
import {
  formatShortDate,
  formatWeekday,
  getDateParts,
} from '../../../utils/dates';

interface CompactTicketProps {
  game: TicketGame;
  meetingNote?: string | null;
  onPress: () => void;
}

interface Detail {
  icon: IconName;
  color: ColorToken;
  text: string;
}

function SingleLineText(props: TextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="shrink"
      {...props}
    />
  );
}

function DateStub({game}: {game: TicketGame}): ReactElement {
  const {t} = useTranslation();
  const {date, home_club_id: homeClubId} = game;

  return (
    <View className="min-w-[60px] items-center justify-center px-2.5">
      {homeClubId ? (
        <ClubTint clubId={homeClubId} />
      ) : (
        <Glow tone="accent" origin="top" radius={100} />
      )}
      <SingleLineText weight="bold">{formatShortDate(date)}</SingleLineText>
      <SingleLineText
        variant="caption"
        weight="semibold"
        color={WEEKEND_COLORS[getDateParts(date).weekdayIndex]}>
        {formatWeekday(date, t)}
      </SingleLineText>
      <Perforation direction="vertical" />
    </View>
  );
}

/** Unlike `Matchup`, it truncates instead of wrapping. */
function ClubName({clubId}: {clubId: number}): ReactElement {
  const {isNarrow} = useWindowClass();

  return (
    <>
      {!isNarrow && <ClubBadge clubId={clubId} size={24} />}
      <SingleLineText variant={isNarrow ? 'label' : 'body'} weight="bold">
        {useClub(clubId).shortName}
      </SingleLineText>
    </>
  );
}

/** A ticket of at most two lines, whatever the length of the venue and of `meetingNote`. */
export function CompactTicket({
  game,
  meetingNote,
  onPress,
}: CompactTicketProps): ReactElement {
  const {t} = useTranslation();
  const {venue, startTime} = useGameLabels(game);
  const {home_club_id: homeClubId, away_club_id: awayClubId} = game;

  function getDetail(): Detail | null {
    if (game.status === 'postponed') {
      return {
        icon: 'warning',
        color: 'danger',
        text: t('components.postponed'),
      };
    }
    if (meetingNote) {
      return {
        icon: 'note',
        color: 'accent-text',
        text: meetingNote.replace(/\s+/g, ' '),
      };
    }
    // Without clubs, the venue is the heading.
    return homeClubId
      ? {icon: 'location', color: 'text-muted', text: `${venue} ${startTime}`}
      : null;
  }

  const detail = getDetail();

  return (
    <Card
      testID="compact-ticket"
      onPress={onPress}
      className="mt-2 min-h-14 flex-row">
      <DateStub game={game} />
      <View className="flex-1 justify-center gap-0.5 py-2 pl-3.5">
        <View className="flex-row items-center gap-1">
          {homeClubId && awayClubId ? (
            <>
              <ClubName clubId={homeClubId} />
              <SingleLineText
                variant="caption"
                weight="semibold"
                color="text-muted"
                className="shrink-0">
                {t('components.versus')}
              </SingleLineText>
              <ClubName clubId={awayClubId} />
            </>
          ) : (
            <SingleLineText variant="label" weight="bold">
              {venue}
            </SingleLineText>
          )}
        </View>
        {detail && (
          <View className="flex-row items-center gap-1">
            <Icon name={detail.icon} size={14} color={detail.color} />
            <SingleLineText variant="caption" color={detail.color}>
              {detail.text}
            </SingleLineText>
          </View>
        )}
      </View>
      <View className="justify-center pl-1 pr-3">
        <Icon name="forward" size={16} color="text-muted" />
      </View>
    </Card>
  );
}
