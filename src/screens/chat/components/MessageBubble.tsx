import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {
  MessageRowData,
  MessageStatus,
} from '../../../hooks/chat/messageRows';

const SENT_CLASS_NAME = 'rounded-br-md border-accent bg-accent';
const UNSENT_CLASS_NAME = `${SENT_CLASS_NAME} opacity-70`;

const CLASS_NAMES: Record<MessageStatus, string> = {
  received: 'rounded-bl-md border-border bg-surface',
  sent: SENT_CLASS_NAME,
  read: SENT_CLASS_NAME,
  pending: UNSENT_CLASS_NAME,
  failed: UNSENT_CLASS_NAME,
  refused: UNSENT_CLASS_NAME,
};

interface MessageBubbleProps extends Pick<MessageRowData, 'body' | 'status'> {
  accessibilityHint?: string;
  /** Without it, a long press selects the text. */
  onLongPress?: (body: string) => void;
}

export function MessageBubble({
  body,
  status,
  accessibilityHint,
  onLongPress,
}: MessageBubbleProps): ReactElement {
  const {t} = useTranslation();
  const isOwn = status !== 'received';

  if (body === null) {
    return (
      <View className="shrink rounded-[22px] bg-surface-muted px-3.5 py-3">
        <Text variant="label" weight="regular" color="text-muted">
          {t('chat.message.hidden')}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      accessibilityHint={accessibilityHint}
      disabled={onLongPress === undefined}
      onLongPress={() => onLongPress?.(body)}
      className={`shrink rounded-[22px] border px-3.5 py-2.5 active:opacity-60 ${CLASS_NAMES[status]}`}>
      <Text
        testID="message-body"
        isUserText
        selectable={onLongPress === undefined}
        color={isOwn ? 'on-accent' : 'text'}>
        {body}
      </Text>
    </Pressable>
  );
}
