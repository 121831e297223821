import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Illustration, type IllustrationName} from './artwork/Illustration';
import {Text} from './Text';
import {useWindowClass} from './useWindowClass';

interface ScreenIntroProps {
  /** Omitted with large text, which needs the width. */
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** States the purpose of a screen, above its content. */
export function ScreenIntro({
  illustration,
  title,
  message,
}: ScreenIntroProps): ReactElement {
  const {isNarrow, hasLargeText} = useWindowClass();

  return (
    <View className="flex-row items-center gap-3 pb-2">
      {!hasLargeText && (
        <Illustration name={illustration} size={isNarrow ? 68 : 88} />
      )}
      <View className="flex-1 gap-1">
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant="label" weight="regular" color="text-muted">
          {message}
        </Text>
      </View>
    </View>
  );
}
