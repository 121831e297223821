import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {Text} from './Text';
import {useThemeColors} from './theme/ThemeProvider';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** `button` for an action that opens no screen. */
  role?: 'link' | 'button';
  isPending?: boolean;
  isDisabled?: boolean;
}

/** An underlined caption with a 44-point touch target. */
export function TextLink({
  label,
  onPress,
  role = 'link',
  isPending = false,
  isDisabled = false,
}: TextLinkProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Pressable
      role={role}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}>
      {isPending && (
        <ActivityIndicator aria-hidden color={colors['text-muted']} />
      )}
      <Text variant="caption" color="text-muted" className="underline">
        {label}
      </Text>
    </Pressable>
  );
}
