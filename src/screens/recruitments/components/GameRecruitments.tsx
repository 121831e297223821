import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {LoadFallback} from '../../../components/LoadFallback';
import {TicketsSkeleton} from '../../../components/TicketsSkeleton';
import {useOpenRecruitments} from '../../../hooks/recruitments/useRecruitments';
import type {Schemas} from '../../../services/api/types';
import {SectionHeading} from '../../games/components/SectionHeading';
import {RecruitmentCard} from './RecruitmentCard';
import {ShowMoreButton} from './ShowMoreButton';

/** The section of the game page that lists its open recruitments. */
export function GameRecruitments({
  fixture,
}: {
  fixture: Schemas['Fixture'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useOpenRecruitments({fixture_id: fixture.id, conditions: []});
  const createAction: ButtonProps = {
    variant: 'inverse',
    size: 'small',
    icon: 'add',
    label: t('recruitments.create'),
    onPress: () =>
      navigation.navigate('RecruitmentForm', {
        date: fixture.date,
        fixtureId: fixture.id,
      }),
  };

  return (
    <>
      <SectionHeading title={t('recruitments.game.title')} />
      {query.data === undefined && (
        <LoadFallback query={query} skeleton={<TicketsSkeleton />} isCompact />
      )}
      {query.data?.map(recruitment => (
        <RecruitmentCard key={recruitment.id} recruitment={recruitment} />
      ))}
      <ShowMoreButton query={query} />
      {query.data?.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            illustration="noRecruitments"
            title={t('recruitments.game.emptyTitle')}
            message={t('recruitments.empty.message')}
            action={createAction}
          />
        </Card>
      ) : (
        <Button {...createAction} />
      )}
    </>
  );
}
