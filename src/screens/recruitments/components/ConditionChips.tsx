import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {useMe} from '../../../hooks/session/useMe';
import type {Schemas} from '../../../services/api/types';
import {listConditions, toggleCondition} from '../../../validation/recruitment';

interface ConditionChipsProps {
  value: Schemas['RecruitmentCondition'][];
  onChange: (value: Schemas['RecruitmentCondition'][]) => void;
}

export function ConditionChips({
  value,
  onChange,
}: ConditionChipsProps): ReactElement {
  const {t} = useTranslation();
  const gender = useMe().data?.profile?.gender;

  return (
    <>
      {listConditions(gender).map(condition => (
        <Chip
          key={condition}
          label={t(`recruitments.condition.${condition}`)}
          isSelected={value.includes(condition)}
          onPress={() => onChange(toggleCondition(value, condition))}
        />
      ))}
    </>
  );
}
