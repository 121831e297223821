import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Glow, type GlowTone} from './Glow';

interface CardProps {
  children: ReactNode;
  glow?: GlowTone;
  /** Makes the card one button, so `children` must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Replaces the default padding, `p-4`. */
  className?: string;
  testID?: string;
}

export function Card({
  children,
  glow,
  onPress,
  accessibilityLabel,
  className = 'p-4',
  testID,
}: CardProps): ReactElement {
  const cardClassName = `overflow-hidden rounded-card border border-border bg-surface ${className}`;
  const content = (
    <>
      {glow && <Glow tone={glow} />}
      {children}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
      className={`${cardClassName} active:opacity-70`}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={cardClassName}>
      {content}
    </View>
  );
}
