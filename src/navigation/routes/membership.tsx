import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Membership: undefined;
      DetailedSearch: undefined;
    }
  }
}

export const membershipScreens = (
  <Stack.Group>
    <Stack.Screen name="Membership" component={PendingScreen} />
    <Stack.Screen name="DetailedSearch" component={PendingScreen} />
  </Stack.Group>
);
