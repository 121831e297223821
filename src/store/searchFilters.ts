import type {Schemas} from '../services/api/types';
import {createUserStore} from './createUserStore';

export const LAST_LOGIN_BANDS = {
  1: 'hour',
  24: 'day',
  72: 'three_days',
  168: 'week',
} as const;

export type LastLoginHours = keyof typeof LAST_LOGIN_BANDS;

/** A null or an empty list matches everyone. */
export interface SearchFilters {
  lastLoginHours: LastLoginHours | null;
  prefectureCodes: number[];
  clubIds: number[];
  gender: Schemas['Gender'] | null;
  fanLevel: Schemas['FanLevel'] | null;
}

const EMPTY_FILTERS: SearchFilters = {
  lastLoginHours: null,
  prefectureCodes: [],
  clubIds: [],
  gender: null,
  fanLevel: null,
};

export const useSearchFilters = createUserStore<SearchFilters>(
  'search-filters',
  () => EMPTY_FILTERS,
);

export function updateSearchFilters(changes: Partial<SearchFilters>): void {
  useSearchFilters.setState(changes);
}

export function resetSearchFilters(): void {
  useSearchFilters.setState(EMPTY_FILTERS);
}

/** Removes `toggledIds` if all are selected, else adds them. Sorts, so equal sets share a cache key. */
export function toggleIds(
  selectedIds: number[],
  toggledIds: number[],
): number[] {
  const otherIds = selectedIds.filter(id => !toggledIds.includes(id));
  const areAllSelected = toggledIds.every(id => selectedIds.includes(id));
  return (areAllSelected ? otherIds : [...otherIds, ...toggledIds]).sort(
    (left, right) => left - right,
  );
}
