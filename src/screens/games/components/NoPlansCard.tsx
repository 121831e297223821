import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyRow} from '../../../components/EmptyRow';
import {Text} from '../../../components/Text';

export function NoPlansCard({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();

  return (
    <Card glow="accent" onPress={onPress}>
      <EmptyRow
        illustration="noPlans"
        title={t('games.schedule.emptyTitle')}
        message={t('games.schedule.emptyMessage')}>
        <Text variant="label" color="accent-text">
          {t('games.schedule.emptyAction')}
        </Text>
      </EmptyRow>
    </Card>
  );
}
