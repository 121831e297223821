import {useTranslation} from 'react-i18next';

import {useLanguage} from './useLanguage';

export interface TicketGame {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM` or `HH:MM:SS`. */
  start_time?: string | null;
  home_club_id?: number | null;
  away_club_id?: number | null;
  status?: string | null;
  venue: string;
  venue_en?: string | null;
}

interface GameLabels {
  venue: string;
  startTime: string;
}

export function useGameLabels(game: TicketGame): GameLabels {
  const {t} = useTranslation();
  const isEnglish = useLanguage() === 'en';

  return {
    venue: (isEnglish && game.venue_en) || game.venue,
    startTime:
      game.start_time?.slice(0, 'HH:MM'.length) ??
      t('components.startTimeUndecided'),
  };
}
