import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Dialog} from './Dialog';
import {Glow, type GlowTone} from './Glow';
import {IconButton} from './IconButton';
import {ModalPortal} from './PortalHost';
import {Text} from './Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Called after the closing animation, whatever closed the sheet. */
  onClosed?: () => void;
  /** The accessibility label, and the heading unless `isTitleHidden`. */
  title: string;
  isTitleHidden?: boolean;
  /** False disables the drag, the backdrop, the close button and Android back. */
  isDismissible?: boolean;
  /** Renders without a portal, for a native modal route, which iOS presents above the portal host. */
  isInline?: boolean;
  glow?: GlowTone;
  /** Rendered at the portal host, so it reads no context provided below the host. The sheet does not avoid the keyboard. */
  children: ReactNode;
}

const ANIMATION_CONFIG = {duration: 240};

function SheetHandle(): ReactElement {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-text-muted opacity-50" />
  );
}

function SheetPanel({
  isOpen,
  onClose,
  onClosed,
  title,
  isTitleHidden = false,
  isDismissible = true,
  glow,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The sheet ignores close() until it has been measured and has started to open.
  const [isMeasured, setIsMeasured] = useState(false);
  const wasClosingRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      wasClosingRef.current = true;
      sheetRef.current?.forceClose();
    } else if (wasClosingRef.current) {
      wasClosingRef.current = false;
      sheetRef.current?.expand();
    }
  }, [isOpen, isMeasured]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessibilityLabel={t('components.dismissSheet')}
        accessibilityHint=""
      />
    ),
    [isDismissible, t],
  );

  const renderBackground = useCallback(
    ({style}: BottomSheetBackgroundProps): ReactElement => (
      <View
        pointerEvents="none"
        style={style}
        className="overflow-hidden rounded-t-sheet bg-surface">
        {glow && <Glow tone={glow} origin="top" radius={55} opacity={0.3} />}
      </View>
    ),
    [glow],
  );

  function handleAnimatedClose(): void {
    if (isOpen) {
      onClose();
    }
    onClosed?.();
  }

  return (
    <Dialog label={title} onDismiss={isDismissible ? onClose : undefined}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + 24}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={isDismissible}
        onChange={() => setIsMeasured(true)}
        onClose={handleAnimatedClose}
        backdropComponent={renderBackdrop}
        backgroundComponent={renderBackground}
        handleComponent={SheetHandle}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-3 px-gutter"
            style={{paddingBottom: insets.bottom + 16}}>
            {!isTitleHidden && (
              <View className="flex-row items-center gap-2">
                <Text role="heading" variant="title" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  variant="plain"
                  size={48}
                  label={t('common.close')}
                  onPress={onClose}
                  isDisabled={!isDismissible}
                  className="-mr-3"
                />
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Dialog>
  );
}

/** A modal bottom sheet that fits its content and scrolls when the content is taller than the screen. */
export function Sheet({
  isInline = false,
  onClosed,
  ...props
}: SheetProps): ReactElement | null {
  const {isOpen, onClose} = props;
  const navigation = useContext(NavigationContext);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
    }
  }, [isOpen]);

  // The portal is above the navigator, so the sheet would cover a screen that a link or a toast opens.
  useEffect(
    () =>
      isOpen && !isInline
        ? navigation?.addListener('blur', onClose)
        : undefined,
    [isOpen, isInline, navigation, onClose],
  );

  if (!isMounted) {
    return null;
  }

  const panel = (
    <SheetPanel
      {...props}
      onClosed={() => {
        setIsMounted(false);
        onClosed?.();
      }}
    />
  );

  return isInline ? panel : <ModalPortal isOpen={isOpen}>{panel}</ModalPortal>;
}
