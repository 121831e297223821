import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {ApiError} from '../../services/api/ApiError';
import type {Schemas} from '../../services/api/types';
import {getJstToday} from '../../utils/dates';
import {
  createGameValues,
  toGameValues,
  type GameParams,
} from '../../validation/game';
import {planSchema, type PlanValues} from '../../validation/plan';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {fetchPlans, savePlan, usePlans} from './usePlans';
import {useVenues} from './useReferenceData';
import {isSelectedGame} from './venueSearch';

type Plan = Schemas['Plan'];

interface PlanForm extends FormSubmit {
  form: UseFormReturn<PlanValues>;
  /** True while another plan has the selected date. */
  isDateTaken: boolean;
  savedPlan: Plan | null;
}

/** With both a plan and `fixtureId`, the form proposes moving the plan to that fixture. */
function createPlanValues(
  plan: Plan | undefined,
  params: GameParams,
): PlanValues {
  const isGameKept = plan !== undefined && params.fixtureId === undefined;
  return {
    ...(isGameKept ? toGameValues(plan.game) : createGameValues(params)),
    seat_area: isGameKept ? plan.seat_area ?? '' : '',
    visibility: plan?.visibility ?? 'everyone',
  };
}

/** Edits the plan `planId`, or creates one when it is undefined. */
export function usePlanForm({
  planId,
  ...params
}: GameParams & {planId?: string} = {}): PlanForm {
  const {data: plans = []} = usePlans();
  const venues = useVenues();
  const [savedPlan, setSavedPlan] = useState<Plan | null>(null);
  // A plan has no idempotency key, so a retry looks for the plan that one of these attempts stored.
  const [unconfirmedAttempts, setUnconfirmedAttempts] = useState<PlanValues[]>(
    [],
  );
  const form = useForm<PlanValues>({
    resolver: zodResolver(planSchema),
    defaultValues: createPlanValues(
      plans.find(plan => plan.id === planId),
      params,
    ),
  });
  const date = useWatch({control: form.control, name: 'date'});

  function findEditedPlanId(storedPlans: Plan[]): string | undefined {
    return (
      planId ??
      storedPlans.find(plan =>
        unconfirmedAttempts.some(
          values =>
            isSelectedGame(plan.game, values, venues) &&
            (plan.seat_area ?? '') === values.seat_area &&
            plan.visibility === values.visibility,
        ),
      )?.id
    );
  }

  async function sendPlan(values: PlanValues): Promise<void> {
    const storedPlans =
      unconfirmedAttempts.length > 0
        ? await fetchPlans({from: getJstToday()})
        : plans;
    try {
      setSavedPlan(await savePlan(findEditedPlanId(storedPlans), values));
    } catch (error) {
      if (error instanceof ApiError && error.isTransient) {
        setUnconfirmedAttempts([...unconfirmedAttempts, values]);
      }
      throw error;
    }
  }

  const formSubmit = useFormSubmit(form, sendPlan);
  const editedPlanId = savedPlan?.id ?? findEditedPlanId(plans);
  const isDateTaken =
    !formSubmit.isPending &&
    plans.some(plan => plan.game.date === date && plan.id !== editedPlanId);

  return {form, isDateTaken, savedPlan, ...formSubmit};
}
