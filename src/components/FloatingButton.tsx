import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {FLOATING_SHADOW} from './theme/shadows';
import {useBottomInset} from './useBottomInset';

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const bottom = useBottomInset();

  return (
    <View
      className="absolute right-gutter rounded-full"
      style={[FLOATING_SHADOW, {bottom}]}>
      <IconButton variant="accent" size={FLOATING_BUTTON_SIZE} {...props} />
    </View>
  );
}
