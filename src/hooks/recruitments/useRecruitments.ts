import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import type {IsoDate} from '../../utils/dates';
import {countOpenApplications} from './recruitmentStatus';
import {listCachedItems} from '../cachedPages';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

type Recruitment = Schemas['Recruitment'];

export type RecruitmentRole = 'owner' | 'applicant';

export interface RecruitmentFilter {
  club_id?: number;
  date?: IsoDate;
  fixture_id?: string;
  conditions: Schemas['RecruitmentCondition'][];
}

const LIST_KEY = [...QUERY_ROOTS.recruitments, 'list'];
const CONVERSATION_GAME_KEY = [...QUERY_ROOTS.recruitments, 'conversation'];

export function getRecruitmentKey(recruitmentId: string): string[] {
  return [...QUERY_ROOTS.recruitments, 'detail', recruitmentId];
}

export function useOpenRecruitments(
  filter: RecruitmentFilter,
): CursorQuery<Recruitment> {
  const query = {...filter, conditions: filter.conditions.join(',')};
  return useCursorQuery({
    queryKey: [...LIST_KEY, 'open', query],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/recruitments', {params: {query: {...query, cursor}}, signal}),
      ),
    getItemId: recruitment => recruitment.id,
  });
}

/** Pinned in storage, because these hold the meeting notes. */
export function useOwnRecruitments(
  role: RecruitmentRole,
): CursorQuery<Recruitment> {
  return useCursorQuery({
    queryKey: [...LIST_KEY, role],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/me/recruitments', {params: {query: {role, cursor}}, signal}),
      ),
    getItemId: recruitment => recruitment.id,
    meta: {persistence: 'pinned'},
  });
}

/** The applications that wait for the user's answer. */
export function useOpenApplicationCount(): number {
  const {data: recruitments = []} = useOwnRecruitments('owner');
  return recruitments.reduce(
    (sum, recruitment) => sum + countOpenApplications(recruitment),
    0,
  );
}

/** Prefers the copies that are refreshed on acceptance, since they have the meeting note. */
function findCachedRecruitment(recruitmentId: string): Recruitment | undefined {
  const fromConversations = queryClient
    .getQueriesData<Recruitment | null>({
      queryKey: CONVERSATION_GAME_KEY,
    })
    .flatMap(([, recruitment]) => recruitment ?? []);
  const fromLists = ['owner', 'applicant', 'open'].flatMap(name =>
    listCachedItems<Recruitment>([...LIST_KEY, name]),
  );
  return [...fromConversations, ...fromLists].find(
    ({id}) => id === recruitmentId,
  );
}

/** Starts from a cached list or chat, so an accepted companion can open it offline. */
export function useRecruitment(
  recruitmentId: string,
): UseQueryResult<Recruitment> {
  return useQuery({
    queryKey: getRecruitmentKey(recruitmentId),
    queryFn: ({signal}) =>
      unwrapResponse(
        api.GET('/recruitments/{recruitment_id}', {
          params: {path: {recruitment_id: recruitmentId}},
          signal,
        }),
      ),
    initialData: () => findCachedRecruitment(recruitmentId),
  });
}
