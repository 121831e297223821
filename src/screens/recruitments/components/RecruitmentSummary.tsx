import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Seats} from '../../../components/Seats';
import {Text} from '../../../components/Text';
import {UserRow} from '../../../components/UserRow';
import type {Schemas} from '../../../services/api/types';
import {isGameUpcoming} from '../../../hooks/recruitments/recruitmentStatus';

/** The owner, the note and the seats. */
export function RecruitmentSummary({
  recruitment,
}: {
  recruitment: Schemas['Recruitment'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {owner, note, capacity, accepted_count: accepted} = recruitment;
  const isOpen = recruitment.state === 'open' && isGameUpcoming(recruitment);

  return (
    <Card className="px-4">
      {!recruitment.is_owner && (
        <UserRow
          user={owner}
          onPress={() =>
            navigation.navigate('UserDetail', {userId: owner.user_id})
          }
        />
      )}
      {note !== '' && (
        <Text isUserText className={recruitment.is_owner ? 'py-4' : 'pb-4'}>
          {note}
        </Text>
      )}
      <View
        className={`flex-row flex-wrap items-center justify-between gap-3 border-border py-3.5 ${
          recruitment.is_owner && note === '' ? 'border-t-0' : 'border-t'
        }`}>
        <View className="shrink">
          {isOpen && (
            <Text variant="heading">
              {t('recruitments.seatsLeft', {value: capacity - accepted})}
            </Text>
          )}
          <Text variant="caption" color="text-muted">
            {t('recruitments.detail.seats', {accepted, capacity})}
          </Text>
        </View>
        <Seats capacity={capacity} takenCount={accepted} size={26} />
      </View>
    </Card>
  );
}
