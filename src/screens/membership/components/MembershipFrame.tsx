import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ScrollScreen} from '../../../components/ScrollScreen';
import {StackHeader} from '../../../components/StackHeader';
import {invalidateRoots} from '../../../hooks/queryKeys';
import type {Schemas} from '../../../services/api/types';
import {BenefitsCard} from './BenefitsCard';
import {StatusCard} from './StatusCard';

interface MembershipFrameProps {
  membership: Schemas['MembershipStatus'];
  footer: ReactNode;
  children: ReactNode;
}

/** The status and the benefits, which need no store. */
export function MembershipFrame({
  membership,
  footer,
  children,
}: MembershipFrameProps): ReactElement {
  const {t} = useTranslation();
  const statusCard = <StatusCard membership={membership} />;
  // The free plan's status would push the offer out of view.
  const isStatusLast = membership.state === 'none';

  return (
    <ScrollScreen
      header={<StackHeader title={t('membership.title')} />}
      footer={footer}
      onRefresh={() => invalidateRoots('me', 'membership')}>
      {!isStatusLast && statusCard}
      <BenefitsCard isMember={membership.has_paid_entitlement} />
      {children}
      {isStatusLast && statusCard}
    </ScrollScreen>
  );
}
