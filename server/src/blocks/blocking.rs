use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::events::publish_visibility_change;
use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    ledger, likes, recruitments, reports,
    state::AppState,
};

/// Idempotent. Fails with `not_found` for a user whom the blocker cannot reach.
pub(super) async fn create_block(
    state: &AppState,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> ApiResult<()> {
    if blocker_id == blocked_id {
        return Err(ApiError::invalid_field(
            "user_id",
            FieldErrorCode::Invalid,
            "user_id must not be the caller",
        ));
    }
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    ledger::lock_users(&mut transaction, &[blocker_id, blocked_id]).await?;
    if !reports::can_report_user(&mut transaction, blocker_id, blocked_id, now).await? {
        return Err(ApiError::not_found("user"));
    }
    block_user(&mut transaction, blocker_id, blocked_id, now).await?;
    Ok(transaction.commit().await?)
}

/// Ends the friendship, likes and applications of the pair. The caller has locked both users.
pub async fn block_user(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at)
         SELECT $1, $2, $3
         WHERE NOT EXISTS (SELECT FROM users WHERE id IN ($1, $2) AND status = 'deleted')
         ON CONFLICT DO NOTHING",
        blocker_id,
        blocked_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    likes::end_friendship(connection, blocker_id, blocked_id).await?;
    recruitments::end_applications_between(connection, blocker_id, blocked_id).await?;
    reports::end_conversations(connection, blocker_id, Some(blocked_id), now).await?;
    publish_visibility_change(connection, &[blocker_id, blocked_id]).await
}

/// Idempotent. Restores nothing that the block ended.
pub(super) async fn delete_block(
    state: &AppState,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    ledger::lock_users(&mut transaction, &[blocker_id, blocked_id]).await?;
    let is_still_blocked = sqlx::query_scalar!(
        r#"DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2
           RETURNING EXISTS (
               SELECT FROM blocks inverse WHERE inverse.blocker_id = $2 AND inverse.blocked_id = $1
           ) AS "is_still_blocked!""#,
        blocker_id,
        blocked_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if is_still_blocked == Some(false) {
        reports::resume_conversation(&mut transaction, blocker_id, blocked_id).await?;
        publish_visibility_change(&mut transaction, &[blocker_id, blocked_id]).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
