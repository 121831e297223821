import {useQuery} from '@tanstack/react-query';
import bundledClubs from '../../../server/data/clubs.json';
import bundledVenues from '../../../server/data/venues.json';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {DAY_MS} from '../../utils/dates';
import {QUERY_ROOTS} from '../queryKeys';
import {useMe} from '../session/useMe';

/** The clubs from the API, cached for 24 hours; the bundled copy until they load. */
export function useClubRecords(): Schemas['Club'][] {
  const {data: me} = useMe();
  const {data} = useQuery({
    queryKey: [...QUERY_ROOTS.fixtures, 'clubs'],
    queryFn: ({signal}) => unwrapResponse(api.GET('/clubs', {signal})),
    enabled: me?.status === 'active' && Boolean(me.profile),
    staleTime: DAY_MS,
  });
  return data?.items ?? (bundledClubs as Schemas['Club'][]);
}

/** The venues from the API, cached for 24 hours; the bundled copy until they load. */
export function useVenues(): Schemas['Venue'][] {
  const {data} = useQuery({
    queryKey: [...QUERY_ROOTS.fixtures, 'venues'],
    queryFn: ({signal}) => unwrapResponse(api.GET('/venues', {signal})),
    staleTime: DAY_MS,
  });
  return data?.items ?? bundledVenues;
}
