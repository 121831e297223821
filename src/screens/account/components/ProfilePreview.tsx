import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Ballpark} from '../../../components/artwork/Ballpark';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Photo} from '../../../components/Photo';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useUserLabels} from '../../../components/useUserLabels';
import type {Schemas} from '../../../services/api/types';
import {getAge} from '../../../validation/profile';

interface ProfilePreviewProps {
  userId: string;
  profile: Schemas['Profile'];
  onPressEdit: () => void;
}

/** The user's own profile, with only what other users see of it. */
export function ProfilePreview({
  userId,
  profile,
  onPressEdit,
}: ProfilePreviewProps): ReactElement {
  const {t} = useTranslation();
  const [mainPhoto, ...otherPhotos] = profile.photos;
  const user = {
    ...profile,
    user_id: userId,
    age_decade: Math.floor(getAge(profile.birth_year) / 10) * 10,
    last_seen: 'hour' as const,
    thumbnail_url: mainPhoto?.thumbnail_url,
  };
  const labels = useUserLabels(user);

  return (
    <Card className="gap-3 p-5">
      <View className="-mx-5 -mt-5">
        <Ballpark crop="stands" className="aspect-[2.5] w-full" />
      </View>
      <View className="-mt-24 items-center gap-1">
        <View className="rounded-full bg-surface p-1">
          <Avatar user={user} size={112} hasBadge />
        </View>
        <Text
          isUserText
          role="heading"
          variant="title"
          className="mt-1 max-w-full text-center">
          {profile.nickname}
        </Text>
        <Text
          variant="label"
          weight="regular"
          color="text-muted"
          className="text-center">
          {labels.joinLabels(labels.age, labels.gender, labels.prefecture)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Tag label={labels.club} tone="accent" />
        <Tag label={labels.fanLevel} tone="secondary" />
        {profile.favourite_player !== '' && (
          <Tag label={profile.favourite_player} icon="star" />
        )}
      </View>
      {profile.bio !== '' && <Text numberOfLines={4}>{profile.bio}</Text>}
      {otherPhotos.length > 0 && (
        <View className="flex-row justify-center gap-2">
          {otherPhotos.map((photo, index) => (
            <Photo
              key={photo.id}
              url={photo.thumbnail_url}
              label={t('profile.photos.uploaded', {position: index + 2})}
              className="aspect-square w-[31%] rounded-field"
            />
          ))}
        </View>
      )}
      <Button
        variant="inverse"
        icon="edit"
        label={t('account.editProfile')}
        onPress={onPressEdit}
        className="mt-1"
      />
    </Card>
  );
}
