import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The header background with rounded lower corners. It extends under the status bar. */
export function HeaderSurface({children}: {children: ReactNode}): ReactElement {
  const {top} = useSafeAreaInsets();

  return (
    <View
      className="-mx-px -mt-px gap-3 rounded-b-sheet border border-border bg-surface px-gutter pb-3.5"
      style={{paddingTop: top + 10}}>
      {children}
    </View>
  );
}
