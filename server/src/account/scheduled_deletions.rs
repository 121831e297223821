//! Deletions that staff enter on a user's request. The delay is what makes them undoable.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::deletion::{delete_user_data, lock_for_deletion};
use crate::{chat, error::ApiResult, state::AppState};

const DELETION_DELAY: TimeDelta = TimeDelta::hours(72);

/// Returns false when the user is unknown, deleted or already scheduled for deletion.
pub async fn schedule_deletion(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO scheduled_deletions (user_id, delete_at)
         SELECT id, $2 FROM users WHERE id = $1 AND status <> 'deleted'
         ON CONFLICT DO NOTHING",
        user_id,
        now + DELETION_DELAY,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false when no deletion is pending. The caller has locked the user.
pub async fn cancel_deletion(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<bool> {
    let result = sqlx::query!(
        "DELETE FROM scheduled_deletions WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Deletes the accounts that are due, and erases the expired messages of deleted users.
pub async fn run_scheduled_job(state: &AppState) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM scheduled_deletions WHERE delete_at <= $1",
        state.now()
    )
    .fetch_all(&state.pool)
    .await?;
    for user_id in user_ids {
        let mut transaction = state.pool.begin().await?;
        lock_for_deletion(&mut transaction, user_id).await?;
        // An undo or another instance may have taken the row since it was read.
        if cancel_deletion(&mut transaction, user_id).await? {
            delete_user_data(state, &mut transaction, user_id).await?;
        }
        transaction.commit().await?;
    }
    chat::erase_expired_messages(state).await
}
