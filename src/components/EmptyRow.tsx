import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Illustration, type IllustrationName} from './artwork/Illustration';
import {Text} from './Text';

interface EmptyRowProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A horizontal empty state, for a card that shares its screen with other content. */
export function EmptyRow({
  illustration,
  title,
  message,
  children,
}: EmptyRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Illustration name={illustration} size={72} />
      <View className="flex-1 gap-1">
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text variant="caption" color="text-muted">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
