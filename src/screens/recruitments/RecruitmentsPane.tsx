import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CountBadge} from '../../components/CountBadge';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {Icon} from '../../components/Icon';
import {PagedList} from '../../components/PagedList';
import {Text} from '../../components/Text';
import {TicketsSkeleton} from '../../components/TicketsSkeleton';
import {invalidateRoots} from '../../hooks/queryKeys';
import {
  useOpenApplicationCount,
  useOpenRecruitments,
} from '../../hooks/recruitments/useRecruitments';
import {RecruitmentCard} from './components/RecruitmentCard';
import {
  EMPTY_FILTER,
  isFilterEmpty,
  RecruitmentFilters,
} from './components/RecruitmentFilters';

function OwnRecruitmentsLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const applicationCount = useOpenApplicationCount();

  return (
    <Card
      onPress={() => navigation.navigate('MyRecruitments')}
      className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Icon name="userTick" size={20} color="accent-text" />
      <Text variant="label" className="flex-1">
        {t('recruitments.mine.title')}
      </Text>
      {applicationCount > 0 && <CountBadge count={applicationCount} />}
      <Icon name="forward" size={16} color="text-muted" />
    </Card>
  );
}

export function RecruitmentsPane(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useOpenRecruitments(filter);

  function createRecruitment(): void {
    navigation.navigate('RecruitmentForm', {date: filter.date});
  }

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        getKey={recruitment => recruitment.id}
        renderItem={recruitment => (
          <RecruitmentCard recruitment={recruitment} />
        )}
        onRefresh={() => invalidateRoots('recruitments')}
        hasFloatingButton
        header={
          <>
            <RecruitmentFilters filter={filter} onChange={setFilter} />
            <OwnRecruitmentsLink />
          </>
        }
        skeleton={<TicketsSkeleton />}
        empty={
          <EmptyState
            illustration="noRecruitments"
            title={t(
              isFilterEmpty(filter)
                ? 'recruitments.empty.title'
                : 'recruitments.empty.filteredTitle',
            )}
            message={t('recruitments.empty.message')}
            action={{
              label: t('recruitments.empty.action'),
              onPress: createRecruitment,
            }}
          />
        }
      />
      <FloatingButton
        icon="add"
        label={t('recruitments.create')}
        onPress={createRecruitment}
      />
    </>
  );
}
