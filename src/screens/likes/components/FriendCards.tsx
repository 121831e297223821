import {useEffect, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {ClubBadge} from '../../../components/ClubBadge';
import {Icon} from '../../../components/Icon';
import {PopIn} from '../../../components/PopIn';
import {FLOATING_SHADOW} from '../../../components/theme/shadows';
import {UserPhoto, type PhotoUser} from '../../../components/UserPhoto';

const MAX_CARD_WIDTH = 160;
const TILT_DEGREES = 7;

interface FriendCardProps {
  /** The card is blank while `user` loads. */
  user: PhotoUser | null | undefined;
  side: 'left' | 'right';
}

function FriendCard({user, side}: FriendCardProps): ReactElement {
  const width = Math.min(useWindowDimensions().width * 0.4, MAX_CARD_WIDTH);
  const direction = side === 'left' ? -1 : 1;
  const distance = useSharedValue(1);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: direction * (distance.value * width * 1.5 - 4)},
      {rotate: `${direction * TILT_DEGREES * (1 + distance.value * 3)}deg`},
    ],
  }));

  useEffect(() => {
    distance.value = withSpring(0, {duration: 600, dampingRatio: 0.7});
  }, [distance]);

  return (
    <Animated.View style={slideStyle}>
      <View
        className="rounded-sheet bg-surface-muted p-1"
        style={[FLOATING_SHADOW, {width, height: width * 1.2}]}>
        {user && (
          <>
            <UserPhoto user={user} className="flex-1 rounded-[28px]" />
            <View
              className={`absolute bottom-3 ${
                side === 'left' ? 'left-3' : 'right-3'
              }`}>
              <ClubBadge clubId={user.club_id} size={36} />
            </View>
          </>
        )}
      </View>
    </Animated.View>
  );
}

interface FriendCardsProps {
  ownUser: FriendCardProps['user'];
  friend: FriendCardProps['user'];
}

export function FriendCards({ownUser, friend}: FriendCardsProps): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-center">
      <FriendCard user={ownUser} side="left" />
      <FriendCard user={friend} side="right" />
      <View className="absolute inset-x-0 -bottom-6 items-center">
        <PopIn delayMs={450}>
          <View className="h-14 w-14 items-center justify-center rounded-full border-4 border-background bg-like">
            <Icon name="heart" size={26} color="on-scrim" />
          </View>
        </PopIn>
      </View>
    </View>
  );
}
