import type {ReactElement} from 'react';
import {View} from 'react-native';

const MASK_CLASS_NAME = 'flex-1 bg-background opacity-75';

/** Fills its parent and dims all but a centred square. The circle shows what an avatar displays. */
export function CropFrame({size}: {size: number}): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View className={MASK_CLASS_NAME} />
      <View className="flex-row">
        <View className={MASK_CLASS_NAME} />
        <View
          className="border-2 border-on-scrim"
          style={{width: size, height: size}}>
          <View className="flex-1 rounded-full border border-on-scrim opacity-60" />
        </View>
        <View className={MASK_CLASS_NAME} />
      </View>
      <View className={MASK_CLASS_NAME} />
    </View>
  );
}
