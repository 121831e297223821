import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {UserPhoto} from '../../../components/UserPhoto';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';

interface PhotoPagerProps {
  user: UserDetail;
  height: number;
}

export function PhotoPager({user, height}: PhotoPagerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const {photos} = user;

  if (photos.length === 0) {
    return <UserPhoto user={user} style={{height}} />;
  }
  return (
    <View
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('discovery.detail.photo', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoUrl: photo.url,
              })
            }>
            <UserPhoto user={user} url={photo.url} style={{width, height}} />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute bottom-10 left-gutter flex-row gap-1 rounded-full bg-scrim p-1.5 opacity-70">
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              className={`h-1.5 rounded-full bg-on-scrim ${
                index === visibleIndex ? 'w-5' : 'w-1.5 opacity-50'
              }`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
