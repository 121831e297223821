import {fireEvent, screen} from '@testing-library/react-native';
import {MessageBubble} from '../../src/screens/chat/components/MessageBubble';
import {RoomHeader} from '../../src/screens/chat/components/RoomHeader';
import {createMessage, createMessages, PAGE_SIZE} from './support/factories';
import {
  getComposer,
  receiveFrame,
  renderRoom,
  sendText,
} from './support/renderRoom';

// Each render of a row renders its bubble once.
jest.mock('../../src/screens/chat/components/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../../src/screens/chat/components/MessageBubble')
      .MessageBubble,
  ),
}));

jest.mock('../../src/screens/chat/components/RoomHeader', () => ({
  RoomHeader: jest.fn(
    jest.requireActual('../../src/screens/chat/components/RoomHeader')
      .RoomHeader,
  ),
}));

function getRenderedBodies(): string[] {
  return MessageBubble.mock.calls.map(([props]) => props.body);
}

it('renders no row while the user types', async () => {
  await renderRoom(createMessages(8));
  MessageBubble.mockClear();

  for (const text of ['こ', 'こん', 'こんにちは']) {
    fireEvent.changeText(getComposer(), text);
  }

  expect(getComposer()).toHaveDisplayValue('こんにちは');
  expect(getRenderedBodies()).toEqual([]);
});

it('renders only the new row when a message arrives', async () => {
  await renderRoom(createMessages(8));
  MessageBubble.mockClear();

  await receiveFrame({
    type: 'message.new',
    ...createMessage(9),
    should_notify: true,
  });

  await screen.findByText('メッセージ 9');
  expect(getRenderedBodies()).toEqual(['メッセージ 9']);
});

it('does not render the header when a message arrives', async () => {
  await renderRoom(createMessages(8));
  RoomHeader.mockClear();

  await receiveFrame({
    type: 'message.new',
    ...createMessage(9),
    should_notify: true,
  });

  await screen.findByText('メッセージ 9');
  expect(RoomHeader).not.toHaveBeenCalled();
});

it('renders only the new row when the user sends', async () => {
  await renderRoom(createMessages(8));
  MessageBubble.mockClear();

  await sendText('了解です');

  expect(getRenderedBodies()).toEqual(['了解です']);
});

it('mounts only the rows near the viewport', async () => {
  await renderRoom(createMessages(PAGE_SIZE));

  expect(screen.getAllByTestId('message-body').length).toBeLessThan(
    PAGE_SIZE / 2,
  );
});
