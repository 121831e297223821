import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** A scrolling row for a parent with gutters. It extends through them to the screen edges. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-gutter">
      {children}
    </ScrollView>
  );
}
