import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
    }
  }
}

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={PendingScreen} />
  </Stack.Group>
);
