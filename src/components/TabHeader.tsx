import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {Avatar} from './Avatar';
import {HeaderSurface} from './HeaderSurface';
import {Icon} from './Icon';
import {Logo} from './Logo';
import {Text} from './Text';
import {COMPACT_FONT_SCALE} from './theme/typography';
import type {PhotoUser} from './UserPhoto';

interface TabHeaderProps {
  title: string;
  likeBalance: number;
  user: PhotoUser;
  onPressBalance: () => void;
  onPressAvatar: () => void;
  children?: ReactNode;
}

export function TabHeader({
  title,
  likeBalance,
  user,
  onPressBalance,
  onPressAvatar,
  children,
}: TabHeaderProps): ReactElement {
  const {t} = useTranslation();

  return (
    <HeaderSurface>
      <View className="flex-row items-center gap-1.5">
        <Logo size={40} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="ml-1 flex-1"
          style={styles.title}>
          {title}
        </Text>
        <Pressable
          role="button"
          aria-label={t('components.likeBalance', {count: likeBalance})}
          testID="like-balance"
          onPress={() => onPressBalance()}
          className="h-11 justify-center active:opacity-70">
          <View className="h-10 flex-row items-center gap-1 rounded-full bg-like-soft px-3">
            <Icon name="heart" size={18} color="like" />
            <Text
              weight="bold"
              color="like"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {likeBalance}
            </Text>
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('components.account')}
          onPress={() => onPressAvatar()}
          className="-mr-0.5 h-11 w-11 items-center justify-center active:opacity-70">
          <Avatar user={user} size={40} />
        </Pressable>
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  // `adjustsFontSizeToFit` cannot reduce a fixed line height, so it would shrink the text to its minimum.
  title: {lineHeight: undefined},
});
