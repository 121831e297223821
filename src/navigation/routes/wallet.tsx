import {WalletScreen} from '../../screens/wallet/WalletScreen';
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
    <Stack.Screen name="Wallet" component={WalletScreen} />
  </Stack.Group>
);
