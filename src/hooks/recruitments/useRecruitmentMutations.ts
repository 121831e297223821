import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {hasErrorCode} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import type {RecruitmentValues} from '../../validation/recruitment';
import {invalidateRoots} from '../queryKeys';
import {getRecruitmentKey} from './useRecruitments';

type Recruitment = Schemas['Recruitment'];

function storeRecruitment(recruitment: Recruitment): void {
  queryClient.setQueryData(getRecruitmentKey(recruitment.id), recruitment);
  void invalidateRoots('recruitments');
}

export async function createRecruitment(
  values: RecruitmentValues,
  clientId: string,
): Promise<Recruitment> {
  try {
    const body = {...values, client_id: clientId};
    const recruitment = await unwrapResponse(api.POST('/recruitments', {body}));
    storeRecruitment(recruitment);
    return recruitment;
  } catch (error) {
    if (hasErrorCode(error, 'fixture_postponed')) {
      void invalidateRoots('fixtures');
    }
    throw error;
  }
}

export async function closeRecruitment(recruitmentId: string): Promise<void> {
  const request = api.POST('/recruitments/{recruitment_id}/close', {
    params: {path: {recruitment_id: recruitmentId}},
  });
  storeRecruitment(await unwrapResponse(request));
}

export function useCloseRecruitment(
  recruitmentId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({mutationFn: () => closeRecruitment(recruitmentId)});
}

export function useSaveMeetingNote(
  recruitmentId: string,
): UseMutationResult<Recruitment, Error, Schemas['MeetingNoteRequest']> {
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.PUT('/recruitments/{recruitment_id}/meeting-note', {
          params: {path: {recruitment_id: recruitmentId}},
          body,
        }),
      ),
    onSuccess: storeRecruitment,
  });
}
