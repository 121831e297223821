import {useTranslation} from 'react-i18next';

import {useClubs} from '../../components/ClubsContext';
import type {IconName} from '../../components/Icon';
import {useLanguage} from '../../components/useLanguage';
import {REGIONS} from '../../constants/prefectures';
import {LAST_LOGIN_BANDS, type SearchFilters} from '../../store/searchFilters';

export const FILTER_GROUP_NAMES = [
  'lastLogin',
  'prefectures',
  'clubs',
  'gender',
  'fanLevel',
] as const;

export type FilterGroupName = (typeof FILTER_GROUP_NAMES)[number];

export const FILTER_GROUP_ICONS: Record<FilterGroupName, IconName> = {
  lastLogin: 'clock',
  prefectures: 'location',
  clubs: 'flag',
  gender: 'user',
  fanLevel: 'star',
};

/** Names a fully selected region instead of its prefectures. */
function listPrefectureLabels(
  codes: number[],
  language: 'ja' | 'en',
): string[] {
  return REGIONS.flatMap(region => {
    const selected = region.prefectures.filter(({code}) =>
      codes.includes(code),
    );
    return selected.length === region.prefectures.length
      ? [region[language]]
      : selected.map(prefecture => prefecture[language]);
  });
}

/** The labels of the selected values in each group. */
export function useFilterLabels(
  filters: SearchFilters,
): Record<FilterGroupName, string[]> {
  const {t} = useTranslation();
  const language = useLanguage();
  const clubs = useClubs();
  const {lastLoginHours, prefectureCodes, clubIds, gender, fanLevel} = filters;

  return {
    lastLogin: lastLoginHours
      ? [t(`components.lastSeen.${LAST_LOGIN_BANDS[lastLoginHours]}`)]
      : [],
    prefectures: listPrefectureLabels(prefectureCodes, language),
    clubs: clubs
      .filter(({id}) => clubIds.includes(id))
      .map(club => club.shortName),
    gender: gender ? [t(`components.gender.${gender}`)] : [],
    fanLevel: fanLevel ? [t(`components.fanLevel.${fanLevel}`)] : [],
  };
}
