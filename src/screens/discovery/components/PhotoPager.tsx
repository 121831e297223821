import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {UserPhoto} from '../../../components/UserPhoto';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';

interface PhotoPagerProps {
  user: UserDetail;
  height: number;
}

/** A swipe moves between photos; a tap shows the next one. */
export function PhotoPager({user, height}: PhotoPagerProps): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const {photos} = user;

  if (photos.length <= 1) {
    return (
      <UserPhoto
        user={user}
        url={photos[0]?.url}
        label={photos[0] && t('discovery.detail.photo', {number: 1, total: 1})}
        style={{height}}
      />
    );
  }

  return (
    <View
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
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
            key={photo.url}
            role="button"
            aria-label={t('discovery.detail.photo', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() =>
              scrollRef.current?.scrollTo({
                x: ((index + 1) % photos.length) * width,
                animated: !isMotionReduced,
              })
            }>
            <UserPhoto user={user} url={photo.url} style={{width, height}} />
          </Pressable>
        ))}
      </ScrollView>
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute bottom-10 left-gutter flex-row gap-1 rounded-full bg-scrim p-1.5 opacity-70">
        {photos.map((photo, index) => (
          <View
            key={photo.url}
            className={`h-1.5 rounded-full bg-on-scrim ${
              index === visibleIndex ? 'w-5' : 'w-1.5 opacity-50'
            }`}
          />
        ))}
      </View>
    </View>
  );
}
