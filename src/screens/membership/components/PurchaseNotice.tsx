import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import type {PurchaseFlow} from '../../../hooks/membership/usePurchaseFlow';
import {getErrorMessage} from '../../../services/api/errorMessages';

const OUTCOME_TONES = {
  restored: 'accent',
  noActivePurchase: 'neutral',
  cancelled: 'neutral',
  pending: 'secondary',
  failed: 'danger',
} as const;

interface PurchaseNoticeProps {
  flow: PurchaseFlow;
  hasUnfinishedPurchase: boolean;
}

/** Reports every result of the last action except a completed purchase, which has its own sheet. */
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
  if (flow.data === undefined || flow.data === 'purchased') {
    return null;
  }
  return (
    <Notice
      tone={OUTCOME_TONES[flow.data]}
      message={t(`membership.outcome.${flow.data}`)}
    />
  );
}
