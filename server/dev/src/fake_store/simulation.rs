//! The store's side of a subscription: produces the transactions and notifications it would send.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::{PgPool, Row};
use tonaseki::membership::{
    MembershipPlan, RenewalState, StoreNotification, StoreTransaction, add_months,
};
use uuid::Uuid;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(16);

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum StoreEvent {
    /// Ends the period now and starts the payment retry.
    Grace,
    Cancel,
    Renew,
    /// Ends the period now.
    Expire,
    Refund,
}

/// Each user has one store account, and therefore one subscription.
fn format_subscription_id(user_id: Uuid) -> String {
    format!("dev-{user_id}")
}

pub fn build_purchase(user_id: Uuid, plan: MembershipPlan, now: DateTime<Utc>) -> StoreTransaction {
    StoreTransaction {
        transaction_id: Uuid::new_v4().to_string(),
        subscription_id: format_subscription_id(user_id),
        user_id: Some(user_id),
        plan,
        is_renewal: false,
        period_start: now,
        period_end: add_months(now, plan.get_month_count()),
        is_refunded: false,
        signed_at: now,
    }
}

/// Returns the user's latest recorded transaction, signed again after every earlier copy.
pub async fn find_latest_transaction(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<StoreTransaction>> {
    let row = sqlx::query(
        "SELECT *, greatest($2, transaction_signed_at + interval '1 millisecond') AS signed_at
         FROM membership_periods
         WHERE subscription_id = $1
         ORDER BY period_start DESC, id DESC
         LIMIT 1",
    )
    .bind(format_subscription_id(user_id))
    .bind(now)
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| StoreTransaction {
        transaction_id: row.get("transaction_id"),
        subscription_id: row.get("subscription_id"),
        user_id: Some(user_id),
        plan: row.get("plan"),
        is_renewal: row.get("is_renewal"),
        period_start: row.get("period_start"),
        period_end: row.get("period_end"),
        is_refunded: row.get("is_refunded"),
        signed_at: row.get("signed_at"),
    }))
}

pub fn build_notification(
    latest: StoreTransaction,
    event: StoreEvent,
    now: DateTime<Utc>,
) -> StoreNotification {
    let (transaction, renewal_state) = match event {
        StoreEvent::Grace => (end_period(latest, now), RenewalState::Grace),
        StoreEvent::Cancel => (latest, RenewalState::Cancelled),
        StoreEvent::Renew => (build_renewal(latest, now), RenewalState::Active),
        StoreEvent::Expire => (end_period(latest, now), RenewalState::Expired),
        StoreEvent::Refund => (
            StoreTransaction {
                is_refunded: true,
                ..latest
            },
            RenewalState::Expired,
        ),
    };
    StoreNotification {
        id: Uuid::new_v4(),
        signed_at: transaction.signed_at,
        grace_period_end: (renewal_state == RenewalState::Grace).then(|| now + GRACE_PERIOD),
        transaction,
        renewal_state,
    }
}

fn end_period(latest: StoreTransaction, now: DateTime<Utc>) -> StoreTransaction {
    StoreTransaction {
        period_end: now.clamp(latest.period_start, latest.period_end),
        ..latest
    }
}

/// Continues from the end of `latest` when that period would contain `now`; otherwise starts now.
fn build_renewal(latest: StoreTransaction, now: DateTime<Utc>) -> StoreTransaction {
    let month_count = latest.plan.get_month_count();
    let following_period = latest.period_end..add_months(latest.period_end, month_count);
    let period_start = if following_period.contains(&now) {
        latest.period_end
    } else {
        now
    };
    StoreTransaction {
        transaction_id: Uuid::new_v4().to_string(),
        is_renewal: true,
        period_start,
        period_end: add_months(period_start, month_count),
        is_refunded: false,
        ..latest
    }
}
