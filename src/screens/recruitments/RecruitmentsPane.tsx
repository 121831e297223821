import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {PagedList} from '../../components/PagedList';
import {TicketsSkeleton} from '../../components/TicketsSkeleton';
import {useWindowClass} from '../../components/useWindowClass';
import {invalidateRoots} from '../../hooks/queryKeys';
import {useOpenRecruitments} from '../../hooks/recruitments/useRecruitments';
import {
  OwnRecruitmentsChip,
  OwnRecruitmentsRow,
} from './components/OwnRecruitmentsLink';
import {RecruitmentCard} from './components/RecruitmentCard';
import {
  EMPTY_FILTER,
  isFilterEmpty,
  RecruitmentFilters,
} from './components/RecruitmentFilters';

export function RecruitmentsPane(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useOpenRecruitments(filter);
  const isFiltered = !isFilterEmpty(filter);
  // In a short window, a row of its own would put the empty state's action behind the tab bar.
  const {isShort} = useWindowClass();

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
            <ChipRow>
              {isShort && <OwnRecruitmentsChip />}
              <RecruitmentFilters filter={filter} onChange={setFilter} />
            </ChipRow>
            {!isShort && <OwnRecruitmentsRow />}
          </>
        }
        skeleton={<TicketsSkeleton />}
        empty={
          <EmptyState
            illustration={
              isFiltered ? 'noMatchingRecruitments' : 'noRecruitments'
            }
            title={t(
              isFiltered
                ? 'recruitments.empty.filteredTitle'
                : 'recruitments.empty.title',
            )}
            message={t(
              isFiltered
                ? 'recruitments.empty.filteredMessage'
                : 'recruitments.empty.message',
            )}
            action={{
              label: t('recruitments.create'),
              onPress: createRecruitment,
            }}
          />
        }
      />
      {Boolean(query.data?.length) && (
        <FloatingButton
          icon="add"
          label={t('recruitments.create')}
          onPress={createRecruitment}
        />
      )}
    </>
  );
}
