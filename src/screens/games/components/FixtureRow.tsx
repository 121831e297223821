import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useClub} from '../../../components/ClubsContext';
import {Icon} from '../../../components/Icon';
import {Matchup} from '../../../components/Matchup';
import {SelectionMark} from '../../../components/SelectionMark';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useGameLabels} from '../../../components/useGameLabels';
import type {Schemas} from '../../../services/api/types';

interface FixtureRowProps {
  fixture: Schemas['Fixture'];
  onPress: () => void;
}

function FixtureRowContent({
  fixture,
  trailing,
}: {
  fixture: Schemas['Fixture'];
  trailing: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {venue, startTime} = useGameLabels(fixture);

  return (
    <View className="flex-row items-center gap-2 py-3">
      <View className="flex-1 gap-1.5">
        <Matchup
          homeClubId={fixture.home_club_id}
          awayClubId={fixture.away_club_id}
        />
        <View className="flex-row items-center gap-2">
          {fixture.status === 'postponed' ? (
            <Tag tone="danger" label={t('components.postponed')} />
          ) : (
            <Text variant="caption" weight="semibold">
              {startTime}
            </Text>
          )}
          <Text
            variant="caption"
            color="text-muted"
            numberOfLines={1}
            className="flex-1">
            {venue}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

export function FixtureRow({fixture, onPress}: FixtureRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:opacity-70">
      <FixtureRowContent
        fixture={fixture}
        trailing={<Icon name="forward" size={16} color="text-muted" />}
      />
    </Pressable>
  );
}

/** A postponed fixture cannot be selected, but stays selected in a plan that already has it. */
export function FixtureOption({
  fixture,
  isSelected,
  onPress,
}: FixtureRowProps & {isSelected: boolean}): ReactElement {
  const {t} = useTranslation();
  const homeClub = useClub(fixture.home_club_id);
  const awayClub = useClub(fixture.away_club_id);
  const {venue, startTime} = useGameLabels(fixture);
  const isPostponed = fixture.status === 'postponed';

  if (isPostponed && !isSelected) {
    return <FixtureRowContent fixture={fixture} trailing={null} />;
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        homeClub.shortName,
        t('components.versus'),
        awayClub.shortName,
      ].join(' ')}
      accessibilityHint={
        isPostponed ? t('components.postponed') : `${startTime}, ${venue}`
      }
      onPress={() => onPress()}
      className="active:opacity-70">
      <FixtureRowContent
        fixture={fixture}
        trailing={<SelectionMark shape="radio" isSelected={isSelected} />}
      />
    </Pressable>
  );
}
