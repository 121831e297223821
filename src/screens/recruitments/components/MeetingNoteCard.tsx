import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';

export function MeetingNoteCard({
  recruitment,
}: {
  recruitment: Schemas['Recruitment'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    id: recruitmentId,
    is_owner: isOwner,
    meeting_note: note,
  } = recruitment;

  return (
    <Card glow="accent" className="gap-1 pb-4 pl-4 pr-2 pt-1">
      <View className="min-h-[48px] flex-row items-center gap-2">
        <Icon name="note" size={20} color="accent-text" />
        <Text role="heading" weight="bold" className="flex-1">
          {t('recruitments.meetingNote.title')}
        </Text>
        {isOwner && (
          <Button
            variant="link"
            size="small"
            label={t(note ? 'common.edit' : 'recruitments.meetingNote.write')}
            onPress={() =>
              navigation.navigate('MeetingNoteForm', {recruitmentId})
            }
          />
        )}
      </View>
      <Text
        selectable={Boolean(note)}
        color={note ? 'text' : 'text-muted'}
        className="pr-2">
        {note ??
          t(
            isOwner
              ? 'recruitments.meetingNote.ownerEmpty'
              : 'recruitments.meetingNote.companionEmpty',
          )}
      </Text>
      <Text variant="caption" color="text-muted" className="pr-2 pt-1">
        {t('recruitments.meetingNote.hint')}
      </Text>
    </Card>
  );
}
