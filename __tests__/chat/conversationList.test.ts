import {CONVERSATION_LIST_KEY} from '../../src/hooks/chat/chatKeys';
import {addMessageToList} from '../../src/hooks/chat/conversationList';
import {queryClient} from '../../src/store/queryClient';
import '../support';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
} from './support/factories';

beforeEach(() => {
  queryClient.setQueryData(CONVERSATION_LIST_KEY, {
    pages: [
      {items: [createConversation({id: 'conversation-2'})]},
      {items: [createConversation()]},
    ],
    pageParams: [undefined, 'cursor-1'],
  });
});

it('moves a conversation to the top and counts a duplicate once', () => {
  addMessageToList(createMessage(1));
  addMessageToList(createMessage(1));

  expect(queryClient.getQueryData(CONVERSATION_LIST_KEY).pages).toMatchObject([
    {items: [{id: CONVERSATION_ID, unread_count: 1}, {id: 'conversation-2'}]},
    {items: []},
  ]);
});

it.each([
  ['is not listed', createMessage(1, {conversation_id: 'conversation-3'})],
  ['has missed a message', createMessage(2)],
])('requires a refetch when the conversation %s', (_, message) => {
  expect(addMessageToList(message)).toBe(false);
});
