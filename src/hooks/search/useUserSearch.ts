import {hasErrorCode} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import type {CursorPage, Schemas} from '../../services/api/types';
import type {SearchFilters} from '../../store/searchFilters';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

type SearchResult = Schemas['DiscoveredUser'];

async function fetchSearchPage(
  filters: SearchFilters,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<CursorPage<SearchResult>> {
  const query = {
    last_login_within_hours: filters.lastLoginHours ?? undefined,
    prefecture_codes: filters.prefectureCodes,
    club_ids: filters.clubIds,
    gender: filters.gender ?? undefined,
    fan_level: filters.fanLevel ?? undefined,
    cursor,
  };
  try {
    return await unwrapResponse(
      api.GET('/users/search', {params: {query}, signal}),
    );
  } catch (error) {
    // The membership ended after `/me` was cached; refetching it locks the screen.
    if (hasErrorCode(error, 'membership_required')) {
      await invalidateRoots('me');
    }
    throw error;
  }
}

export function useUserSearch(
  filters: SearchFilters,
): CursorQuery<SearchResult> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.users, 'search', filters],
    fetchPage: (cursor, signal) => fetchSearchPage(filters, cursor, signal),
    getItemId: user => user.user_id,
  });
}
