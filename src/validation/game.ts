import {z} from 'zod';
import {addDays, getJstToday, type IsoDate} from '../utils/dates';
import {createTextSchema} from './text';

export const MAX_VENUE_LENGTH = 60;
const MAX_DAYS_AHEAD = 365;

/** The fields that `GamePicker` edits. Add a form's own with `safeExtend`. */
export const gameSchema = z
  .object({
    date: z
      .string()
      .refine(date => date >= getJstToday(), 'errors.field.past_date'),
    fixture_id: z.string().nullable(),
    venue: createTextSchema({minLength: 0, maxLength: MAX_VENUE_LENGTH}),
  })
  .refine(game => game.fixture_id !== null || game.venue !== '', {
    path: ['venue'],
    message: 'games.picker.required',
  });

export type GameValues = z.infer<typeof gameSchema>;

/** The route parameters that preselect a game. `fixtureId` requires its `date`. */
export interface GameParams {
  date?: IsoDate;
  fixtureId?: string;
  venue?: string;
}

export function getLastSelectableDate(): IsoDate {
  return addDays(getJstToday(), MAX_DAYS_AHEAD);
}

/** Initial values from a route's parameters. The date defaults to today. */
export function createGameValues(params: GameParams = {}): GameValues {
  return {
    date: params.date ?? getJstToday(),
    fixture_id: params.fixtureId ?? null,
    venue: params.venue ?? '',
  };
}

/** Form values for a saved game, whose `venue` is also set when it has a fixture. */
export function toGameValues(game: GameValues): GameValues {
  return {
    date: game.date,
    fixture_id: game.fixture_id,
    venue: game.fixture_id === null ? game.venue : '',
  };
}
