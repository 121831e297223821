//! The membership state, derived at read time so that it never depends on a job having run.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MembershipPlan, RenewalState};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MembershipState {
    #[default]
    None,
    Active,
    Grace,
    Cancelled,
    Expired,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, ToSchema)]
pub struct MembershipStatus {
    pub state: MembershipState,
    #[schema(required)]
    pub plan: Option<MembershipPlan>,
    #[schema(required)]
    pub period_end: Option<DateTime<Utc>>,
    /// End of the store's payment retry. Set only in the `grace` state.
    #[schema(required)]
    pub grace_period_end: Option<DateTime<Utc>>,
    /// Time of the next monthly grant that is already paid for.
    #[schema(required)]
    pub next_grant_at: Option<DateTime<Utc>>,
    /// Decides the message cost and access to detailed search.
    pub has_paid_entitlement: bool,
}

struct LatestPeriod {
    plan: MembershipPlan,
    period_end: DateTime<Utc>,
    is_refunded: bool,
    renewal_state: RenewalState,
    grace_period_end: Option<DateTime<Utc>>,
    next_grant_at: Option<DateTime<Utc>>,
}

impl LatestPeriod {
    fn derive_state(&self, now: DateTime<Utc>) -> MembershipState {
        let access_end = self.grace_period_end.unwrap_or(self.period_end);
        if self.is_refunded || now >= access_end {
            return MembershipState::Expired;
        }
        match self.renewal_state {
            RenewalState::Active => MembershipState::Active,
            RenewalState::Cancelled => MembershipState::Cancelled,
            RenewalState::Grace => MembershipState::Grace,
            RenewalState::Expired => MembershipState::Expired,
        }
    }

    fn derive_status(&self, now: DateTime<Utc>) -> MembershipStatus {
        let state = self.derive_state(now);
        let has_paid_entitlement = state != MembershipState::Expired;
        MembershipStatus {
            state,
            plan: Some(self.plan),
            period_end: Some(self.period_end),
            grace_period_end: self.grace_period_end.filter(|_| has_paid_entitlement),
            next_grant_at: self.next_grant_at.filter(|_| has_paid_entitlement),
            has_paid_entitlement,
        }
    }
}

/// Returns the status at `now`. Of several subscriptions, the longest entitlement is reported.
pub async fn get_status(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<MembershipStatus> {
    let periods = sqlx::query_as!(
        LatestPeriod,
        r#"SELECT DISTINCT ON (subscription_id)
                  plan AS "plan: MembershipPlan", period_end, is_refunded,
                  renewal_state AS "renewal_state: RenewalState", grace_period_end, next_grant_at
           FROM store_subscriptions subscription
           JOIN membership_periods period ON period.subscription_id = subscription.id
           WHERE subscription.user_id = $1
           ORDER BY subscription_id, period_start DESC, period.id DESC"#,
        user_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(periods
        .iter()
        .map(|period| period.derive_status(now))
        .max_by_key(|status| (status.has_paid_entitlement, status.period_end))
        .unwrap_or_default())
}
