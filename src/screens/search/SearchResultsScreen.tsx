import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {UserGrid} from '../../components/UserGrid';
import {useUserSearch} from '../../hooks/search/useUserSearch';
import {useMe} from '../../hooks/session/useMe';
import {useSearchFilters} from '../../store/searchFilters';
import type {ScreenProps} from '../../utils/navigation';
import {LockedSearch} from './components/LockedSearch';
import {
  FILTER_GROUP_ICONS,
  FILTER_GROUP_NAMES,
  useFilterLabels,
} from './filterGroups';

function SearchResults({
  navigation,
}: ScreenProps<'SearchResults'>): ReactElement {
  const {t} = useTranslation();
  const filters = useSearchFilters();
  const labels = useFilterLabels(filters);
  const results = useUserSearch(filters);
  const activeGroupNames = FILTER_GROUP_NAMES.filter(
    name => labels[name].length > 0,
  );

  function editFilters(): void {
    navigation.popTo('DetailedSearch');
  }

  function formatChipLabel([label, ...otherLabels]: string[]): string {
    return otherLabels.length === 0
      ? label
      : t('search.labelWithOthers', {label, otherCount: otherLabels.length});
  }

  return (
    <Screen header={<StackHeader title={t('search.resultsTitle')} />}>
      <View className="px-gutter">
        <ChipRow>
          <Chip
            icon="filter"
            label={t('search.editFilters')}
            isLabelHidden={activeGroupNames.length > 0}
            onPress={editFilters}
          />
          {activeGroupNames.map(name => (
            <Chip
              key={name}
              icon={FILTER_GROUP_ICONS[name]}
              label={formatChipLabel(labels[name])}
              onPress={editFilters}
            />
          ))}
        </ChipRow>
      </View>
      <UserGrid
        testID="search-results"
        query={results}
        items={results.data}
        empty={
          <EmptyState
            illustration="noMatches"
            title={t('search.empty.title')}
            message={t('search.empty.message')}
            action={{label: t('search.editFilters'), onPress: editFilters}}
          />
        }
      />
    </Screen>
  );
}

export function SearchResultsScreen(
  props: ScreenProps<'SearchResults'>,
): ReactElement {
  const {data: me} = useMe();

  return me?.membership.has_paid_entitlement ? (
    <SearchResults {...props} />
  ) : (
    <LockedSearch />
  );
}
