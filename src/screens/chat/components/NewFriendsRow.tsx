import {useNavigation} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Text} from '../../../components/Text';
import type {NewFriend} from '../../../hooks/chat/useNewFriends';
import {useOpenConversation} from '../../../hooks/chat/useOpenConversation';
import {showErrorToast} from '../../../hooks/showErrorToast';

function NewFriendButton({friend}: {friend: NewFriend}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutateAsync: openConversation, isPending} = useOpenConversation();

  async function openRoom(): Promise<void> {
    const {id} = await openConversation({
      userId: friend.user_id,
      expectedCost: 0,
    });
    navigation.navigate('ChatRoom', {conversationId: id});
  }

  return (
    <Pressable
      role="button"
      aria-label={t('chat.list.startChat', {nickname: friend.nickname})}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => openRoom().catch(showErrorToast)}
      className={`w-20 items-center gap-1 px-0.5 active:opacity-70 ${
        isPending ? 'opacity-40' : ''
      }`}>
      <Avatar user={friend} size={66} hasRing />
      <Text variant="label" numberOfLines={1}>
        {friend.nickname}
      </Text>
    </Pressable>
  );
}

/** Friends with whom no message has been exchanged yet. */
export function NewFriendsRow({
  query,
}: {
  query: UseInfiniteQueryResult<NewFriend[]>;
}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="gap-3 pb-1 pt-1">
      <Text role="heading" variant="label" color="text-muted">
        {t('chat.list.newFriends')}
      </Text>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={query.data}
        keyExtractor={friend => friend.user_id}
        renderItem={({item}) => <NewFriendButton friend={item} />}
        onEndReached={() =>
          query.hasNextPage && query.fetchNextPage({cancelRefetch: false})
        }
        className="-mx-gutter"
        contentContainerClassName="px-3"
      />
    </View>
  );
}
