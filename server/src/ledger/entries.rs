//! Writes. All but the daily like run inside the caller's transaction.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    infrastructure::{
        clock::to_jst_date,
        events::{Event, Resource, publish_event},
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "ledger_reason", rename_all = "snake_case")]
pub enum LedgerReason {
    DailyLogin,
    JoinGrant,
    MonthlyGrant,
    LikeSent,
    MessageOpen,
    Refund,
}

pub struct Spend {
    pub user_id: Uuid,
    pub cost: i32,
    pub reason: LedgerReason,
    /// The like or conversation that is paid for.
    pub ref_id: Uuid,
    pub recipient_id: Uuid,
}

/// Serializes everything that involves these users: spends, blocks, suspension and deletion.
/// Locks in id order to prevent a deadlock.
pub async fn lock_users(connection: &mut PgConnection, user_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        user_ids
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

/// Grants at most one like per JST day, however many requests race.
pub async fn grant_daily_like(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = connection.begin().await?;
    let result = sqlx::query!(
        "UPDATE users SET last_daily_grant_date = $2
         WHERE id = $1 AND (last_daily_grant_date IS NULL OR last_daily_grant_date < $2)",
        user_id,
        to_jst_date(now),
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        grant_likes(&mut transaction, user_id, 1, LedgerReason::DailyLogin, now).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn grant_likes(
    connection: &mut PgConnection,
    user_id: Uuid,
    count: i32,
    reason: LedgerReason,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    append_entry(connection, user_id, count, reason, None, now).await
}

/// Fails with `insufficient_likes` when the balance is below `spend.cost`, which must be positive.
pub async fn spend_likes(
    connection: &mut PgConnection,
    spend: &Spend,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    append_entry(
        connection,
        spend.user_id,
        -spend.cost,
        spend.reason,
        Some(spend),
        now,
    )
    .await
}

/// Takes back `max_count` likes, or the whole balance if that is less. Returns the count taken.
pub async fn reclaim_likes(
    connection: &mut PgConnection,
    user_id: Uuid,
    max_count: i32,
    now: DateTime<Utc>,
) -> ApiResult<i32> {
    let balance = sqlx::query_scalar!(
        "SELECT like_balance FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let count = balance.min(max_count);
    if count > 0 {
        append_entry(connection, user_id, -count, LedgerReason::Refund, None, now).await?;
    }
    Ok(count)
}

/// Keeps the amounts and removes every link between the user and other users.
pub async fn anonymize_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE like_ledger SET ref_id = NULL, recipient_id = NULL
         WHERE (user_id = $1 AND recipient_id IS NOT NULL) OR recipient_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn append_entry(
    connection: &mut PgConnection,
    user_id: Uuid,
    delta: i32,
    reason: LedgerReason,
    spend: Option<&Spend>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "WITH updated_user AS (
             UPDATE users SET like_balance = like_balance + $3
             WHERE id = $2 AND like_balance + $3 >= 0
             RETURNING id
         )
         INSERT INTO like_ledger (id, user_id, delta, reason, ref_id, recipient_id, created_at)
         SELECT $1, id, $3, $4, $5, $6, $7 FROM updated_user",
        Uuid::now_v7(),
        user_id,
        delta,
        reason as LedgerReason,
        spend.map(|spend| spend.ref_id),
        spend.map(|spend| spend.recipient_id),
        now,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::new(
            ErrorCode::InsufficientLikes,
            format!("like_balance must be at least {}", -delta),
        ));
    }
    publish_event(
        connection,
        &[user_id],
        &Event::StateChanged(vec![Resource::Me]),
    )
    .await
}
