import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {LEAGUES} from '../constants/clubs';
import {ClubBadge} from './ClubBadge';
import {useClubs} from './ClubsContext';
import {ClubTint} from './ClubTint';
import {Text} from './Text';
import {useWindowClass} from './useWindowClass';

interface ClubGridProps {
  selectedIds: number[];
  onPressClub: (clubId: number) => void;
  /** `checkbox` announces a multiple selection. */
  role?: 'radio' | 'checkbox';
}

export function ClubGrid({
  selectedIds,
  onPressClub,
  role = 'radio',
}: ClubGridProps): ReactElement {
  const {t} = useTranslation();
  const clubs = useClubs();
  const basisClassName = useWindowClass().hasLargeText
    ? 'basis-[45%]'
    : 'basis-[28%]';

  return (
    <View className="gap-4">
      {LEAGUES.map(league => (
        <View key={league} className="gap-2">
          <Text variant="label" color="text-muted" className="px-1">
            {t(`components.league.${league}`)}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {clubs
              .filter(club => club.league === league)
              .map(club => {
                const isSelected = selectedIds.includes(club.id);

                return (
                  <Pressable
                    key={club.id}
                    role={role}
                    aria-checked={isSelected}
                    aria-label={club.shortName}
                    onPress={() => onPressClub(club.id)}
                    className={`grow ${basisClassName} items-center gap-1.5 overflow-hidden rounded-card bg-surface active:opacity-70 ${
                      isSelected
                        ? 'border-2 border-inverse py-[15px]'
                        : 'border border-border py-4'
                    }`}>
                    {isSelected && <ClubTint clubId={club.id} />}
                    <ClubBadge clubId={club.id} size={44} />
                    <Text variant="label" className="text-center">
                      {club.shortName}
                    </Text>
                  </Pressable>
                );
              })}
          </View>
        </View>
      ))}
    </View>
  );
}
