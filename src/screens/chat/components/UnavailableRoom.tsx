import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {StackHeader} from '../../../components/StackHeader';
import {useQueuedMessages} from '../../../hooks/chat/useQueuedMessages';
import {MessageBubble} from './MessageBubble';
import {SendFailure} from './SendFailure';

/** A conversation that a block, a suspension or a deletion has removed. It does not say which. */
export function UnavailableRoom({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queuedMessages = useQueuedMessages(conversationId);

  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        illustration="notFound"
        title={t('chat.unavailable.title')}
        message={t('chat.unavailable.message')}
        action={{
          label: t('chat.unavailable.backToList'),
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Chats'}, {pop: true}),
        }}
      />
      {queuedMessages.map(({clientId, body}) => (
        <View key={clientId}>
          <View className="flex-row justify-end pl-9">
            <MessageBubble body={body} status="refused" />
          </View>
          <SendFailure clientId={clientId} refusalCode="not_found" />
        </View>
      ))}
    </ScrollScreen>
  );
}
