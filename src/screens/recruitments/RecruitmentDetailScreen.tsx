import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {LoadFallback} from '../../components/LoadFallback';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {TicketsSkeleton} from '../../components/TicketsSkeleton';
import {useRecruitment} from '../../hooks/recruitments/useRecruitments';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {RecruitmentDetail} from './components/RecruitmentDetail';
import {useOpenGamesSection} from '../games/useOpenGamesSection';

const REFUSAL_CODES = ['not_found', 'women_only'] as const;

export function RecruitmentDetailScreen({
  route,
}: ScreenProps<'RecruitmentDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = useRecruitment(route.params.recruitmentId);
  const refusalCode = REFUSAL_CODES.find(code =>
    hasErrorCode(query.error, code),
  );
  const showRecruitments = useOpenGamesSection('recruitments');

  if (query.data && refusalCode === undefined) {
    return (
      <RecruitmentDetail recruitment={query.data} onBrowse={showRecruitments} />
    );
  }
  return (
    <ScrollScreen
      header={<StackHeader title={t('recruitments.detail.title')} />}>
      {refusalCode ? (
        <EmptyState
          illustration="notFound"
          title={t(`recruitments.refusal.${refusalCode}.title`)}
          message={t(`recruitments.refusal.${refusalCode}.message`)}
          action={{
            label: t('recruitments.browse'),
            onPress: showRecruitments,
          }}
        />
      ) : (
        <LoadFallback
          query={query}
          skeleton={
            <>
              <TicketsSkeleton ticketCount={1} />
              <RowsSkeleton rowCount={3} />
            </>
          }
        />
      )}
    </ScrollScreen>
  );
}
