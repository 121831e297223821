import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import type {ColorToken} from '../constants/colors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {applyOpacity} from './theme/applyOpacity';
import {useThemeColors} from './theme/ThemeProvider';
import {COMPACT_FONT_SCALE} from './theme/typography';

const VARIANTS = {
  accent: {className: 'bg-accent', color: 'on-accent'},
  inverse: {className: 'bg-inverse', color: 'on-inverse'},
  muted: {className: 'bg-surface-muted', color: 'text'},
  danger: {className: 'bg-danger-soft', color: 'danger'},
  text: {className: 'bg-transparent', color: 'text-muted'},
  link: {className: 'bg-transparent', color: 'accent-text'},
} satisfies Record<string, {className: string; color: ColorToken}>;

const SIZE_CLASS_NAMES = {
  regular: 'min-h-control',
  small: 'min-h-11',
};

const PADDING_CLASS_NAMES = {regular: 'px-6', small: 'px-4'};

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconName;
  /** The number of likes that the action spends, shown in a trailing pill. */
  cost?: number;
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

function CostPill({
  cost,
  isOnAccent,
  hasHeart,
}: {
  cost: number;
  isOnAccent: boolean;
  hasHeart: boolean;
}): ReactElement {
  const colors = useThemeColors();
  const color = isOnAccent ? 'on-accent' : 'like';
  const backgroundColor = isOnAccent
    ? applyOpacity(colors['on-accent'], 0.12)
    : colors['like-soft'];

  return (
    <View
      className="min-h-6 min-w-6 flex-row items-center justify-center gap-0.5 rounded-full px-1.5"
      style={{backgroundColor}}>
      {hasHeart && <Icon name="heart" size={12} color={color} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {cost}
      </Text>
    </View>
  );
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'regular',
  icon,
  cost,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const {className: variantClassName, color} = VARIANTS[variant];
  const paddingClassName =
    cost === undefined ? PADDING_CLASS_NAMES[size] : 'px-2.5';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-1.5 rounded-full py-2 active:opacity-70 ${
        SIZE_CLASS_NAMES[size]
      } ${paddingClassName} ${variantClassName} ${
        isDisabled ? 'opacity-40' : ''
      } ${className}`}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center">
        {label}
      </Text>
      {cost !== undefined && (
        <CostPill
          cost={cost}
          isOnAccent={variant === 'accent'}
          hasHeart={icon !== 'heart'}
        />
      )}
    </Pressable>
  );
}
