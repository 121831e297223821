import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useBottomBarOffset} from './useBottomInset';

export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const paddingBottom = useBottomBarOffset();

  return (
    <View
      className="gap-2 bg-background px-gutter pt-3"
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
