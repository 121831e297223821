import type {ReactElement} from 'react';
import {View} from 'react-native';

export function PendingScreen(): ReactElement {
  return <View className="flex-1 bg-background" />;
}
