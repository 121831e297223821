import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useWindowClass} from '../../../components/useWindowClass';
import type {Schemas} from '../../../services/api/types';
import {formatFullDate, getJstToday, toJstDate} from '../../../utils/dates';
import {PLAN_MONTH_COUNTS} from '../../../services/billing/plans';
import {MemberLabel} from './MemberLabel';

const STATE_TONES = {
  active: 'accent',
  grace: 'danger',
  cancelled: 'neutral',
} as const;

function DateRow({
  label,
  instant,
}: {
  label: string;
  instant: string;
}): ReactElement {
  const {t} = useTranslation();
  const variant = useWindowClass().isNarrow ? 'label' : 'body';

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-border pt-3">
      <Text variant={variant} weight="regular" color="text-muted">
        {label}
      </Text>
      <Text variant={variant} weight="bold">
        {formatFullDate(toJstDate(instant), t)}
      </Text>
    </View>
  );
}

export function StatusCard({
  membership,
}: {
  membership: Schemas['MembershipStatus'];
}): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useWindowClass();
  const {
    state,
    plan,
    period_end: periodEnd,
    next_grant_at: nextGrantAt,
  } = membership;

  if (state === 'none' || plan === null || periodEnd === null) {
    return (
      <Card className="flex-row flex-wrap items-center justify-between gap-x-3 px-5 py-3">
        <Text color="text-muted">{t('membership.none.label')}</Text>
        <Text weight="bold">{t('membership.none.planName')}</Text>
      </Card>
    );
  }
  if (state === 'expired') {
    // A refund ends the membership before `periodEnd`, which is then not its end date.
    const hasPeriodEnded = toJstDate(periodEnd) <= getJstToday();
    return (
      <Notice
        icon="clock"
        title={t('membership.expired.title')}
        message={
          hasPeriodEnded
            ? t('membership.expired.datedMessage', {
                date: formatFullDate(toJstDate(periodEnd), t),
              })
            : t('membership.expired.message')
        }
      />
    );
  }

  return (
    <>
      <Card glow="premium" className="gap-3 p-5">
        <MemberLabel />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
            {t('membership.planName', {months: PLAN_MONTH_COUNTS[plan]})}
          </Text>
          <View>
            <Tag
              tone={STATE_TONES[state]}
              label={t(`membership.${state}.label`)}
            />
          </View>
        </View>
        <DateRow
          label={t(`membership.${state}.dateLabel`)}
          instant={membership.grace_period_end ?? periodEnd}
        />
        {nextGrantAt !== null && (
          <DateRow label={t('membership.nextGrant')} instant={nextGrantAt} />
        )}
      </Card>
      {state !== 'active' && (
        <Notice
          tone={STATE_TONES[state]}
          message={t(`membership.${state}.message`)}
        />
      )}
    </>
  );
}
