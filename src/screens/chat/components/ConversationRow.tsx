import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {CountBadge} from '../../../components/CountBadge';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Conversation} from '../../../hooks/chat/useConversations';
import {useQueuedMessages} from '../../../hooks/chat/useQueuedMessages';
import {
  addDays,
  formatJstTime,
  formatShortDate,
  getJstToday,
  toJstDate,
} from '../../../utils/dates';

/** `12:04` today, then `昨日`, then `4/8`. */
function formatActivityTime(timestamp: string, t: TFunction): string {
  const date = toJstDate(timestamp);
  const today = getJstToday();
  if (date === today) {
    return formatJstTime(timestamp);
  }
  return date === addDays(today, -1)
    ? t('common.date.yesterday')
    : formatShortDate(date);
}

function Preview({conversation}: {conversation: Conversation}): ReactElement {
  const {t} = useTranslation();
  const {last_message: lastMessage, unread_count: unreadCount} = conversation;
  const queuedMessages = useQueuedMessages(conversation.id);
  const hasFailure = queuedMessages.some(({status}) => status !== 'pending');
  const storedText = lastMessage
    ? lastMessage.body ?? t('chat.message.hidden')
    : t('chat.list.noMessages');
  const queuedText = hasFailure
    ? t('chat.list.hasUnsentMessage')
    : queuedMessages.at(-1)?.body;
  const textColor = unreadCount > 0 ? 'text' : 'text-muted';

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {queuedText !== undefined && (
        <Icon
          name={hasFailure ? 'warning' : 'clock'}
          size={14}
          color={hasFailure ? 'danger' : 'text-muted'}
        />
      )}
      <Text
        variant="label"
        weight="regular"
        color={hasFailure ? 'danger' : textColor}
        numberOfLines={1}
        className="flex-1">
        {(queuedText ?? storedText).replace(/\s*\n\s*/g, ' ')}
      </Text>
    </View>
  );
}

export const ConversationRow = memo(function ConversationRowContent({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, partner, last_message: lastMessage} = conversation;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ChatRoom', {conversationId: id})}
      className="flex-row items-center gap-3.5 py-3.5 active:opacity-70">
      <Avatar user={partner} size={56} hasBadge />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={1} className="flex-1">
            {partner.nickname}
          </Text>
          {lastMessage && (
            <Text variant="caption" color="text-muted">
              {formatActivityTime(lastMessage.created_at, t)}
            </Text>
          )}
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <Preview conversation={conversation} />
          {conversation.unread_count > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('chat.list.unreadCount', {
                value: conversation.unread_count,
              })}>
              <CountBadge count={conversation.unread_count} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});
