import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {UserGrid} from '../../components/UserGrid';
import {useUserList} from '../../hooks/discovery/useUserList';
import {invalidateRoots} from '../../hooks/queryKeys';
import {useMe} from '../../hooks/session/useMe';
import {MainTabHeader} from '../common/MainTabHeader';
import {DailyLikeBanner} from './components/DailyLikeBanner';

const QUICK_FILTERS = ['sameClub', 'beginners', 'womenOnly'] as const;
const NO_FILTERS = {sameClub: false, beginners: false, womenOnly: false};

/** Holds the query, so that loading a page does not render the tab header. */
function HomeGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: me} = useMe();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useUserList({
    club_id: filters.sameClub ? me?.profile?.club_id : undefined,
    fan_level: filters.beginners ? 'beginner' : undefined,
    gender: filters.womenOnly ? 'female' : undefined,
  });

  const header = (
    <>
      <DailyLikeBanner />
      <ChipRow>
        <Chip
          icon="filter"
          isLabelHidden
          label={t('discovery.detailedSearch')}
          onPress={() => navigation.navigate('DetailedSearch')}
        />
        {QUICK_FILTERS.map(name => (
          <Chip
            key={name}
            label={t(`discovery.filters.${name}`)}
            isSelected={filters[name]}
            onPress={() => setFilters({...filters, [name]: !filters[name]})}
          />
        ))}
      </ChipRow>
    </>
  );

  const empty = QUICK_FILTERS.some(name => filters[name]) ? (
    <EmptyState
      illustration="noMatches"
      title={t('discovery.noMatches.title')}
      message={t('discovery.noMatches.message')}
      action={{
        label: t('discovery.noMatches.action'),
        onPress: () => setFilters(NO_FILTERS),
      }}
    />
  ) : (
    <EmptyState
      illustration="noAttendees"
      title={t('discovery.noUsers.title')}
      message={t('discovery.noUsers.message')}
      action={{
        label: t('discovery.noUsers.action'),
        onPress: () => navigation.navigate('PlanForm'),
      }}
    />
  );

  return (
    <UserGrid
      query={query}
      items={query.data}
      header={header}
      empty={empty}
      onRefresh={() => invalidateRoots('users', 'me')}
    />
  );
}

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();

  return (
    <Screen header={<MainTabHeader title={t('common.appName')} />}>
      <HomeGrid />
    </Screen>
  );
}
