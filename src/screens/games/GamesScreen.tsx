import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useOpenApplicationCount} from '../../hooks/recruitments/useRecruitments';
import type {TabParamList} from '../../utils/navigation';
import {RecruitmentsPane} from '../recruitments/RecruitmentsPane';
import {MainTabHeader} from '../common/MainTabHeader';
import {SchedulePane} from './SchedulePane';

const SECTIONS = ['schedule', 'recruitments'] as const;

export function GamesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Games'>): ReactElement {
  const {t} = useTranslation();
  const section = route.params?.section ?? 'schedule';
  const applicationCount = useOpenApplicationCount();

  return (
    <Screen
      header={
        <MainTabHeader title={t('games.title')}>
          <SegmentedControl
            options={SECTIONS.map(value => ({
              value,
              label: t(`games.sections.${value}`),
              count: value === 'recruitments' ? applicationCount : undefined,
            }))}
            value={section}
            onChange={value => navigation.setParams({section: value})}
          />
        </MainTabHeader>
      }>
      {section === 'schedule' ? <SchedulePane /> : <RecruitmentsPane />}
    </Screen>
  );
}
