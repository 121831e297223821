import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface StackHeaderProps {
  title?: string;
  /** Defaults to `navigation.goBack`; null hides the back button. */
  onBack?: (() => void) | null;
  right?: ReactNode;
}

export function StackHeader({
  title,
  onBack,
  right,
}: StackHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-center gap-2 px-gutter pb-2"
      style={{paddingTop: top + 10}}>
      <View className="min-h-11 min-w-11 grow basis-0">
        {onBack !== null && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="shrink text-center">
          {title}
        </Text>
      ) : null}
      <View className="min-w-11 grow basis-0 items-end">{right}</View>
    </View>
  );
}
