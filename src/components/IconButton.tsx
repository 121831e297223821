import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import type {ColorToken} from '../constants/colors';
import {Icon, type IconName} from './Icon';
import {useThemeColors} from './theme/ThemeProvider';

const VARIANTS = {
  muted: {className: 'bg-surface-muted', color: 'text'},
  surface: {className: 'bg-surface', color: 'text'},
  inverse: {className: 'bg-inverse', color: 'on-inverse'},
  accent: {className: 'bg-accent', color: 'on-accent'},
  plain: {className: 'bg-transparent', color: 'text-muted'},
} satisfies Record<string, {className: string; color: ColorToken}>;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = 44,
  isPending = false,
  isDisabled = false,
  className = '',
  testID,
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  const {className: variantClassName, color} = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      testID={testID}
      className={`items-center justify-center rounded-full active:opacity-70 ${variantClassName} ${
        isDisabled ? 'opacity-40' : ''
      } ${className}`}
      style={{width: size, height: size}}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
      )}
    </Pressable>
  );
}
