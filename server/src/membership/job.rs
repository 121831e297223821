//! Catches up monthly grants. Any number of instances may run it at once.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::grants::{lock_subscription, reconcile_grants};
use crate::{error::ApiResult, state::AppState};

const BATCH_SIZE: i64 = 200;
/// Longer than the App Store's retry schedule, which spans about a week.
const NOTIFICATION_RETENTION: TimeDelta = TimeDelta::days(30);

pub async fn run_scheduled_job(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    sqlx::query!(
        "DELETE FROM store_notifications WHERE received_at < $1",
        now - NOTIFICATION_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    reconcile_due_subscriptions(&state.pool, now).await
}

/// Continues past a failing subscription and returns the first error.
async fn reconcile_due_subscriptions(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    let mut result = Ok(());
    let mut cursor = (DateTime::UNIX_EPOCH, Uuid::nil());
    loop {
        let due_periods = sqlx::query!(
            r#"SELECT id, subscription_id, next_grant_at AS "next_grant_at!"
               FROM membership_periods
               WHERE next_grant_at <= $1 AND (next_grant_at, id) > ($2, $3)
               ORDER BY next_grant_at, id
               LIMIT $4"#,
            now,
            cursor.0,
            cursor.1,
            BATCH_SIZE,
        )
        .fetch_all(pool)
        .await?;
        if due_periods.is_empty() {
            return result;
        }
        for period in due_periods {
            result = result.and(reconcile_subscription(pool, &period.subscription_id, now).await);
            cursor = (period.next_grant_at, period.id);
        }
    }
}

async fn reconcile_subscription(
    pool: &PgPool,
    subscription_id: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let subscription = lock_subscription(&mut transaction, subscription_id).await?;
    reconcile_grants(&mut transaction, &subscription, now).await?;
    Ok(transaction.commit().await?)
}
