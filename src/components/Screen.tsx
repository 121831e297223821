import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {OfflineBanner} from './OfflineBanner';
import {ScreenFooter} from './ScreenFooter';

export interface ScreenProps {
  /** Applies the top safe-area inset. */
  header?: ReactNode;
  footer?: ReactNode;
  hasOfflineBanner?: boolean;
  children: ReactNode;
  testID?: string;
}

/** The frame of a screen. It neither scrolls nor pads `children`. */
export function Screen({
  header,
  footer,
  hasOfflineBanner = true,
  children,
  testID,
}: ScreenProps): ReactElement {
  return (
    <View testID={testID} className="flex-1 bg-background">
      {header}
      {hasOfflineBanner && <OfflineBanner className="mx-gutter mb-1 mt-2" />}
      <View className="flex-1">{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
