import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FixtureCard} from '../../../components/FixtureCard';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';
import {CompactTicket} from './CompactTicket';

function MeetingNote({note}: {note: string}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="gap-1.5 rounded-card bg-accent-soft p-4">
      <View className="flex-row items-center gap-1.5">
        <Icon name="note" size={16} color="accent-text" />
        <Text variant="label" color="accent-text" className="shrink">
          {t('chat.room.meetingNote')}
        </Text>
      </View>
      <Text selectable>{note}</Text>
    </View>
  );
}

/** The game of an accepted application: a compact ticket that opens the full ticket and the meeting note. */
export function RoomGame({
  recruitment: {id, game, meeting_note: meetingNote},
}: {
  recruitment: Schemas['Recruitment'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CompactTicket
        game={game}
        meetingNote={meetingNote}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('chat.room.gameTitle')}>
        <FixtureCard game={game} />
        {meetingNote ? <MeetingNote note={meetingNote} /> : null}
        <Button
          variant="muted"
          label={t('chat.room.openRecruitment')}
          onPress={() =>
            navigation.navigate('RecruitmentDetail', {recruitmentId: id})
          }
        />
      </Sheet>
    </>
  );
}
