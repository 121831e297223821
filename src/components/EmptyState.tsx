import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Illustration, type IllustrationName} from './artwork/Illustration';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  /** A smaller layout for a section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={`items-center px-2 ${
        isCompact ? 'gap-3 py-4' : 'grow justify-center gap-5 py-10'
      }`}>
      <Illustration name={illustration} size={isCompact ? 104 : 176} />
      <View className="gap-2 self-stretch">
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="text-muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size={isCompact ? 'small' : 'regular'} {...action} />}
    </View>
  );
}
