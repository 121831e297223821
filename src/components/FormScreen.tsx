import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {Screen, type ScreenProps} from './Screen';
import {ScreenFooter} from './ScreenFooter';
import {useBottomBarOffset} from './useBottomInset';

/** Room below the caret for the field's border and its error. */
const CARET_CLEARANCE = 48;
const KEYBOARD_GAP = 12;

/** A scrolling form that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({
  footer,
  children,
  ...screenProps
}: ScreenProps): ReactElement {
  const bottomOffset = useBottomBarOffset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View
          className="grow gap-5 px-gutter pt-4"
          style={{paddingBottom: bottomOffset}}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: bottomOffset - KEYBOARD_GAP}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
