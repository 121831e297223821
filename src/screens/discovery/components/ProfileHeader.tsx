import {useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {applyOpacity} from '../../../components/theme/applyOpacity';
import {useThemeColors} from '../../../components/theme/ThemeProvider';

interface ProfileHeaderProps {
  /** When defined, the header is opaque and shows this title. */
  title?: string;
  onPressMore?: () => void;
}

/** The buttons that float over the profile photo. */
export function ProfileHeader({
  title,
  onPressMore,
}: ProfileHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {background, border} = useThemeColors();
  const {top} = useSafeAreaInsets();
  const isOpaque = title !== undefined;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, {duration: 150}),
  }));

  return (
    <View
      testID="profile-header"
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 flex-row items-center justify-between gap-2 px-gutter pb-2"
      style={{paddingTop: top + 10}}>
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        pointerEvents="none"
        colors={[applyOpacity(background, 0.8), applyOpacity(background, 0)]}
        style={[StyleSheet.absoluteFill, {height: top * 1.5}]}
      />
      <Animated.View
        pointerEvents="none"
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: background, borderColor: border},
          styles.surface,
          fadeStyle,
        ]}
      />
      <IconButton
        icon="back"
        variant="surface"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {isOpaque && (
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink">
          {title}
        </Text>
      )}
      <View className="w-11">
        {onPressMore && (
          <IconButton
            icon="more"
            variant="surface"
            label={t('components.more')}
            onPress={onPressMore}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({surface: {borderBottomWidth: 1}});
