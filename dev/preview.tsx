import '../global.css';
import '../src/i18n';
import {registerRootComponent} from 'expo';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

function Preview(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider />
    </GestureHandlerRootView>
  );
}

registerRootComponent(Preview);
