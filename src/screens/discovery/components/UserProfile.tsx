import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {usePullToRefresh} from '../../../components/usePullToRefresh';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';
import {useMe} from '../../../hooks/session/useMe';
import {FavouritesSection} from './FavouritesSection';
import {PhotoPager} from './PhotoPager';
import {PlansSection} from './PlansSection';
import {ProfileActions} from './ProfileActions';
import {ProfileHeader} from './ProfileHeader';
import {ProfileSummary} from './ProfileSummary';
import {usePhotoHeight} from './usePhotoHeight';

/** The header's height plus the part of the photo from its page indicator down. */
const HEADER_OVERLAP = 120;

interface UserProfileProps {
  user: UserDetail;
  onRefresh: () => Promise<unknown>;
}

export function UserProfile({user, onRefresh}: UserProfileProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const photoHeight = usePhotoHeight();
  const refreshControl = usePullToRefresh(onRefresh);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const scrollOffsetRef = useRef(0);
  const isOwnProfile = useMe().data?.user_id === user.user_id;

  function updateHeader(): void {
    setIsPhotoHidden(
      scrollOffsetRef.current > photoHeight - top - HEADER_OVERLAP,
    );
  }

  function openSafetyMenu(): void {
    navigation.navigate('SafetyMenu', {
      targetType: 'user',
      targetId: user.user_id,
      userId: user.user_id,
      nickname: user.nickname,
    });
  }

  const footer = isOwnProfile ? (
    <Button
      variant="inverse"
      icon="edit"
      label={t('discovery.detail.editProfile')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  ) : (
    <ProfileActions key={user.user_id} user={user} />
  );

  return (
    <Screen hasOfflineBanner={false} footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onLayout={updateHeader}
        onScroll={event => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          updateHeader();
        }}>
        <PhotoPager user={user} height={photoHeight} />
        <View className="-mt-7 gap-5 rounded-t-sheet bg-background px-gutter pb-4 pt-5">
          <ProfileSummary user={user} isOwnProfile={isOwnProfile} />
          <PlansSection user={user} isOwnProfile={isOwnProfile} />
          <FavouritesSection user={user} />
        </View>
      </ScrollView>
      <ProfileHeader
        title={isPhotoHidden ? user.nickname : undefined}
        onPressMore={isOwnProfile ? undefined : openSafetyMenu}
      />
    </Screen>
  );
}
