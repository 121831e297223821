import {z} from 'zod';
import {getDateParts, getJstToday} from '../utils/dates';
import {createTextSchema} from './text';

export const GENDERS = ['female', 'male', 'other', 'not_stated'] as const;
export const FAN_LEVELS = ['beginner', 'regular', 'devoted'] as const;
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_PLAYER_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 300;
export const MAX_PHOTO_COUNT = 4;

const MIN_AGE = 18;
const MAX_LISTED_AGE = 100;
const SELECTION_REQUIRED = 'errors.selectionRequired';

export const profileSchema = z.object({
  nickname: createTextSchema({minLength: 2, maxLength: MAX_NICKNAME_LENGTH}),
  gender: z.enum(GENDERS, SELECTION_REQUIRED),
  birth_year: z.number(SELECTION_REQUIRED),
  prefecture_code: z.number(SELECTION_REQUIRED),
  club_id: z.number('profile.clubRequired'),
  fan_level: z.enum(FAN_LEVELS, SELECTION_REQUIRED),
  favourite_player: createTextSchema({
    minLength: 0,
    maxLength: MAX_PLAYER_NAME_LENGTH,
  }),
  bio: createTextSchema({minLength: 0, maxLength: MAX_BIO_LENGTH}),
});

export type ProfileValues = z.infer<typeof profileSchema>;

/** The age that the service uses: the current JST year minus `birthYear`. */
export function getAge(birthYear: number): number {
  return getDateParts(getJstToday()).year - birthYear;
}

/** The birth years of adults, latest first. */
export function listBirthYears(): number[] {
  const latestYear = getDateParts(getJstToday()).year - MIN_AGE;
  return Array.from(
    {length: MAX_LISTED_AGE - MIN_AGE + 1},
    (_, index) => latestYear - index,
  );
}
