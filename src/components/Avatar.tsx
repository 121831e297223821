import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ClubBadge} from './ClubBadge';
import {UserPhoto, type PhotoUser} from './UserPhoto';

interface AvatarProps {
  user: PhotoUser;
  size?: number;
  hasBadge?: boolean;
  /** Marks a new friend. */
  hasRing?: boolean;
}

/** Memoized, because a recycled message row keeps its avatar. */
export const Avatar = memo(function AvatarContent({
  user,
  size = 48,
  hasBadge = false,
  hasRing = false,
}: AvatarProps): ReactElement {
  return (
    <View
      className={hasRing ? 'rounded-full border-2 border-accent p-0.5' : ''}
      style={{width: size, height: size}}>
      <UserPhoto user={user} className="flex-1 rounded-full" />
      {hasBadge && (
        <View className="absolute -bottom-1 -right-1">
          <ClubBadge
            clubId={user.club_id}
            size={Math.max(18, Math.round(size * 0.38))}
          />
        </View>
      )}
    </View>
  );
});
