import {createContext, useContext, useMemo} from 'react';

import bundledClubs from '../../server/data/clubs.json';
import {CLUB_COLORS, type ClubColors} from '../constants/clubs';
import {useLanguage} from './useLanguage';

export type ClubRecord = Pick<
  (typeof bundledClubs)[number],
  'id' | 'code' | 'league' | 'name' | 'short_name' | 'name_en' | 'short_name_en'
>;

/** A club with its names in the active language. */
export interface Club {
  id: number;
  code: string;
  league: string;
  name: string;
  shortName: string;
  colors: ClubColors;
}

export const ClubsContext = createContext<ClubRecord[]>(bundledClubs);

export function useClubs(): Club[] {
  const records = useContext(ClubsContext);
  const isEnglish = useLanguage() === 'en';

  return useMemo(
    () =>
      records.map(record => ({
        id: record.id,
        code: record.code,
        league: record.league,
        name: isEnglish ? record.name_en : record.name,
        shortName: isEnglish ? record.short_name_en : record.short_name,
        colors: CLUB_COLORS[record.code],
      })),
    [records, isEnglish],
  );
}

export function useClub(clubId: number): Club {
  const club = useClubs().find(({id}) => id === clubId);
  if (!club) {
    throw new Error(`clubId must be 1 to 12, got ${clubId}`);
  }
  return club;
}
