import {ChatRoomScreen} from '../../screens/chat/ChatRoomScreen';
import {ChatsScreen} from '../../screens/chat/ChatsScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ChatRoom: {conversationId: string};
    }
  }
}

export const ChatsTab = ChatsScreen;

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="ChatRoom" component={ChatRoomScreen} />
  </Stack.Group>
);
