import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Wallet: undefined;
    }
  }
}

export const walletScreens = (
  <Stack.Group>
    <Stack.Screen name="Wallet" component={PendingScreen} />
  </Stack.Group>
);
