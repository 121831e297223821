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
import {MessageMenu, type MenuMessage} from './MessageMenu';
import {MessageRow} from './MessageRow';
import {OlderHistoryStatus} from './OlderHistoryStatus';

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps extends OlderHistory {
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

/** A recycled cell of the same type keeps its views, including the avatar. */
function getRowType({status, isContinuation}: MessageRowData): string {
  if (status !== 'received') {
    return 'own';
  }
  return isContinuation ? 'received' : 'receivedWithAvatar';
}

/** Memoized, because each render of a FlashList measures its cells, and its parent renders for every request that it makes. */
export const MessageList = memo(function MessageListContent({
  rows,
  partner,
  ref,
  ...olderHistory
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [initialIndex] = useState(rows.length - 1);
  const [isFollowing, setIsFollowing] = useState(true);
  const [deletionClientId, setDeletionClientId] = useState<string | null>(null);
  const [menuMessage, setMenuMessage] = useState<MenuMessage>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function scrollToLatest(): void {
    listRef.current?.scrollToEnd({animated: false});
  }

  useImperativeHandle(ref, () => ({scrollToLatest}));

  const openMenu = useCallback((message: MenuMessage): void => {
    setMenuMessage(message);
    setIsMenuOpen(true);
  }, []);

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
        getItemType={getRowType}
        renderItem={({item}) => (
          <MessageRow
            {...item}
            partner={partner}
            onOpenMenu={openMenu}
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
          olderHistory.hasMore ? <OlderHistoryStatus {...olderHistory} /> : null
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
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          partner={partner}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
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
