import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewFriend: {userId: string};
    }
  }
}

export const LikesTab = PendingScreen;

export const likesScreens = (
  <Stack.Group>
    <Stack.Screen
      name="NewFriend"
      component={PendingScreen}
      options={{presentation: 'transparentModal', animation: 'fade'}}
    />
  </Stack.Group>
);
