import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from './Card';
import {ClubBadge} from './ClubBadge';
import {useClub} from './ClubsContext';
import {Icon, type IconName} from './Icon';
import {Tag} from './Tag';
import {Text} from './Text';
import {TicketStub} from './TicketStub';
import {useLanguage} from './useLanguage';
import {useWindowClass} from './useWindowClass';

export interface TicketGame {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM` or `HH:MM:SS`. */
  start_time?: string | null;
  home_club_id?: number | null;
  away_club_id?: number | null;
  status?: string | null;
  venue: string;
  venue_en?: string | null;
}

interface FixtureCardProps {
  /** Without clubs, the venue is the ticket's heading. */
  game: TicketGame;
  /** Makes the ticket one button, so `children` must contain no other control. */
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

function ClubName({clubId}: {clubId: number}): ReactElement {
  const {isNarrow} = useWindowClass();

  return (
    <View className="max-w-full flex-row items-center gap-1">
      <ClubBadge clubId={clubId} size={isNarrow ? 20 : 26} />
      <Text
        variant={isNarrow ? 'label' : 'body'}
        weight="bold"
        className="shrink">
        {useClub(clubId).shortName}
      </Text>
    </View>
  );
}

function Detail({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color="text-muted" />
      <Text variant="caption" color="text-muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function FixtureCard({
  game,
  onPress,
  trailing,
  children,
  testID,
}: FixtureCardProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useWindowClass();
  const venue = (useLanguage() === 'en' && game.venue_en) || game.venue;
  const {home_club_id: homeClubId, away_club_id: awayClubId} = game;

  return (
    <Card onPress={onPress} testID={testID} className="flex-row">
      <TicketStub date={game.date} clubId={homeClubId} />
      <View
        className={`flex-1 justify-center gap-2 ${
          isNarrow ? 'py-3 pl-3.5 pr-2.5' : 'py-3.5 pl-4 pr-3'
        }`}>
        {homeClubId && awayClubId ? (
          <>
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
              <ClubName clubId={homeClubId} />
              <Text variant="caption" weight="semibold" color="text-muted">
                {t('components.versus')}
              </Text>
              <ClubName clubId={awayClubId} />
            </View>
            <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
              <Detail icon="location" text={venue} />
              <Detail
                icon="clock"
                text={
                  game.start_time?.slice(0, 'HH:MM'.length) ??
                  t('components.startTimeUndecided')
                }
              />
            </View>
          </>
        ) : (
          <View className="flex-row items-center gap-1.5">
            <Icon name="location" color="accent-text" />
            <Text weight="bold" className="shrink">
              {venue}
            </Text>
          </View>
        )}
        {game.status === 'postponed' && (
          <Tag tone="danger" icon="warning" label={t('components.postponed')} />
        )}
        {children}
      </View>
      {trailing ? (
        <View className="justify-center pr-3">{trailing}</View>
      ) : null}
    </Card>
  );
}
