import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {BottomFade} from './BottomFade';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {FLOATING_SHADOW} from './theme/shadows';
import {useThemeColors} from './theme/ThemeProvider';
import {TAB_BAR_HEIGHT, useBottomBarOffset} from './useBottomInset';
import {useWindowClass} from './useWindowClass';

const ICON_WIDTH = 44;
const LABEL_WIDTH = 64;

interface TabProps {
  label: string;
  icon: IconName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const progress = useDerivedValue(() =>
    withTiming(isSelected ? 1 : 0, {duration: 200}),
  );
  const widthStyle = useAnimatedStyle(() => ({
    width: ICON_WIDTH + LABEL_WIDTH * progress.value,
  }));
  const pillStyle = useAnimatedStyle(() => ({opacity: progress.value}));

  return (
    <Animated.View style={[styles.tab, widthStyle]}>
      <Animated.View
        style={[styles.pill, {backgroundColor: colors.inverse}, pillStyle]}
      />
      <Pressable
        role="tab"
        aria-selected={isSelected}
        aria-label={
          badgeCount > 0
            ? t('components.tabWithBadge', {label, count: badgeCount})
            : label
        }
        onPress={onPress}
        className="h-12 flex-row items-center justify-center gap-1.5 active:opacity-70">
        <Icon
          name={icon}
          size={22}
          color={isSelected ? 'on-inverse' : 'text-muted'}
        />
        {isSelected && (
          <Text
            variant="label"
            color="on-inverse"
            numberOfLines={1}
            allowFontScaling={false}
            className="shrink">
            {label}
          </Text>
        )}
        <View
          className={`absolute ${
            isSelected ? '-right-0.5 -top-1' : 'left-1/2 top-0.5 ml-0.5'
          }`}>
          <CountBadge count={badgeCount} />
        </View>
      </Pressable>
    </Animated.View>
  );
}

interface TabBarProps extends BottomTabBarProps {
  /** Icons by route name. */
  icons: Record<string, IconName>;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  icons,
}: TabBarProps): ReactElement {
  const bottom = useBottomBarOffset();
  const {isNarrow} = useWindowClass();
  const fadeStyle = {bottom: 0, height: bottom + TAB_BAR_HEIGHT};

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <BottomFade style={fadeStyle} />
      <View
        role="tablist"
        className={`absolute flex-row items-center rounded-full border border-border bg-surface px-[7px] ${
          isNarrow ? 'inset-x-2' : 'inset-x-4'
        }`}
        style={[FLOATING_SHADOW, {bottom, height: TAB_BAR_HEIGHT}]}>
        {state.routes.map((route, index) => {
          const {title = route.name, tabBarBadge = 0} =
            descriptors[route.key].options;

          return (
            <Tab
              key={route.key}
              label={title}
              icon={icons[route.name]}
              badgeCount={Number(tabBarBadge)}
              isSelected={index === state.index}
              onPress={() => selectTab(index)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {flexGrow: 1, flexShrink: 1},
  pill: {position: 'absolute', width: '100%', height: '100%', borderRadius: 24},
});
