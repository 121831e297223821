import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {useMe} from '../../hooks/session/useMe';
import {
  LAST_LOGIN_BANDS,
  resetSearchFilters,
  updateSearchFilters,
  useSearchFilters,
} from '../../store/searchFilters';
import type {ScreenProps} from '../../utils/navigation';
import {FAN_LEVELS} from '../../validation/profile';
import {ClubFilter, PrefectureFilter} from './components/MultipleChoiceFilters';
import {FilterGroup} from './components/FilterGroup';
import {LockedSearch} from './components/LockedSearch';
import {SingleChoiceFilter} from './components/SingleChoiceFilter';
import {useFilterLabels} from './filterGroups';

const LAST_LOGIN_HOURS = [1, 24, 72, 168] as const;
const GENDERS = ['female', 'male', 'other'] as const;

export function DetailedSearchScreen({
  navigation,
}: ScreenProps<'DetailedSearch'>): ReactElement {
  const {t} = useTranslation();
  const {data: me} = useMe();
  const filters = useSearchFilters();
  const labels = useFilterLabels(filters);

  if (!me?.membership.has_paid_entitlement) {
    return <LockedSearch />;
  }

  const resetButton = (
    <Button
      variant="link"
      size="small"
      label={t('search.reset')}
      isDisabled={Object.values(labels).flat().length === 0}
      onPress={resetSearchFilters}
      className="-mr-3"
    />
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('search.title')} right={resetButton} />}
      footer={
        <Button
          icon="search"
          label={t('search.submit')}
          onPress={() => navigation.navigate('SearchResults')}
        />
      }>
      <View className="gap-3">
        <FilterGroup
          name="lastLogin"
          selectedLabels={labels.lastLogin}
          isInitiallyExpanded>
          <SingleChoiceFilter
            values={LAST_LOGIN_HOURS}
            selectedValue={filters.lastLoginHours}
            getLabel={hours =>
              t(`components.lastSeen.${LAST_LOGIN_BANDS[hours]}`)
            }
            onChange={lastLoginHours => updateSearchFilters({lastLoginHours})}
          />
        </FilterGroup>
        <FilterGroup name="prefectures" selectedLabels={labels.prefectures}>
          <PrefectureFilter
            selectedIds={filters.prefectureCodes}
            onChange={prefectureCodes => updateSearchFilters({prefectureCodes})}
          />
        </FilterGroup>
        <FilterGroup name="clubs" selectedLabels={labels.clubs}>
          <ClubFilter
            selectedIds={filters.clubIds}
            onChange={clubIds => updateSearchFilters({clubIds})}
          />
        </FilterGroup>
        <FilterGroup name="gender" selectedLabels={labels.gender}>
          <SingleChoiceFilter
            values={GENDERS}
            selectedValue={filters.gender}
            getLabel={gender => t(`components.gender.${gender}`)}
            onChange={gender => updateSearchFilters({gender})}
          />
        </FilterGroup>
        <FilterGroup name="fanLevel" selectedLabels={labels.fanLevel}>
          <SingleChoiceFilter
            values={FAN_LEVELS}
            selectedValue={filters.fanLevel}
            getLabel={fanLevel => t(`components.fanLevel.${fanLevel}`)}
            onChange={fanLevel => updateSearchFilters({fanLevel})}
          />
        </FilterGroup>
      </View>
    </ScrollScreen>
  );
}
