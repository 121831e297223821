import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {StackHeader} from '../../components/StackHeader';
import {
  useEndedConversations,
  type EndedConversation,
} from '../../hooks/safety/useEndedConversations';
import type {ScreenProps} from '../../utils/navigation';
import {EndedChatCard} from './components/EndedChatCard';

export function EndedChatsScreen({
  navigation,
}: ScreenProps<'EndedChats'>): ReactElement {
  const {t} = useTranslation();
  const query = useEndedConversations();

  function openReport(conversation: EndedConversation): void {
    navigation.navigate('Report', {
      subject: {
        targetType: 'ended_conversation',
        targetId: conversation.conversation_id,
      },
    });
  }

  return (
    <Screen header={<StackHeader title={t('safety.endedChats.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={conversation => conversation.conversation_id}
        renderItem={conversation => (
          <EndedChatCard
            conversation={conversation}
            onPress={() => openReport(conversation)}
          />
        )}
        header={
          Boolean(query.data?.length) && (
            <ScreenIntro
              illustration="noComments"
              title={t('safety.endedChats.introTitle')}
              message={t('safety.endedChats.introMessage')}
            />
          )
        }
        skeleton={<RowsSkeleton rowCount={2} />}
        empty={
          <EmptyState
            illustration="noComments"
            title={t('safety.endedChats.emptyTitle')}
            message={t('safety.endedChats.emptyMessage')}
            action={{
              variant: 'muted',
              icon: 'mail',
              label: t('safety.endedChats.openChats'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Chats'}),
            }}
          />
        }
      />
    </Screen>
  );
}
