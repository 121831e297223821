import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Screen, type ScreenProps} from './Screen';
import {useBottomInset} from './useBottomInset';
import {usePullToRefresh} from './usePullToRefresh';

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen with gutters and a 16-point gap between children. */
export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <Screen {...screenProps}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow">
        <View
          className="grow gap-4 px-gutter py-4"
          style={screenProps.footer ? undefined : {paddingBottom: bottomInset}}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
