import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import type {Schemas} from '../../../services/api/types';
import {DAY_MS, formatRelativeDate, getJstToday} from '../../../utils/dates';

export function PlanTags({plan}: {plan: Schemas['Plan']}): ReactElement | null {
  const {t} = useTranslation();
  const {date, status} = plan.game;
  const dayCount = (Date.parse(date) - Date.parse(getJstToday())) / DAY_MS;
  const hasCountdown = dayCount >= 0 && status !== 'postponed';
  const isRestricted = plan.visibility !== 'everyone';

  if (!hasCountdown && plan.seat_area === null && !isRestricted) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {hasCountdown && (
        <Tag
          tone="accent"
          label={
            dayCount <= 1
              ? formatRelativeDate(date, t)
              : t('games.plan.daysLeft', {value: dayCount})
          }
        />
      )}
      {plan.seat_area !== null && <Tag label={plan.seat_area} />}
      {isRestricted && (
        <Tag
          tone="secondary"
          icon="lock"
          label={t(`games.visibility.${plan.visibility}`)}
        />
      )}
    </View>
  );
}
