import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import type {DisplayUser} from '../../../components/useUserLabels';
import type {MessageRowData} from '../../../hooks/chat/messageRows';
import type {OlderHistory} from '../../../hooks/chat/useRoomHistory';
import {removeQueuedMessages} from '../../../store/chat/messageQueue';
import {MessageRow} from './MessageRow';
import {OlderHistoryStatus} from './OlderHistoryStatus';
import {RoomAdvice} from './RoomAdvice';

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps extends OlderHistory {
  conversationId: string;
  rows: MessageRowData[];
  partner: DisplayUser;
  ref: Ref<MessageListHandle>;
}

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
const VISIBLE_CONTENT_POSITION = {
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};
const CONTENT_STYLE = {paddingBottom: 8};

/** Memoized, because each render of a FlashList measures its cells, and the room renders for every request that it makes. */
export const MessageList = memo(function MessageListContent({
  conversationId,
  rows,
  partner,
  ref,
  ...olderHistory
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [initialIndex] = useState(rows.length - 1);
  const [isFollowing, setIsFollowing] = useState(true);
  const [deletionClientId, setDeletionClientId] = useState<string | null>(null);
  const {user_id: userId, nickname} = partner;

  function scrollToLatest(): void {
    listRef.current?.scrollToEnd({animated: false});
  }

  useImperativeHandle(ref, () => ({scrollToLatest}));

  const openSafetyMenu = useCallback(
    (messageId: string): void => {
      Keyboard.dismiss();
      navigation.navigate('SafetyMenu', {
        targetType: 'message',
        targetId: messageId,
        userId,
        nickname,
      });
    },
    [navigation, userId, nickname],
  );

  function trackScrollPosition({
    nativeEvent: {contentOffset, contentSize, layoutMeasurement},
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFollowing(
      distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD,
    );
  }

  // The keyboard and a growing composer shorten the list, which would hide its end.
  function keepLatestVisible(): void {
    if (isFollowing) {
      scrollToLatest();
    }
  }

  function deleteMessage(): void {
    if (deletionClientId !== null) {
      removeQueuedMessages([deletionClientId]);
    }
    setDeletionClientId(null);
  }

  return (
    <View className="flex-1" onLayout={keepLatestVisible}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.status === 'received' ? 'received' : 'own')}
        renderItem={({item}) => (
          <MessageRow
            {...item}
            partner={partner}
            onOpenSafetyMenu={openSafetyMenu}
            onDelete={setDeletionClientId}
          />
        )}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onStartReached={olderHistory.loadMore}
        onStartReachedThreshold={0.5}
        onScroll={trackScrollPosition}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          olderHistory.hasMore ? (
            <OlderHistoryStatus {...olderHistory} />
          ) : (
            <View className="px-gutter pt-2">
              <RoomAdvice conversationId={conversationId} />
            </View>
          )
        }
      />
      {!isFollowing && (
        <IconButton
          icon="down"
          variant="inverse"
          label={t('chat.room.scrollToLatest')}
          onPress={scrollToLatest}
          className="absolute bottom-2 right-6"
        />
      )}
      <ConfirmSheet
        isOpen={deletionClientId !== null}
        onClose={() => setDeletionClientId(null)}
        isDestructive
        icon="trash"
        title={t('chat.message.deleteTitle')}
        message={t('chat.message.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteMessage}
      />
    </View>
  );
});
