import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {LoadFallback, type LoadState} from '../../../components/LoadFallback';
import {Text} from '../../../components/Text';
import type {StoreCatalog} from '../../../hooks/membership/useStoreCatalog';
import type {
  MembershipPlan,
  StorePlan,
} from '../../../services/billing/BillingService';
import {formatPrice, PLAN_MONTH_COUNTS} from '../../../services/billing/plans';
import {PlanGrid, PlanGridSkeleton} from './PlanGrid';

interface PlanOfferProps {
  catalog: LoadState & {data?: StoreCatalog};
  /** Undefined while the store offers nothing that this device can buy. */
  selectedPlan: StorePlan | undefined;
  onSelect: (plan: MembershipPlan) => void;
  isDisabled: boolean;
}

export function PlanOffer({
  catalog,
  selectedPlan,
  onSelect,
  isDisabled,
}: PlanOfferProps): ReactElement {
  const {t} = useTranslation();

  if (catalog.data === undefined) {
    return (
      <LoadFallback isCompact query={catalog} skeleton={<PlanGridSkeleton />} />
    );
  }
  if (selectedPlan === undefined) {
    return (
      <EmptyState
        isCompact
        illustration="storeUnavailable"
        title={t('membership.unavailable.title')}
        message={t(
          catalog.data.canMakePayments
            ? 'membership.unavailable.message'
            : 'membership.unavailable.restrictedMessage',
        )}
      />
    );
  }

  return (
    <View className="gap-2">
      <PlanGrid
        plans={catalog.data.plans}
        selectedPlan={selectedPlan.plan}
        onSelect={onSelect}
        isDisabled={isDisabled}
      />
      <Text variant="caption" color="text-muted">
        {t('membership.renewalTerms', {
          count: PLAN_MONTH_COUNTS[selectedPlan.plan],
          price: formatPrice(selectedPlan.price, selectedPlan.currencyCode),
        })}
      </Text>
    </View>
  );
}
