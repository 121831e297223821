import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import type {Tone} from '../../../components/theme/tones';
import type {Schemas} from '../../../services/api/types';

type Condition = Schemas['RecruitmentCondition'];

const TONES: Partial<Record<Condition, Tone>> = {
  women_only: 'like',
  beginners_welcome: 'secondary',
};

export function ConditionTags({
  conditions,
}: {
  conditions: Condition[];
}): ReactElement | null {
  const {t} = useTranslation();

  if (conditions.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {conditions.map(condition => (
        <Tag
          key={condition}
          tone={TONES[condition]}
          label={t(`recruitments.condition.${condition}`)}
        />
      ))}
    </View>
  );
}
