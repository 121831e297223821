import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Text} from '../../../components/Text';
import {useWindowClass} from '../../../components/useWindowClass';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';
import {LikeButton} from '../../likes/components/LikeButton';
import {MessageButton} from './MessageButton';

type HintKey = 'friends' | 'likeBack' | 'restricted';

function getHintKey(user: UserDetail, isShortWindow: boolean): HintKey | null {
  if (user.is_friend) {
    return isShortWindow ? null : 'friends';
  }
  if (user.has_liked_me) {
    return 'likeBack';
  }
  return user.can_message ? null : 'restricted';
}

export function ProfileActions({user}: {user: UserDetail}): ReactElement {
  const {t} = useTranslation();
  const hintKey = getHintKey(user, useWindowClass().isShort);

  return (
    <>
      <OfflineBanner message={t('likes.offline')} />
      {hintKey && (
        <Text
          variant="caption"
          color="text-muted"
          maxFontSizeMultiplier={1.5}
          className="text-center">
          {t(`discovery.detail.hints.${hintKey}`)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <MessageButton user={user} />
        {!user.is_friend && (
          <LikeButton
            user={user}
            label={t('likes.like')}
            icon="heart"
            hasLiked={user.has_liked}
            className="grow"
          />
        )}
      </View>
    </>
  );
}
