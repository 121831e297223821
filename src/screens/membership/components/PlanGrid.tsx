import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import {useWindowClass} from '../../../components/useWindowClass';
import type {
  MembershipPlan,
  StorePlan,
} from '../../../services/billing/BillingService';
import {
  formatPrice,
  getMonthlyPrice,
  getSavingPercent,
  PLAN_MONTH_COUNTS,
} from '../../../services/billing/plans';

const GRID_CLASS_NAME = 'flex-row flex-wrap gap-x-3 gap-y-4 pt-1';
const CELL_CLASS_NAME = 'grow basis-[40%] rounded-card';

interface PlanGridProps {
  plans: StorePlan[];
  selectedPlan: MembershipPlan;
  onSelect: (plan: MembershipPlan) => void;
  isDisabled: boolean;
}

export function PlanGrid({
  plans,
  selectedPlan,
  onSelect,
  isDisabled,
}: PlanGridProps): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowClass();

  return (
    <View
      role="radiogroup"
      aria-label={t('membership.plans')}
      className={GRID_CLASS_NAME}>
      {plans.map(storePlan => {
        const {plan, price, currencyCode} = storePlan;
        const isSelected = plan === selectedPlan;
        const savingPercent = getSavingPercent(storePlan, plans);

        return (
          <Pressable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan)}
            className={`${CELL_CLASS_NAME} border border-border bg-surface px-3.5 active:opacity-70 ${
              isShort ? 'pb-2 pt-3.5' : 'gap-0.5 py-3.5'
            }`}>
            {isSelected && (
              <View className="absolute -inset-px rounded-card border-2 border-inverse" />
            )}
            <Text variant="label">
              {t('membership.duration', {count: PLAN_MONTH_COUNTS[plan]})}
            </Text>
            <View className="flex-row items-center justify-between">
              <Text
                variant="title"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="shrink">
                {formatPrice(price, currencyCode)}
              </Text>
              {isSelected && <Icon name="check" />}
            </View>
            <Text variant="caption" color="text-muted">
              {t('membership.monthlyPrice', {
                price: formatPrice(getMonthlyPrice(storePlan), currencyCode),
              })}
            </Text>
            {savingPercent > 0 && (
              <View className="absolute -top-2.5 right-2">
                <Tag
                  tone="premium"
                  label={t('membership.saving', {percent: savingPercent})}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

export function PlanGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className={GRID_CLASS_NAME}>
      {Object.keys(PLAN_MONTH_COUNTS).map(plan => (
        <Skeleton key={plan} className={`${CELL_CLASS_NAME} h-24`} />
      ))}
    </SkeletonGroup>
  );
}
