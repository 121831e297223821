import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import bundledFixtures from '../../../server/data/fixtures.json';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {addDays, DAY_MS, getJstToday, type IsoDate} from '../../utils/dates';
import {getMonthEnd, getMonthStart} from '../../utils/months';
import {QUERY_ROOTS} from '../queryKeys';
import {useMe} from '../session/useMe';

type Fixture = Schemas['Fixture'];

export interface FixtureList {
  /** Undefined while the first request is pending. */
  fixtures: Fixture[] | undefined;
  /** True when the request failed without a cached result, so `fixtures` is the bundled copy. */
  isBundled: boolean;
}

const BUNDLED_FIXTURES = bundledFixtures as Fixture[];
const RANGE_QUERY_KEY = [...QUERY_ROOTS.fixtures, 'range'];

function createRangeOptions(
  from: IsoDate,
  to: IsoDate,
): UseQueryOptions<Fixture[]> {
  return {
    queryKey: [...RANGE_QUERY_KEY, from, to],
    queryFn: async ({signal}): Promise<Fixture[]> => {
      const params = {query: {from, to}};
      return (await unwrapResponse(api.GET('/fixtures', {params, signal})))
        .items;
    },
  };
}

export function isClubGame(fixture: Fixture, clubId?: number): boolean {
  return fixture.home_club_id === clubId || fixture.away_club_id === clubId;
}

/** The fixtures in the month of `date`, cached for 24 hours. */
export function useMonthFixtures(date: IsoDate): FixtureList {
  const from = getMonthStart(date);
  const to = getMonthEnd(date);
  const {data, errorUpdateCount} = useQuery({
    ...createRangeOptions(from, to),
    staleTime: DAY_MS,
  });
  // Unlike isError, errorUpdateCount is not reset while a retry is in flight.
  if (data === undefined && errorUpdateCount > 0) {
    return {
      fixtures: BUNDLED_FIXTURES.filter(
        fixture => fixture.date >= from && fixture.date <= to,
      ),
      isBundled: true,
    };
  }
  return {fixtures: data, isBundled: false};
}

/**
 * The fixtures on `date`, with the user's club first. Today's and tomorrow's
 * are revalidated on every use, because games are postponed at short notice.
 */
export function useDayFixtures(date: IsoDate): FixtureList {
  const clubId = useMe().data?.profile?.club_id;
  const month = useMonthFixtures(date);
  const today = getJstToday();
  const isImminent = date === today || date === addDays(today, 1);
  const {data} = useQuery({
    ...createRangeOptions(date, date),
    enabled: isImminent,
  });

  const revalidated = isImminent ? data : undefined;
  const fixtures = (revalidated ?? month.fixtures)
    ?.filter(fixture => fixture.date === date)
    .sort(
      (first, second) =>
        Number(isClubGame(second, clubId)) - Number(isClubGame(first, clubId)),
    );
  return {fixtures, isBundled: month.isBundled && revalidated === undefined};
}

function findKnownFixture(fixtureId: string): Fixture | undefined {
  return queryClient
    .getQueriesData<Fixture[]>({queryKey: RANGE_QUERY_KEY})
    .flatMap(([, fixtures]) => fixtures ?? [])
    .concat(BUNDLED_FIXTURES)
    .find(fixture => fixture.id === fixtureId);
}

/** One fixture, revalidated on every use. It starts from a cached list or the bundled copy. */
export function useFixture(fixtureId: string): UseQueryResult<Fixture> {
  return useQuery({
    queryKey: [...QUERY_ROOTS.fixtures, 'detail', fixtureId],
    queryFn: ({signal}) =>
      unwrapResponse(
        api.GET('/fixtures/{fixture_id}', {
          params: {path: {fixture_id: fixtureId}},
          signal,
        }),
      ),
    initialData: () => findKnownFixture(fixtureId),
  });
}
