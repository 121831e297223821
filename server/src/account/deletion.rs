use sqlx::PgConnection;
use uuid::Uuid;

use super::cancel_deletion;
use crate::{
    auth::{self, Notice},
    blocks, chat,
    error::ApiResult,
    ledger, likes, membership, notifications, photos, profiles, recruitments, reports, schedule,
    state::AppState,
    timeline,
};

/// Removes the user's data in one transaction. Idempotent.
pub(super) async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_for_deletion(&mut transaction, user_id).await?;
    cancel_deletion(&mut transaction, user_id).await?;
    delete_user_data(state, &mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}

/// Deletions run one at a time: two of them can write the same rows in opposite orders and deadlock.
pub(super) async fn lock_for_deletion(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('delete_account'))")
        .execute(&mut *connection)
        .await?;
    ledger::lock_users(connection, &[user_id]).await
}

/// The caller holds [`lock_for_deletion`].
pub(super) async fn delete_user_data(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let now = state.now();
    // The notice reads the address and the event reads the likes, so both precede the removal.
    auth::enqueue_notice(connection, user_id, Notice::AccountDeleted).await?;
    blocks::publish_status_change(connection, user_id).await?;
    auth::delete_user_data(connection, &state.keys, user_id).await?;
    reports::end_conversations(connection, user_id, None, now).await?;
    reports::delete_user_data(connection, user_id).await?;
    blocks::delete_user_data(connection, user_id).await?;
    likes::delete_user_data(connection, user_id).await?;
    timeline::delete_user_data(connection, user_id).await?;
    recruitments::delete_user_data(connection, user_id).await?;
    schedule::delete_user_data(connection, user_id).await?;
    chat::delete_user_data(connection, user_id, now).await?;
    notifications::delete_user_data(connection, user_id).await?;
    membership::delete_user_data(connection, user_id).await?;
    ledger::anonymize_user_data(connection, user_id).await?;
    photos::delete_user_data(connection, user_id).await?;
    profiles::delete_user_data(connection, user_id).await
}
