import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ListSection} from '../../../components/ListSection';
import {OptionRow} from '../../../components/OptionRow';
import {PLAN_VISIBILITIES, type PlanValues} from '../../../validation/plan';

export function VisibilityField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<PlanValues, 'visibility'>({name: 'visibility'});

  return (
    <ListSection title={t('games.plan.visibility')}>
      {PLAN_VISIBILITIES.map(visibility => (
        <OptionRow
          key={visibility}
          label={t(`games.visibility.${visibility}`)}
          description={t(`games.visibilityDescription.${visibility}`)}
          isSelected={visibility === field.value}
          onPress={() => field.onChange(visibility)}
        />
      ))}
    </ListSection>
  );
}
