import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClub} from '../../../components/ClubsContext';
import {ListRow} from '../../../components/ListRow';
import {OptionRow} from '../../../components/OptionRow';
import {Tag} from '../../../components/Tag';
import {useLanguage} from '../../../components/useLanguage';
import type {Schemas} from '../../../services/api/types';

interface FixtureRowProps {
  fixture: Schemas['Fixture'];
  onPress?: () => void;
}

interface FixtureRowContent {
  title: string;
  description: string;
  leading: ReactElement;
}

function useFixtureRowContent(fixture: Schemas['Fixture']): FixtureRowContent {
  const {t} = useTranslation();
  const homeClub = useClub(fixture.home_club_id);
  const awayClub = useClub(fixture.away_club_id);
  const venue = (useLanguage() === 'en' && fixture.venue_en) || fixture.venue;

  return {
    title: `${homeClub.shortName} ${t('components.versus')} ${
      awayClub.shortName
    }`,
    description: [
      fixture.start_time ?? t('components.startTimeUndecided'),
      venue,
    ].join(t('components.separator')),
    leading: (
      <View className="flex-row gap-0.5">
        <ClubBadge clubId={homeClub.id} size={26} />
        <ClubBadge clubId={awayClub.id} size={26} />
      </View>
    ),
  };
}

export function FixtureRow({fixture, onPress}: FixtureRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      {...useFixtureRowContent(fixture)}
      onPress={onPress}
      trailing={
        fixture.status === 'postponed' ? (
          <Tag tone="danger" label={t('components.postponed')} />
        ) : undefined
      }
    />
  );
}

/** A postponed fixture cannot be selected, but stays selected in a plan that already has it. */
export function FixtureOption({
  fixture,
  isSelected,
  onPress,
}: Required<FixtureRowProps> & {isSelected: boolean}): ReactElement {
  const {t} = useTranslation();
  const {title, description, leading} = useFixtureRowContent(fixture);
  const isPostponed = fixture.status === 'postponed';

  if (isPostponed && !isSelected) {
    return <FixtureRow fixture={fixture} />;
  }
  return (
    <OptionRow
      label={title}
      description={isPostponed ? t('components.postponed') : description}
      leading={leading}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
