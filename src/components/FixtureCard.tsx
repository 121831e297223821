import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Matchup} from './Matchup';
import {Tag} from './Tag';
import {Text} from './Text';
import {TicketStub} from './TicketStub';
import {useGameLabels, type TicketGame} from './useGameLabels';
import {useWindowClass} from './useWindowClass';

/** A pressable ticket leads to a screen that shows the whole venue. */
const MAX_LIST_LINE_COUNT = 2;

interface FixtureCardProps {
  /** Without clubs, the venue is the ticket's heading. */
  game: TicketGame;
  /** Makes the ticket one button, so `children` must contain no other control. */
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
  testID?: string;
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
  const {venue, startTime} = useGameLabels(game);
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
            <Matchup homeClubId={homeClubId} awayClubId={awayClubId} />
            <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
              <Detail icon="location" text={venue} />
              <Detail icon="clock" text={startTime} />
            </View>
          </>
        ) : (
          <View className="flex-row gap-1.5">
            <Icon name="location" size={22} color="accent-text" />
            <Text
              isUserText
              weight="bold"
              numberOfLines={onPress && MAX_LIST_LINE_COUNT}
              className="shrink">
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
