//! Brings the ledger in line with a subscription's periods. Running it again changes nothing.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{MembershipPlan, grant_schedule::GrantSchedule};
use crate::{
    error::ApiResult,
    ledger::{self, LedgerReason},
};

const LIKES_PER_MONTH: i32 = 30;

/// A subscription whose row and owner the current transaction has locked.
pub struct LockedSubscription<'id> {
    pub id: &'id str,
    pub owner_id: Option<Uuid>,
}

struct Period {
    id: Uuid,
    plan: MembershipPlan,
    is_renewal: bool,
    period_start: DateTime<Utc>,
    /// `period_end`, or the start of the period that replaced this one if that is earlier.
    effective_end: DateTime<Utc>,
    is_refunded: bool,
    granted_month_count: i32,
    reclaimed_like_count: Option<i32>,
    next_grant_at: Option<DateTime<Utc>>,
}

/// Locks the owner before the subscription, in the same order as account deletion.
pub async fn lock_subscription<'id>(
    connection: &mut PgConnection,
    id: &'id str,
) -> ApiResult<LockedSubscription<'id>> {
    let owner_id = sqlx::query_scalar!("SELECT user_id FROM store_subscriptions WHERE id = $1", id)
        .fetch_one(&mut *connection)
        .await?;
    ledger::lock_users(connection, owner_id.as_slice()).await?;
    let owner_id = sqlx::query_scalar!(
        "SELECT user_id FROM store_subscriptions WHERE id = $1 FOR NO KEY UPDATE",
        id
    )
    .fetch_one(connection)
    .await?;
    Ok(LockedSubscription { id, owner_id })
}

/// Grants every month that is due and reclaims the likes of refunded periods.
pub async fn reconcile_grants(
    connection: &mut PgConnection,
    subscription: &LockedSubscription<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for mut period in list_periods(connection, subscription.id).await? {
        period.next_grant_at = None;
        match (subscription.owner_id, period.is_refunded) {
            (Some(owner_id), false) => {
                reverse_reclaim(connection, owner_id, &mut period, now).await?;
                grant_due_months(connection, owner_id, &mut period, now).await?;
            }
            (Some(owner_id), true) => {
                reclaim_grants(connection, owner_id, &mut period, now).await?
            }
            // A later owner must not pay for likes that a deleted account received.
            (None, true) => period.reclaimed_like_count = Some(0),
            (None, false) => {}
        }
        save_progress(connection, &period).await?;
    }
    Ok(())
}

async fn grant_due_months(
    connection: &mut PgConnection,
    owner_id: Uuid,
    period: &mut Period,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let schedule = GrantSchedule {
        plan: period.plan,
        start: period.period_start,
        end: period.effective_end,
    };
    for month_index in period.granted_month_count..schedule.count_due_months(now) {
        let reason = if month_index == 0 && !period.is_renewal {
            LedgerReason::JoinGrant
        } else {
            LedgerReason::MonthlyGrant
        };
        ledger::grant_likes(connection, owner_id, LIKES_PER_MONTH, reason, now).await?;
        period.granted_month_count += 1;
    }
    period.next_grant_at = schedule.find_next_grant_time(period.granted_month_count);
    Ok(())
}

async fn reclaim_grants(
    connection: &mut PgConnection,
    owner_id: Uuid,
    period: &mut Period,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if period.reclaimed_like_count.is_none() {
        let granted_like_count = period.granted_month_count * LIKES_PER_MONTH;
        let count = ledger::reclaim_likes(connection, owner_id, granted_like_count, now).await?;
        period.reclaimed_like_count = Some(count);
    }
    Ok(())
}

/// Returns the reclaimed likes after the store has reversed a refund.
async fn reverse_reclaim(
    connection: &mut PgConnection,
    owner_id: Uuid,
    period: &mut Period,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if let Some(count @ 1..) = period.reclaimed_like_count.take() {
        ledger::grant_likes(connection, owner_id, count, LedgerReason::Refund, now).await?;
    }
    Ok(())
}

async fn list_periods(
    connection: &mut PgConnection,
    subscription_id: &str,
) -> sqlx::Result<Vec<Period>> {
    sqlx::query_as!(
        Period,
        r#"SELECT id, plan AS "plan: MembershipPlan", is_renewal, period_start,
                  least(period_end, lead(period_start) OVER (ORDER BY period_start, id))
                      AS "effective_end!",
                  is_refunded, granted_month_count, reclaimed_like_count, next_grant_at
           FROM membership_periods
           WHERE subscription_id = $1
           ORDER BY period_start, id"#,
        subscription_id,
    )
    .fetch_all(connection)
    .await
}

async fn save_progress(connection: &mut PgConnection, period: &Period) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE membership_periods
         SET granted_month_count = $2, reclaimed_like_count = $3, next_grant_at = $4
         WHERE id = $1
           AND (granted_month_count, reclaimed_like_count, next_grant_at)
               IS DISTINCT FROM ($2, $3, $4)",
        period.id,
        period.granted_month_count,
        period.reclaimed_like_count,
        period.next_grant_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
