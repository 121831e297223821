import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BottomFade} from './BottomFade';
import {useBottomBarOffset} from './useBottomInset';

const FADE_STYLE = {top: -10, height: 14};

export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const paddingBottom = useBottomBarOffset();

  return (
    <View
      className="gap-2 bg-background px-gutter pt-3"
      style={{paddingBottom}}>
      <BottomFade style={FADE_STYLE} />
      {children}
    </View>
  );
}
