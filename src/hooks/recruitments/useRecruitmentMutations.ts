import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {hasErrorCode} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {invalidateRoots} from '../queryKeys';
import {getRecruitmentKey} from './useRecruitments';

type Recruitment = Schemas['Recruitment'];

function storeRecruitment(recruitment: Recruitment): void {
  queryClient.setQueryData(getRecruitmentKey(recruitment.id), recruitment);
  void invalidateRoots('recruitments');
}

export function useCreateRecruitment(): UseMutationResult<
  Recruitment,
  Error,
  Schemas['RecruitmentRequest']
> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/recruitments', {body})),
    onSuccess: storeRecruitment,
    onError: error => {
      if (hasErrorCode(error, 'fixture_postponed')) {
        void invalidateRoots('fixtures');
      }
    },
  });
}

export function useCloseRecruitment(
  recruitmentId: string,
): UseMutationResult<Recruitment, Error, void> {
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/recruitments/{recruitment_id}/close', {
          params: {path: {recruitment_id: recruitmentId}},
        }),
      ),
    onSuccess: storeRecruitment,
  });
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
