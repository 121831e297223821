import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {PopIn} from '../../../components/PopIn';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../components/useIsOnline';
import {LIKE_COST} from '../../../constants/likes';
import {useSendLike} from '../../../hooks/likes/useSendLike';
import {showErrorToast} from '../../../hooks/showErrorToast';
import {hasErrorCode} from '../../../services/api/ApiError';
import {playLikeHaptic} from '../../../services/haptics';
import {LowBalanceSheet} from '../../wallet/components/LowBalanceSheet';

interface LikeButtonProps
  extends Pick<ButtonProps, 'label' | 'icon' | 'size' | 'className'> {
  user: {user_id: string};
  hasLiked: boolean;
}

function LikedStatus({
  size,
  className = '',
}: Pick<ButtonProps, 'size' | 'className'>): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      role="status"
      className={`flex-row items-center justify-center gap-1.5 rounded-full bg-like-soft px-2.5 ${
        size === 'small' ? 'min-h-11' : 'min-h-control'
      } ${className}`}>
      <PopIn>
        <Icon name="heart" color="like" />
      </PopIn>
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        weight="bold"
        color="like"
        className="shrink">
        {t('likes.liked')}
      </Text>
    </View>
  );
}

/** Holds the state of one request, so give it `user.user_id` as its key in a recycled list. */
export function LikeButton({
  user,
  hasLiked,
  ...buttonProps
}: LikeButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sendLike = useSendLike(user.user_id);
  const [isBalanceLow, setIsBalanceLow] = useState(false);

  // `mutateAsync` also settles when a refetch has unmounted this button.
  async function likeUser(): Promise<void> {
    try {
      const outcome = await sendLike.mutateAsync();
      if (outcome.is_friend) {
        navigation.navigate('NewFriend', {userId: user.user_id});
      } else {
        playLikeHaptic();
      }
    } catch (error) {
      if (hasErrorCode(error, 'insufficient_likes')) {
        setIsBalanceLow(true);
      } else {
        showErrorToast(error);
      }
    }
  }

  if (hasLiked || sendLike.isSuccess) {
    return (
      <LikedStatus size={buttonProps.size} className={buttonProps.className} />
    );
  }
  return (
    <>
      <Button
        {...buttonProps}
        accessibilityLabel={t('likes.actionWithCost', {
          label: buttonProps.label,
          cost: LIKE_COST,
        })}
        cost={LIKE_COST}
        isPending={sendLike.isPending}
        isDisabled={!isOnline}
        onPress={likeUser}
      />
      <LowBalanceSheet
        action="like"
        cost={LIKE_COST}
        isOpen={isBalanceLow}
        onClose={() => setIsBalanceLow(false)}
      />
    </>
  );
}
