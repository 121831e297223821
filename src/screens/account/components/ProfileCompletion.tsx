import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';

type Profile = Schemas['Profile'];

const OPTIONAL_PARTS = [
  {
    name: 'photo',
    icon: 'imageAdd',
    isFilled: (profile: Profile): boolean => profile.photos.length > 0,
  },
  {
    name: 'bio',
    icon: 'note',
    isFilled: (profile: Profile): boolean => profile.bio !== '',
  },
  {
    name: 'player',
    icon: 'star',
    isFilled: (profile: Profile): boolean => profile.favourite_player !== '',
  },
] as const;

/** The required fields of a profile account for the remaining 40%. */
const PERCENT_PER_PART = 20;

interface ProfileCompletionProps {
  profile: Profile;
  onPressPart: () => void;
}

/** Lists the optional parts that `profile` lacks. Renders nothing for a complete profile. */
export function ProfileCompletion({
  profile,
  onPressPart,
}: ProfileCompletionProps): ReactElement | null {
  const {t} = useTranslation();
  const missingParts = OPTIONAL_PARTS.filter(part => !part.isFilled(profile));
  const percent = 100 - missingParts.length * PERCENT_PER_PART;

  if (missingParts.length === 0) {
    return null;
  }
  return (
    <Card className="px-4 pb-1 pt-4">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="flex-1">
          {t('account.completion.title')}
        </Text>
        <Text variant="heading" color="accent-text">{`${percent}%`}</Text>
      </View>
      <View className="my-2 h-2 rounded-full bg-surface-muted">
        <View
          className="h-full rounded-full bg-accent"
          style={{width: `${percent}%`}}
        />
      </View>
      {missingParts.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          tone="accent"
          title={t(`account.completion.${name}.title`)}
          description={t(`account.completion.${name}.description`)}
          onPress={onPressPart}
        />
      ))}
    </Card>
  );
}
