import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {useConversationList} from '../../hooks/chat/useConversations';
import {useNewFriends} from '../../hooks/chat/useNewFriends';
import {invalidateRoots} from '../../hooks/queryKeys';
import {MainTabHeader} from '../common/MainTabHeader';
import {ConversationRow} from './components/ConversationRow';
import {NewFriendsRow} from './components/NewFriendsRow';

export function ChatsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useConversationList();
  const newFriendsQuery = useNewFriends();
  const hasNewFriends = Boolean(newFriendsQuery.data?.length);

  return (
    <Screen header={<MainTabHeader title={t('common.tabs.chats')} />}>
      <PagedList
        query={query}
        items={query.data}
        layout="grouped"
        getKey={conversation => conversation.id}
        renderItem={conversation => (
          <ConversationRow conversation={conversation} />
        )}
        onRefresh={() => invalidateRoots('conversations', 'me')}
        header={hasNewFriends && <NewFriendsRow query={newFriendsQuery} />}
        skeleton={<RowsSkeleton />}
        empty={
          hasNewFriends ? (
            <EmptyState
              illustration="noComments"
              title={t('chat.list.greetTitle')}
              message={t('chat.list.greetMessage')}
            />
          ) : (
            <EmptyState
              illustration="noChats"
              title={t('chat.list.emptyTitle')}
              message={t('chat.list.emptyMessage')}
              action={{
                label: t('chat.list.findFans'),
                onPress: () => navigation.navigate('Tabs', {screen: 'Home'}),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
