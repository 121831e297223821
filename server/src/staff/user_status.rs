//! Suspension, reinstatement and scheduled deletion of a user.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    audit_log::{Action, record_action},
    page::Outcome,
    suspension_messages::get_suspension_message,
};
use crate::{
    account,
    auth::{self, Language, Notice},
    blocks,
    error::{ApiError, ApiResult},
    reports::ReportReason,
    state::AppState,
};

pub async fn suspend_user(
    state: &AppState,
    staff_id: Uuid,
    user_id: Uuid,
    reason: ReportReason,
) -> ApiResult<Outcome> {
    let mut transaction = state.pool.begin().await?;
    let Some(action) = apply_suspension(&mut transaction, user_id, reason).await? else {
        return Ok(Outcome::AlreadyHandled);
    };
    record_action(
        &mut transaction,
        staff_id,
        Some(user_id),
        &action,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Outcome::Suspended)
}

/// Returns `None` when the user is already suspended or deleted.
pub(super) async fn apply_suspension(
    connection: &mut PgConnection,
    user_id: Uuid,
    reason: ReportReason,
) -> ApiResult<Option<Action>> {
    let language = sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;
    let is_suspended = suspend_with_notice(
        connection,
        user_id,
        get_suspension_message(reason, language),
    )
    .await?;
    Ok(is_suspended.then_some(Action::SuspendUser { user_id, reason }))
}

/// Returns false, and sends no mail, when the user is not active.
pub(super) async fn suspend_with_notice(
    connection: &mut PgConnection,
    user_id: Uuid,
    message: &str,
) -> ApiResult<bool> {
    let is_suspended = auth::suspend_user(connection, user_id, message).await?;
    if is_suspended {
        auth::enqueue_notice(connection, user_id, Notice::AccountSuspended).await?;
        blocks::publish_status_change(connection, user_id).await?;
    }
    Ok(is_suspended)
}

/// Returns false when the user is not suspended.
pub(super) async fn lift_suspension(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<bool> {
    let is_reinstated = auth::reinstate_user(connection, user_id).await?;
    if is_reinstated {
        blocks::publish_status_change(connection, user_id).await?;
    }
    Ok(is_reinstated)
}

pub async fn reinstate_user(state: &AppState, staff_id: Uuid, user_id: Uuid) -> ApiResult<Outcome> {
    let mut transaction = state.pool.begin().await?;
    let suspension_reason = sqlx::query_scalar!(
        r#"SELECT suspension_reason AS "suspension_reason!" FROM users
           WHERE id = $1 AND status = 'suspended' FOR NO KEY UPDATE"#,
        user_id,
    );
    let Some(suspension_reason) = suspension_reason.fetch_optional(&mut *transaction).await? else {
        return Ok(Outcome::AlreadyHandled);
    };
    lift_suspension(&mut transaction, user_id).await?;
    let action = Action::ReinstateUser {
        user_id,
        suspension_reason,
    };
    record_action(
        &mut transaction,
        staff_id,
        Some(user_id),
        &action,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Outcome::Reinstated)
}

pub async fn schedule_deletion(
    state: &AppState,
    staff_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Outcome> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    if !account::schedule_deletion(&mut transaction, user_id, now).await? {
        return Ok(Outcome::AlreadyHandled);
    }
    record_action(
        &mut transaction,
        staff_id,
        Some(user_id),
        &Action::ScheduleDeletion { user_id },
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(Outcome::DeletionScheduled)
}
