import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {CropZoom, type CropZoomRefType} from 'react-native-zoom-toolkit';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {IconButton} from '../../../components/IconButton';
import {Photo} from '../../../components/Photo';
import {ModalPortal} from '../../../components/PortalHost';
import {Screen} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {Text} from '../../../components/Text';
import {ThemeProvider} from '../../../components/theme/ThemeProvider';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import type {CropRequest} from '../../../hooks/photos/usePhotoUploads';
import {CropFrame} from './CropFrame';

const FRAME_MARGIN = 20;
const MAX_ZOOM = 4;
const ZOOM_STEP = 1.4;

/** Lets the user choose the square of a picked photo. It is dark in both schemes. */
export function PhotoCropper({request}: {request: CropRequest}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cropZoomRef = useRef<CropZoomRefType>(null);
  const [frameSize, setFrameSize] = useState(0);
  const title = t('profile.crop.title');

  // The portal would cover a screen that a link or a toast opens.
  useEffect(
    () => navigation.addListener('blur', request.cancelCrop),
    [navigation, request],
  );

  function multiplyZoom(factor: number): void {
    const state = cropZoomRef.current?.getState();
    if (state) {
      const scale = Math.min(Math.max(state.scale * factor, 1), MAX_ZOOM);
      // Scaling the translation too keeps the same point at the centre.
      cropZoomRef.current?.setTransformState({
        ...state,
        scale,
        translateX: (state.translateX * scale) / state.scale,
        translateY: (state.translateY * scale) / state.scale,
      });
    }
  }

  function confirmCrop(): void {
    const area = cropZoomRef.current?.crop().crop;
    if (area) {
      // Rounding can make the edges differ by one pixel.
      const edge = Math.min(area.width, area.height);
      request.confirmCrop({...area, width: edge, height: edge});
    }
  }

  const footer = (
    <>
      <View className="mb-2 flex-row items-center gap-3">
        <IconButton
          icon="subtract"
          label={t('profile.crop.zoomOut')}
          onPress={() => multiplyZoom(1 / ZOOM_STEP)}
        />
        <Text
          variant="label"
          weight="regular"
          color="text-muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="flex-1 text-center">
          {t('profile.crop.hint')}
        </Text>
        <IconButton
          icon="add"
          label={t('profile.crop.zoomIn')}
          onPress={() => multiplyZoom(ZOOM_STEP)}
        />
      </View>
      <Button label={t('profile.crop.confirm')} onPress={confirmCrop} />
    </>
  );

  return (
    <ModalPortal isOpen>
      <Dialog label={title} onDismiss={request.cancelCrop}>
        <ThemeProvider preference="dark">
          <StatusBar barStyle="light-content" />
          <Screen
            hasOfflineBanner={false}
            header={<StackHeader title={title} onBack={request.cancelCrop} />}
            footer={footer}>
            <View
              testID="crop-viewport"
              className="absolute inset-0 overflow-hidden"
              onLayout={({nativeEvent: {layout}}) =>
                setFrameSize(
                  Math.min(layout.width, layout.height) - 2 * FRAME_MARGIN,
                )
              }>
              {frameSize > 0 && (
                <CropZoom
                  ref={cropZoomRef}
                  cropSize={{width: frameSize, height: frameSize}}
                  resolution={request.size}
                  maxScale={MAX_ZOOM}
                  panMode="clamp">
                  <Photo url={request.uri} className="flex-1" />
                </CropZoom>
              )}
              <CropFrame size={frameSize} />
            </View>
          </Screen>
        </ThemeProvider>
      </Dialog>
    </ModalPortal>
  );
}
