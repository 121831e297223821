import {LikesScreen} from '../../screens/likes/LikesScreen';
import {NewFriendScreen} from '../../screens/likes/NewFriendScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewFriend: {userId: string};
    }
  }
}

export const LikesTab = LikesScreen;

export const likesScreens = (
  <Stack.Group>
    <Stack.Screen
      name="NewFriend"
      component={NewFriendScreen}
      options={{animation: 'fade'}}
    />
  </Stack.Group>
);
