import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Illustration, type IllustrationName} from './artwork/Illustration';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';
import {useWindowClass} from './useWindowClass';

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
  // In a short window, the regular layout would put the action behind the tab bar.
  const isSmall = useWindowClass().isShort || isCompact;

  return (
    <View
      className={`items-center ${isCompact ? '' : 'grow justify-center'} ${
        isSmall ? 'gap-3 py-4' : 'gap-5 px-2 py-10'
      }`}>
      <Illustration name={illustration} size={isSmall ? 112 : 176} />
      <View className="gap-2 self-stretch">
        <Text
          role="heading"
          variant={isSmall ? 'heading' : 'title'}
          className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant={isSmall ? 'label' : 'body'}
            weight="regular"
            color="text-muted"
            className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button size={isSmall ? 'small' : 'regular'} {...action} />}
    </View>
  );
}
