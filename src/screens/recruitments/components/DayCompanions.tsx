import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {useOwnRecruitments} from '../../../hooks/recruitments/useRecruitments';
import type {IsoDate} from '../../../utils/dates';
import {
  isGameUpcoming,
  isMember,
} from '../../../hooks/recruitments/recruitmentStatus';

/** The recruitments on `date` that the user owns or is accepted to, with their meeting notes. */
export function DayCompanions({date}: {date: IsoDate}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: posted = []} = useOwnRecruitments('owner');
  const {data: applied = []} = useOwnRecruitments('applicant');
  const recruitments = [...posted, ...applied].filter(
    recruitment =>
      recruitment.game.date === date &&
      isMember(recruitment) &&
      isGameUpcoming(recruitment) &&
      (recruitment.state === 'open' || recruitment.accepted_count > 0),
  );

  if (recruitments.length === 0) {
    return null;
  }
  return (
    <ListSection>
      {recruitments.map(recruitment => (
        <ListRow
          key={recruitment.id}
          leading={<Avatar user={recruitment.owner} size={40} />}
          title={
            recruitment.is_owner
              ? t('recruitments.day.own', {
                  accepted: recruitment.accepted_count,
                  capacity: recruitment.capacity,
                })
              : t('recruitments.day.joined', {
                  nickname: recruitment.owner.nickname,
                })
          }
          description={recruitment.meeting_note ?? undefined}
          onPress={() =>
            navigation.navigate('RecruitmentDetail', {
              recruitmentId: recruitment.id,
            })
          }
        />
      ))}
    </ListSection>
  );
}
