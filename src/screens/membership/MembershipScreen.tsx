import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {useMe} from '../../hooks/session/useMe';
import {useServices} from '../../services/appServices';
import {LegalLinks} from '../common/LegalLinks';
import {MembershipFrame} from './components/MembershipFrame';
import {StoreMembership} from './components/StoreMembership';

export function MembershipScreen(): ReactElement | null {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {data: me} = useMe();

  if (me === undefined) {
    return null;
  }
  if (billing !== null) {
    return <StoreMembership billing={billing} me={me} />;
  }

  return (
    <MembershipFrame membership={me.membership} footer={<LegalLinks />}>
      <EmptyState
        isCompact
        illustration="storeUnavailable"
        title={t('membership.unavailable.title')}
        message={t(
          me.membership.has_paid_entitlement
            ? 'membership.unavailable.memberMessage'
            : 'membership.unavailable.message',
        )}
      />
    </MembershipFrame>
  );
}
