import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {
  useEndedConversations,
  type EndedConversation,
} from '../../hooks/safety/useEndedConversations';
import {
  addDays,
  formatDate,
  formatFullDate,
  toJstDate,
} from '../../utils/dates';
import type {ScreenProps} from '../../utils/navigation';

/** The period is 30 times 24 hours, so day 29 is the last one that it covers entirely. */
const LAST_FULL_REPORTING_DAY = 29;

export function EndedChatsScreen({
  navigation,
}: ScreenProps<'EndedChats'>): ReactElement {
  const {t} = useTranslation();
  const query = useEndedConversations();

  function renderConversation(conversation: EndedConversation): ReactElement {
    const deadline = addDays(
      toJstDate(conversation.ended_at),
      LAST_FULL_REPORTING_DAY,
    );
    return (
      <ListRow
        icon="mail"
        title={t('safety.endedChats.itemTitle', {
          date: formatFullDate(toJstDate(conversation.started_at), t),
        })}
        description={t('safety.endedChats.itemDescription', {
          value: conversation.message_count,
          date: formatDate(deadline, t),
        })}
        onPress={() =>
          navigation.navigate('Report', {
            subject: {
              targetType: 'ended_conversation',
              targetId: conversation.conversation_id,
            },
          })
        }
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('safety.endedChats.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        layout="grouped"
        getKey={conversation => conversation.conversation_id}
        renderItem={renderConversation}
        header={
          <Notice
            tone="secondary"
            icon="shield"
            message={t('safety.endedChats.explanation')}
          />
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
