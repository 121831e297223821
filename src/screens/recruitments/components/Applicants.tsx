import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyRow} from '../../../components/EmptyRow';
import {ListSection} from '../../../components/ListSection';
import {LoadFallback} from '../../../components/LoadFallback';
import {Notice} from '../../../components/Notice';
import {RowsSkeleton} from '../../../components/RowsSkeleton';
import {useApplications} from '../../../hooks/recruitments/useApplications';
import type {Schemas} from '../../../services/api/types';
import {
  getRecruitmentStatus,
  type RecruitmentStatus,
} from '../../../hooks/recruitments/recruitmentStatus';
import {SectionHeading} from '../../games/components/SectionHeading';
import {ApplicantRow, type Decision} from './ApplicantRow';
import {DecisionSheet, type PendingDecision} from './DecisionSheet';
import {ShowMoreButton} from './ShowMoreButton';

const DECISIONS_BY_STATUS: Partial<Record<RecruitmentStatus, Decision[]>> = {
  open: ['decline', 'accept'],
  full: ['decline'],
};

export function Applicants({
  recruitment,
}: {
  recruitment: Schemas['Recruitment'];
}): ReactElement {
  const {t} = useTranslation();
  const query = useApplications(recruitment.id);
  const [pendingDecision, setPendingDecision] =
    useState<PendingDecision | null>(null);
  const status = getRecruitmentStatus(recruitment);
  const applications = query.data;

  return (
    <>
      <SectionHeading title={t('recruitments.applicants.title')} />
      {applications === undefined && (
        <LoadFallback query={query} skeleton={<RowsSkeleton />} isCompact />
      )}
      {applications?.length === 0 &&
        (status === 'open' ? (
          <Card>
            <EmptyRow
              illustration="noApplicants"
              title={t('recruitments.applicants.emptyTitle')}
              message={t('recruitments.applicants.emptyOpen')}
            />
          </Card>
        ) : (
          <Notice
            icon="people"
            message={t('recruitments.applicants.emptyEnded')}
          />
        ))}
      {applications !== undefined && applications.length > 0 && (
        <ListSection>
          {applications.map(application => (
            <ApplicantRow
              key={application.id}
              application={application}
              decisions={DECISIONS_BY_STATUS[status] ?? []}
              onDecide={decision => setPendingDecision({decision, application})}
            />
          ))}
        </ListSection>
      )}
      <ShowMoreButton query={query} />
      {pendingDecision && (
        <DecisionSheet
          {...pendingDecision}
          recruitmentId={recruitment.id}
          onClosed={() => setPendingDecision(null)}
        />
      )}
    </>
  );
}
