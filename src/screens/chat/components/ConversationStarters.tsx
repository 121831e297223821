import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {useClub} from '../../../components/ClubsContext';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useWindowClass} from '../../../components/useWindowClass';
import {useConversationGame} from '../../../hooks/chat/useConversationGame';
import type {Conversation} from '../../../hooks/chat/useConversations';
import {useMe} from '../../../hooks/session/useMe';
import {getDraft, setDraft} from '../../../store/chat/drafts';

function useStarters({id, partner}: Conversation): string[] {
  const {t} = useTranslation();
  const club = useClub(partner.club_id).shortName;
  const isSameClub = useMe().data?.profile?.club_id === partner.club_id;
  const {data: recruitment} = useConversationGame(id);

  if (recruitment) {
    return [
      t('chat.starters.companion'),
      t('chat.starters.meetingTime'),
      t('chat.starters.seatArea'),
    ];
  }
  return [
    t(isSameClub ? 'chat.starters.sameClub' : 'chat.starters.otherClub', {
      club,
    }),
    t('chat.starters.favouritePlayer'),
    t('chat.starters.nextGame'),
  ];
}

/** The empty room. A starter is added to the draft, so it can be edited before it is sent. */
export function ConversationStarters({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const {t} = useTranslation();
  const {id, partner} = conversation;
  const starters = useStarters(conversation);
  const {isShort} = useWindowClass();

  function appendToDraft(starter: string): void {
    setDraft(id, [getDraft(id), starter].filter(Boolean).join('\n'));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-4 px-gutter py-3">
      <View className="items-center gap-1">
        {!isShort && <Avatar user={partner} size={88} hasRing hasBadge />}
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {t('chat.starters.title', {nickname: partner.nickname})}
        </Text>
        <Text
          variant="label"
          weight="regular"
          color="text-muted"
          className="text-center">
          {t('chat.starters.message')}
        </Text>
      </View>
      <View className="gap-2">
        {starters.map(starter => (
          <Pressable
            key={starter}
            role="button"
            onPress={() => appendToDraft(starter)}
            className="min-h-12 flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-2.5 active:opacity-70">
            <Text className="flex-1">{starter}</Text>
            <Icon name="add" size={18} color="accent-text" />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
