import {getRecentMessagesKey} from '../../src/hooks/chat/chatKeys';
import {
  catchUpMessages,
  MAX_CATCH_UP_COUNT,
  RETAINED_MESSAGE_COUNT,
  storeMessage,
} from '../../src/hooks/chat/messageHistory';
import {queryClient} from '../../src/store/queryClient';
import {mockApi} from '../support';
import {
  CONVERSATION_ID,
  createMessage,
  createMessagePage,
  createMessages,
} from './support/factories';
import {signIn} from './support/signIn';

const QUERY_KEY = getRecentMessagesKey(CONVERSATION_ID);

function catchUpWith(serverMessages) {
  mockApi({
    [`GET /conversations/${CONVERSATION_ID}/messages`]: ({query}) =>
      createMessagePage(serverMessages, query),
  });
  return catchUpMessages(CONVERSATION_ID, new AbortController().signal);
}

beforeEach(() => signIn());

it('fills a gap that lies before a message from a frame', async () => {
  const messages = createMessages(130);
  queryClient.setQueryData(QUERY_KEY, [messages[0], messages[129]]);

  expect(await catchUpWith(messages)).toEqual(messages);
});

it('drops the cached messages when the gap exceeds the catch-up limit', async () => {
  const messages = createMessages(1000);
  queryClient.setQueryData(QUERY_KEY, messages.slice(0, 3));

  expect(await catchUpWith(messages)).toEqual(
    messages.slice(-MAX_CATCH_UP_COUNT),
  );
});

it('reports a gap when a frame skips a sequence number', () => {
  const gapFlags = [1, 2, 2, 4].map(sequenceNumber =>
    storeMessage(createMessage(sequenceNumber)),
  );

  expect(gapFlags).toEqual([false, false, false, true]);
});

it('retains only the latest messages of a closed room', () => {
  const messages = createMessages(RETAINED_MESSAGE_COUNT + 5);

  messages.forEach(storeMessage);

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(messages.slice(5));
});
