import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {ThemeProvider} from '../../components/theme/ThemeProvider';
import type {ScreenProps} from '../../utils/navigation';
import {PhotoFallback} from './components/PhotoFallback';
import {usePhotoZoom} from './components/usePhotoZoom';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {photoUrl, thumbnailUrl} = route.params;
  const {gesture, zoomStyle, backdropStyle, toggleZoom} = usePhotoZoom(
    navigation.goBack,
  );

  return (
    <ThemeProvider preference="dark">
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <View className="flex-1 bg-scrim" />
          </Animated.View>
          <Animated.View
            pointerEvents="none"
            style={[StyleSheet.absoluteFill, zoomStyle]}>
            {/* The cached thumbnail shows until the full photo covers it. */}
            <Photo
              url={thumbnailUrl}
              contentFit="contain"
              className="absolute inset-0"
            />
            <Photo
              url={photoUrl}
              label={t('timeline.photo.label')}
              contentFit="contain"
              fallback={thumbnailUrl ? null : <PhotoFallback />}
              className="flex-1"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 flex-row justify-between px-gutter"
        style={{top: insets.top + 10}}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <IconButton
          icon="zoomIn"
          label={t('timeline.photo.toggleZoom')}
          onPress={toggleZoom}
        />
      </View>
    </ThemeProvider>
  );
}
