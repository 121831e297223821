import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ScrollScreen} from '../../../components/ScrollScreen';
import {StackHeader} from '../../../components/StackHeader';
import {useWindowClass} from '../../../components/useWindowClass';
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
  const {isShort} = useWindowClass();
  // A non-member's status must not push the plans out of view.
  const isStatusLast =
    membership.state === 'none' || (membership.state === 'expired' && isShort);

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
