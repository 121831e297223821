import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {BottomFade} from '../../../components/BottomFade';
import {useConversationGame} from '../../../hooks/chat/useConversationGame';
import {RoomAdvice} from './RoomAdvice';
import {RoomGame} from './RoomGame';

/** Mirrored, so that the messages fade out below the bars. */
const FADE_STYLE = {bottom: -14, height: 14, transform: [{scaleY: -1}]};

/** The game and the safety advice above the messages. They are hidden while the keyboard is open. */
export function PinnedBars({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const {data: recruitment} = useConversationGame(conversationId);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  if (recruitment === undefined || isKeyboardVisible) {
    return null;
  }
  return (
    <View className="z-10 px-gutter">
      <BottomFade style={FADE_STYLE} />
      {recruitment && <RoomGame recruitment={recruitment} />}
      <RoomAdvice topic={recruitment ? 'meeting' : 'chat'} />
    </View>
  );
}
