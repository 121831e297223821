import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Ballpark} from '../../../components/artwork/Ballpark';
import {Card} from '../../../components/Card';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClub} from '../../../components/ClubsContext';
import {Icon} from '../../../components/Icon';
import {Perforation} from '../../../components/Perforation';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import {useGameLabels} from '../../../components/useGameLabels';
import {useWindowClass} from '../../../components/useWindowClass';
import type {Schemas} from '../../../services/api/types';
import {formatDate} from '../../../utils/dates';

interface GameHeroProps {
  fixture: Schemas['Fixture'];
  isGoing: boolean;
}

function ClubColumn({
  clubId,
  side,
}: {
  clubId: number;
  side: 'home' | 'visitor';
}): ReactElement {
  const {t} = useTranslation();
  const {isNarrow, isShort} = useWindowClass();
  const badgeSize = isShort ? 56 : 72;

  return (
    <View className="flex-1 items-center" style={{marginTop: -badgeSize / 2}}>
      <ClubBadge clubId={clubId} size={badgeSize} />
      <Text
        variant={isNarrow ? 'label' : 'body'}
        weight="bold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="pt-1 text-center">
        {useClub(clubId).shortName}
      </Text>
      <Text
        variant="caption"
        color="text-muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`games.game.${side}`)}
      </Text>
    </View>
  );
}

/** The upright ticket that heads the game page. */
export function GameHero({fixture, isGoing}: GameHeroProps): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowClass();
  const {venue, startTime} = useGameLabels(fixture);

  return (
    <Card className="p-0">
      <Ballpark crop="stands" className={isShort ? 'h-16' : 'h-36'} />
      <View className="flex-row px-1 pb-3">
        <ClubColumn clubId={fixture.home_club_id} side="home" />
        <View className="items-center justify-end">
          <Text
            variant={fixture.start_time ? 'title' : 'body'}
            weight="bold"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {startTime}
          </Text>
          <Text
            variant="caption"
            color="text-muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('games.game.firstPitch')}
          </Text>
        </View>
        <ClubColumn clubId={fixture.away_club_id} side="visitor" />
      </View>
      <Perforation direction="horizontal" />
      <View className="gap-1 px-5 pb-4 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="heading">
            {formatDate(fixture.date, t)}
          </Text>
          {isGoing && (
            <Tag tone="accent" icon="check" label={t('games.game.isGoing')} />
          )}
          {fixture.status === 'postponed' && (
            <Tag
              tone="danger"
              icon="warning"
              label={t('components.postponed')}
            />
          )}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name="location" size={16} color="text-muted" />
          <Text
            variant="label"
            weight="regular"
            color="text-muted"
            className="shrink">
            {venue}
          </Text>
        </View>
      </View>
    </Card>
  );
}
