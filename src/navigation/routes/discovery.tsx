import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      UserDetail: {userId: string};
      PlayerFans: {playerName: string};
    }
  }
}

export const HomeTab = PendingScreen;

export const discoveryScreens = (
  <Stack.Group>
    <Stack.Screen name="UserDetail" component={PendingScreen} />
    <Stack.Screen name="PlayerFans" component={PendingScreen} />
  </Stack.Group>
);
