import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from '../../../components/Button';
import {TextLink} from '../../../components/TextLink';
import {useIsOnline} from '../../../components/useIsOnline';
import {usePurchaseFlow} from '../../../hooks/membership/usePurchaseFlow';
import {useStoreCatalog} from '../../../hooks/membership/useStoreCatalog';
import {showErrorToast} from '../../../hooks/showErrorToast';
import type {Me} from '../../../services/api/types';
import type {
  BillingService,
  MembershipPlan,
} from '../../../services/billing/BillingService';
import type {PurchaseAction} from '../../../services/billing/purchaseActions';
import {formatPrice, PLAN_MONTH_COUNTS} from '../../../services/billing/plans';
import {LegalLinks} from '../../common/LegalLinks';
import {MemberActions} from './MemberActions';
import {MembershipFrame} from './MembershipFrame';
import {PlanOffer} from './PlanOffer';
import {PurchaseNotice} from './PurchaseNotice';
import {WelcomeSheet} from './WelcomeSheet';

const DEFAULT_PLAN: MembershipPlan = 'm3';

type ActionProps = Pick<ButtonProps, 'isPending' | 'isDisabled' | 'onPress'>;

interface StoreMembershipProps {
  billing: BillingService;
  me: Me;
}

/** The Membership screen in a build that has a store. */
export function StoreMembership({
  billing,
  me,
}: StoreMembershipProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const catalog = useStoreCatalog(billing);
  const flow = usePurchaseFlow(billing);
  const [preferredPlan, setPreferredPlan] = useState(DEFAULT_PLAN);

  const isMember = me.membership.has_paid_entitlement;
  const plans = catalog.data?.canMakePayments ? catalog.data.plans : [];
  const selectedPlan =
    plans.find(({plan}) => plan === preferredPlan) ?? plans.at(0);
  const unfinishedTokens = catalog.data?.unfinishedPurchaseTokens ?? [];
  const hasUnfinishedPurchase = unfinishedTokens.length > 0;

  function getActionProps(action: PurchaseAction): ActionProps {
    const isPending = flow.isPending && flow.variables.type === action.type;
    return {
      isPending,
      isDisabled: !isOnline || (flow.isPending && !isPending),
      onPress: () => flow.mutate(action),
    };
  }

  function openStoreSettings(): void {
    billing.openSubscriptionSettings().catch(showErrorToast);
  }

  function renderActionButton(
    label: string,
    action: PurchaseAction,
  ): ReactElement {
    return (
      <Button variant="inverse" label={label} {...getActionProps(action)} />
    );
  }

  // An unfinished purchase replaces the buy button, so that the user cannot pay twice.
  function renderPrimaryButton(): ReactElement | null {
    if (hasUnfinishedPurchase) {
      return renderActionButton(t('membership.unfinished.action'), {
        type: 'resubmit',
        purchaseTokens: unfinishedTokens,
      });
    }
    if (me.membership.state === 'grace') {
      return (
        <Button
          variant="inverse"
          label={t('membership.grace.action')}
          onPress={openStoreSettings}
        />
      );
    }
    if (isMember || selectedPlan === undefined) {
      return null;
    }
    const {plan, price, currencyCode} = selectedPlan;
    const label = t('membership.buy', {
      duration: t('membership.duration', {count: PLAN_MONTH_COUNTS[plan]}),
      price: formatPrice(price, currencyCode),
    });
    return renderActionButton(label, {
      type: 'purchase',
      plan,
      userId: me.user_id,
    });
  }

  return (
    <MembershipFrame
      membership={me.membership}
      footer={
        <>
          <PurchaseNotice
            flow={flow}
            hasUnfinishedPurchase={hasUnfinishedPurchase}
          />
          {renderPrimaryButton()}
          <LegalLinks>
            <TextLink
              role="button"
              label={t('membership.restore')}
              {...getActionProps({type: 'restore'})}
            />
          </LegalLinks>
        </>
      }>
      {!isMember && (
        <PlanOffer
          catalog={catalog}
          selectedPlan={selectedPlan}
          onSelect={setPreferredPlan}
          isDisabled={flow.isPending || hasUnfinishedPurchase}
        />
      )}
      {me.membership.state !== 'none' && (
        <MemberActions
          isMember={isMember}
          onOpenStoreSettings={openStoreSettings}
        />
      )}
      <WelcomeSheet
        isOpen={flow.data === 'purchased'}
        onClose={flow.reset}
        likeBalance={me.like_balance}
      />
    </MembershipFrame>
  );
}
