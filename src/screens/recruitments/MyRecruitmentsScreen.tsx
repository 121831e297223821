import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackHeader} from '../../components/StackHeader';
import {TicketsSkeleton} from '../../components/TicketsSkeleton';
import {
  useOwnRecruitments,
  type RecruitmentRole,
} from '../../hooks/recruitments/useRecruitments';
import type {ScreenProps} from '../../utils/navigation';
import {useOpenGamesSection} from '../games/useOpenGamesSection';
import {RecruitmentCard} from './components/RecruitmentCard';

const ROLES: RecruitmentRole[] = ['owner', 'applicant'];

export function MyRecruitmentsScreen({
  navigation,
}: ScreenProps<'MyRecruitments'>): ReactElement {
  const {t} = useTranslation();
  const [role, setRole] = useState<RecruitmentRole>('owner');
  const query = useOwnRecruitments(role);
  const showRecruitments = useOpenGamesSection('recruitments');
  const emptyAction =
    role === 'owner'
      ? {
          label: t('recruitments.create'),
          onPress: (): void => navigation.navigate('RecruitmentForm'),
        }
      : {label: t('recruitments.browse'), onPress: showRecruitments};

  return (
    <Screen header={<StackHeader title={t('recruitments.mine.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={recruitment => recruitment.id}
        renderItem={recruitment => (
          <RecruitmentCard recruitment={recruitment} />
        )}
        header={
          <View className="py-1">
            <SegmentedControl
              options={ROLES.map(value => ({
                value,
                label: t(`recruitments.mine.${value}.tab`),
              }))}
              value={role}
              onChange={setRole}
            />
          </View>
        }
        skeleton={<TicketsSkeleton />}
        empty={
          <EmptyState
            illustration={
              role === 'owner' ? 'noOwnRecruitments' : 'noApplications'
            }
            title={t(`recruitments.mine.${role}.emptyTitle`)}
            message={t(`recruitments.mine.${role}.emptyMessage`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
