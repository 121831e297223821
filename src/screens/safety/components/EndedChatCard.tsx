import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {EndedConversation} from '../../../hooks/safety/useEndedConversations';
import {
  addDays,
  formatDate,
  formatRelativeDate,
  toJstDate,
} from '../../../utils/dates';

/** The period is 30 times 24 hours, so day 29 is the last one that it covers entirely. */
const LAST_FULL_REPORTING_DAY = 29;

interface EndedChatCardProps {
  conversation: EndedConversation;
  onPress: () => void;
}

export function EndedChatCard({
  conversation,
  onPress,
}: EndedChatCardProps): ReactElement {
  const {t} = useTranslation();
  const deadline = addDays(
    toJstDate(conversation.ended_at),
    LAST_FULL_REPORTING_DAY,
  );

  return (
    <Card onPress={onPress} className="px-4 pt-1">
      <ListRow
        icon="user"
        tone="secondary"
        title={t('safety.endedChats.itemTitle', {
          date: formatRelativeDate(toJstDate(conversation.started_at), t),
        })}
        description={t('safety.endedChats.messageCount', {
          value: conversation.message_count,
        })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border py-3">
        <Tag
          icon="clock"
          label={t('safety.endedChats.deadline', {
            date: formatDate(deadline, t),
          })}
        />
        <View className="flex-row items-center gap-0.5">
          <Text variant="label" color="accent-text">
            {t('safety.endedChats.report')}
          </Text>
          <Icon name="forward" size={14} color="accent-text" />
        </View>
      </View>
    </Card>
  );
}
