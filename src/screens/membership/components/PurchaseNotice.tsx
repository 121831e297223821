import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import type {PurchaseFlow} from '../../../hooks/membership/usePurchaseFlow';
import {getErrorMessage} from '../../../services/api/errorMessages';

interface PurchaseNoticeProps {
  flow: PurchaseFlow;
  hasUnfinishedPurchase: boolean;
}

/** Reports a purchase or a restore that is not settled yet. */
export function PurchaseNotice({
  flow,
  hasUnfinishedPurchase,
}: PurchaseNoticeProps): ReactElement | null {
  const {t} = useTranslation();

  if (hasUnfinishedPurchase) {
    return (
      <Notice
        tone="premium"
        title={t('membership.unfinished.title')}
        message={
          flow.isError
            ? getErrorMessage(flow.error)
            : t('membership.unfinished.message')
        }
      />
    );
  }
  if (flow.isError) {
    return <Notice tone="danger" message={getErrorMessage(flow.error)} />;
  }
  if (flow.data === 'pending') {
    return (
      <Notice tone="secondary" message={t('membership.outcome.pending')} />
    );
  }
  return null;
}
