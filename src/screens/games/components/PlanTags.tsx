import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import type {Schemas} from '../../../services/api/types';

export function PlanTags({plan}: {plan: Schemas['Plan']}): ReactElement | null {
  const {t} = useTranslation();
  const isRestricted = plan.visibility !== 'everyone';

  if (plan.seat_area === null && !isRestricted) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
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
