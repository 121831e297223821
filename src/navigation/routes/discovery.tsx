import {HomeScreen} from '../../screens/discovery/HomeScreen';
import {PlayerFansScreen} from '../../screens/discovery/PlayerFansScreen';
import {UserDetailScreen} from '../../screens/discovery/UserDetailScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      UserDetail: {userId: string};
      PlayerFans: {playerName: string};
    }
  }
}

export const HomeTab = HomeScreen;

export const discoveryScreens = (
  <Stack.Group>
    <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    <Stack.Screen name="PlayerFans" component={PlayerFansScreen} />
  </Stack.Group>
);
