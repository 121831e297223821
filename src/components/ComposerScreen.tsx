import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {Screen, type ScreenProps} from './Screen';
import {useBottomBarOffset} from './useBottomInset';

const KEYBOARD_GAP = 8;

/** A screen that shrinks above the keyboard, for a list with a `ComposerBar` as its footer. */
export function ComposerScreen(props: ScreenProps): ReactElement {
  const bottomOffset = useBottomBarOffset();

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_GAP - bottomOffset}
        style={styles.container}>
        <Screen {...props} />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
