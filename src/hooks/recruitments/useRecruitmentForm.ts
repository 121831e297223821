import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {Schemas} from '../../services/api/types';
import {createGameValues, type GameParams} from '../../validation/game';
import {
  recruitmentSchema,
  type RecruitmentValues,
} from '../../validation/recruitment';
import {useVenues} from '../games/useReferenceData';
import {isSelectedGame} from '../games/venueSearch';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {useSubmission, type SubmissionConflict} from '../useSubmission';
import {closeRecruitment, createRecruitment} from './useRecruitmentMutations';

interface RecruitmentForm extends FormSubmit {
  form: UseFormReturn<RecruitmentValues>;
  conflict: SubmissionConflict;
  /** Null until the recruitment is created. */
  recruitmentId: string | null;
}

function hasRecruitmentContent(
  recruitment: Schemas['Recruitment'],
  values: RecruitmentValues,
  venues: Schemas['Venue'][],
): boolean {
  const {game, capacity, conditions, note} = recruitment;
  return (
    isSelectedGame(game, values, venues) &&
    capacity === values.capacity &&
    conditions.length === values.conditions.length &&
    conditions.every(condition => values.conditions.includes(condition)) &&
    note === values.note &&
    (recruitment.meeting_note ?? '') === values.meeting_note
  );
}

export function useRecruitmentForm(
  params: GameParams | undefined,
): RecruitmentForm {
  const venues = useVenues();
  const [recruitmentId, setRecruitmentId] = useState<string | null>(null);
  const form = useForm<RecruitmentValues>({
    resolver: zodResolver(recruitmentSchema),
    defaultValues: {
      ...createGameValues(params),
      capacity: 1,
      conditions: [],
      note: '',
      meeting_note: '',
    },
  });
  const {submitContent, conflict} = useSubmission({
    createItem: createRecruitment,
    removeItem: recruitment => closeRecruitment(recruitment.id),
    hasContent: (recruitment, values) =>
      hasRecruitmentContent(recruitment, values, venues),
  });

  async function sendRecruitment(values: RecruitmentValues): Promise<void> {
    setRecruitmentId((await submitContent(values))?.id ?? null);
  }

  return {
    form,
    conflict,
    recruitmentId,
    ...useFormSubmit(form, sendRecruitment),
  };
}
