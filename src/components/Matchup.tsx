import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ClubBadge} from './ClubBadge';
import {useClub} from './ClubsContext';
import {Text} from './Text';
import {useWindowClass} from './useWindowClass';

interface MatchupProps {
  homeClubId: number;
  awayClubId: number;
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

/** The two clubs of a game. It wraps between them, never inside a name. */
export function Matchup({homeClubId, awayClubId}: MatchupProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <ClubName clubId={homeClubId} />
      <Text variant="caption" weight="semibold" color="text-muted">
        {t('components.versus')}
      </Text>
      <ClubName clubId={awayClubId} />
    </View>
  );
}
