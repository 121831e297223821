import {useTranslation} from 'react-i18next';

import {getPrefectureName} from '../constants/prefectures';
import {useClub} from './ClubsContext';
import {useLanguage} from './useLanguage';
import type {PhotoUser} from './UserPhoto';

export interface DisplayUser extends PhotoUser {
  user_id: string;
  prefecture_code: number;
  gender: 'female' | 'male' | 'other' | 'not_stated';
  fan_level: 'beginner' | 'regular' | 'devoted';
  age_decade: number;
  last_seen: 'hour' | 'day' | 'three_days' | 'week' | 'earlier';
}

interface UserLabels {
  age: string;
  club: string;
  fanLevel: string;
  /** Undefined when the user has not stated a gender. */
  gender: string | undefined;
  lastSeen: string;
  prefecture: string;
  /** Joins the defined labels with the language's separator. */
  joinLabels: (...labels: (string | undefined)[]) => string;
}

export function useUserLabels(user: DisplayUser): UserLabels {
  const {t} = useTranslation();
  const language = useLanguage();
  const club = useClub(user.club_id);

  return {
    age:
      user.age_decade < 20
        ? t('components.ageUnderTwenty')
        : t('components.ageDecade', {decade: user.age_decade}),
    club: club.shortName,
    fanLevel: t(`components.fanLevel.${user.fan_level}`),
    gender:
      user.gender === 'not_stated'
        ? undefined
        : t(`components.gender.${user.gender}`),
    lastSeen: t(`components.lastSeen.${user.last_seen}`),
    prefecture: getPrefectureName(user.prefecture_code, language),
    joinLabels: (...labels) =>
      labels.filter(Boolean).join(t('components.separator')),
  };
}
