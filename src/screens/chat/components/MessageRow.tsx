import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {PhotoUser} from '../../../components/UserPhoto';
import type {MessageRowData} from '../../../hooks/chat/messageRows';
import {
  formatJstTime,
  formatRelativeDate,
  type IsoDate,
} from '../../../utils/dates';
import {MessageBubble} from './MessageBubble';
import type {MenuMessage} from './MessageMenu';
import {SendFailure} from './SendFailure';

const AVATAR_SIZE = 30;

interface MessageRowProps extends MessageRowData {
  partner: PhotoUser;
  onOpenMenu: (message: MenuMessage) => void;
  onDelete: (clientId: string) => void;
}

function DateSeparator({date}: {date: IsoDate}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="mb-3 self-center rounded-full bg-surface-muted px-3 py-1">
      <Text variant="caption" weight="semibold" color="text-muted">
        {formatRelativeDate(date, t)}
      </Text>
    </View>
  );
}

function DeliveryStatus({
  status,
  timestamp,
}: Pick<MessageRowData, 'status' | 'timestamp'>): ReactElement | null {
  const {t} = useTranslation();

  if (status === 'failed' || status === 'refused') {
    return null;
  }
  if (status === 'pending') {
    return (
      <View accessible role="img" aria-label={t('chat.message.pending')}>
        <Icon name="clock" variant="Linear" size={14} color="text-muted" />
      </View>
    );
  }
  return (
    <View className="items-end">
      {status === 'read' && (
        <Text variant="caption" color="text-muted">
          {t('chat.message.read')}
        </Text>
      )}
      <Text variant="caption" color="text-muted">
        {formatJstTime(timestamp)}
      </Text>
    </View>
  );
}

export const MessageRow = memo(function MessageRowContent({
  id,
  body,
  status,
  timestamp,
  refusalCode,
  separatorDate,
  isContinuation,
  partner,
  onOpenMenu,
  onDelete,
}: MessageRowProps): ReactElement {
  const {t} = useTranslation();
  const isReceived = status === 'received';
  const bubble = (
    <MessageBubble
      body={body}
      status={status}
      accessibilityHint={
        isReceived
          ? t('chat.message.receivedHint', {nickname: partner.nickname})
          : t('chat.message.ownHint')
      }
      onLongPress={text => onOpenMenu({id, body: text, isReceived})}
    />
  );
  const deliveryStatus = (
    <DeliveryStatus status={status} timestamp={timestamp} />
  );

  return (
    <View
      testID={`message-${status}`}
      className={`px-gutter ${isContinuation ? 'pt-1.5' : 'pt-3'}`}>
      {separatorDate !== undefined && <DateSeparator date={separatorDate} />}
      {isReceived ? (
        <View className="flex-row items-end gap-1.5">
          <View aria-hidden style={{width: AVATAR_SIZE}}>
            {!isContinuation && <Avatar user={partner} size={AVATAR_SIZE} />}
          </View>
          {bubble}
          {deliveryStatus}
        </View>
      ) : (
        <View className="flex-row items-end justify-end gap-1.5 pl-9">
          {deliveryStatus}
          {bubble}
        </View>
      )}
      {(status === 'failed' || status === 'refused') && (
        <SendFailure
          clientId={id}
          refusalCode={refusalCode}
          onDelete={onDelete}
        />
      )}
    </View>
  );
});
