import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

/** The game of one of the user's plans, or a fixture. */
export type AttendeeSource = {planId: string} | {fixtureId: string};

/** The server stops counting at this value. */
const MAX_ATTENDEE_COUNT = 1000;

export function formatAttendeeCount(count: number): string {
  return count < MAX_ATTENDEE_COUNT ? `${count}` : `${MAX_ATTENDEE_COUNT}+`;
}

function fetchAttendeePage(
  source: AttendeeSource,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schemas['AttendeePage']> {
  const query = {cursor};
  return unwrapResponse(
    'planId' in source
      ? api.GET('/attendance-plans/{plan_id}/attendees', {
          params: {path: {plan_id: source.planId}, query},
          signal,
        })
      : api.GET('/fixtures/{fixture_id}/attendees', {
          params: {path: {fixture_id: source.fixtureId}, query},
          signal,
        }),
  );
}

/** The first page, which carries the count. */
export function useAttendeePreview(
  source: AttendeeSource,
): UseQueryResult<Schemas['AttendeePage']> {
  return useQuery({
    queryKey: [...QUERY_ROOTS.plans, 'attendeePreview', source],
    queryFn: ({signal}) => fetchAttendeePage(source, undefined, signal),
  });
}

export function useAttendees(
  source: AttendeeSource,
): CursorQuery<Schemas['Attendee']> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.plans, 'attendees', source],
    fetchPage: (cursor, signal) => fetchAttendeePage(source, cursor, signal),
    getItemId: attendee => attendee.user_id,
  });
}
