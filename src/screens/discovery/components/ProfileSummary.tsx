import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubBadge} from '../../../components/ClubBadge';
import {LastSeen} from '../../../components/LastSeen';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useUserLabels} from '../../../components/useUserLabels';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';
import {useMe} from '../../../hooks/session/useMe';
import {countGraphemes} from '../../../utils/text';

/** A longer nickname is set in a smaller size. */
const MAX_DISPLAY_LENGTH = 10;

interface ProfileSummaryProps {
  user: UserDetail;
  isOwnProfile: boolean;
}

export function ProfileSummary({
  user,
  isOwnProfile,
}: ProfileSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {age, gender, prefecture, fanLevel, joinLabels} = useUserLabels(user);
  const ownClubId = useMe().data?.profile?.club_id;

  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text
            role="heading"
            isUserText
            variant={
              countGraphemes(user.nickname) > MAX_DISPLAY_LENGTH
                ? 'title'
                : 'display'
            }>
            {user.nickname}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text variant="label" weight="regular" color="text-muted">
              {joinLabels(age, gender, prefecture)}
            </Text>
            <LastSeen band={user.last_seen} />
          </View>
        </View>
        <ClubBadge clubId={user.club_id} size={52} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {user.is_friend && (
          <Tag tone="like" icon="userTick" label={t('likes.friend')} />
        )}
        {user.has_liked_me && !user.is_friend && (
          <Tag
            tone="like"
            icon="heart"
            label={t('discovery.detail.likesYou')}
          />
        )}
        {!isOwnProfile && user.club_id === ownClubId && (
          <Tag tone="accent" label={t('discovery.filters.sameClub')} />
        )}
        {!isOwnProfile && user.has_same_favourite_player && (
          <Tag tone="accent" label={t('components.samePlayer')} />
        )}
        <Tag tone="secondary" label={fanLevel} />
      </View>
      {user.bio !== '' && <Text isUserText>{user.bio}</Text>}
    </View>
  );
}
