import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {FixtureCard} from '../../../components/FixtureCard';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useConversationGame} from '../../../hooks/chat/useConversationGame';

function MeetingNote({note}: {note: string}): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsExpanded(true)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-field bg-accent-soft px-3.5 py-2 active:opacity-70">
        <Icon name="location" size={18} color="accent-text" />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" color="accent-text">
            {t('chat.room.meetingNote')}
          </Text>
          <Text variant="label" weight="regular" numberOfLines={1}>
            {note}
          </Text>
        </View>
        <Icon name="forward" size={16} color="accent-text" />
      </Pressable>
      <Sheet
        isOpen={isExpanded}
        onClose={() => setIsExpanded(false)}
        title={t('chat.room.meetingNote')}>
        <Text selectable className="pb-4">
          {note}
        </Text>
      </Sheet>
    </>
  );
}

/** The ticket and meeting note of an accepted application. It gives way to the keyboard. */
export function ConversationGame({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const {data: recruitment} = useConversationGame(conversationId);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  if (!recruitment || isKeyboardVisible) {
    return null;
  }
  return (
    <View className="gap-2 px-gutter pb-1 pt-3">
      <FixtureCard
        game={recruitment.game}
        onPress={() =>
          navigation.navigate('RecruitmentDetail', {
            recruitmentId: recruitment.id,
          })
        }
      />
      {recruitment.meeting_note ? (
        <MeetingNote note={recruitment.meeting_note} />
      ) : null}
    </View>
  );
}
