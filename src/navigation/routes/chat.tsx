import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ChatRoom: {conversationId: string};
    }
  }
}

export const ChatsTab = PendingScreen;

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="ChatRoom" component={PendingScreen} />
  </Stack.Group>
);
