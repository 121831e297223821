import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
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
      {me.membership.has_paid_entitlement ? (
        <Notice
          icon="card"
          message={t('membership.unavailable.memberMessage')}
        />
      ) : (
        <EmptyState
          isCompact
          illustration="storeUnavailable"
          title={t('membership.unavailable.title')}
          message={t('membership.unavailable.message')}
        />
      )}
    </MembershipFrame>
  );
}
