import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {ClubBadge} from '../../../components/ClubBadge';
import {useOrderedClubs} from '../../common/useOrderedClubs';

interface ClubFilterProps {
  /** Null selects all clubs. */
  clubId: number | null;
  onChange: (clubId: number | null) => void;
}

export function ClubFilter({clubId, onChange}: ClubFilterProps): ReactElement {
  const {t} = useTranslation();
  const clubs = useOrderedClubs();

  return (
    <View
      role="radiogroup"
      aria-label={t('timeline.filter.label')}
      className="z-10 -mb-3 bg-background px-gutter pb-1 pt-3">
      <ChipRow>
        <Chip
          role="radio"
          label={t('timeline.filter.allClubs')}
          isSelected={clubId === null}
          onPress={() => onChange(null)}
        />
        {clubs.map(club => (
          <Chip
            key={club.id}
            role="radio"
            label={club.shortName}
            leading={<ClubBadge clubId={club.id} size={20} />}
            isSelected={club.id === clubId}
            onPress={() => onChange(club.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
