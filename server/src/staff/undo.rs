//! Reverses an audit entry and reopens the reports that it closed.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    audit_log::{Action, find_effective_action},
    moderation::set_content_hidden,
    page::Outcome,
    user_status::{lift_suspension, suspend_with_notice},
};
use crate::{
    account,
    error::{ApiResult, ErrorCode},
    fixtures, ledger, profiles, reports,
    state::AppState,
};

struct UndoneEntry {
    user_id: Option<Uuid>,
    action: Json<Action>,
}

pub async fn undo_action(state: &AppState, staff_id: Uuid, action_id: i64) -> ApiResult<Outcome> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let entry = sqlx::query_as!(
        UndoneEntry,
        r#"UPDATE staff_actions SET undone_by = $2, undone_at = $3 WHERE id = $1 AND undone_at IS NULL
           RETURNING user_id, action AS "action: _""#,
        action_id,
        staff_id,
        now,
    );
    let Some(entry) = entry.fetch_optional(&mut *transaction).await? else {
        return Ok(Outcome::AlreadyHandled);
    };
    ledger::lock_users(&mut transaction, entry.user_id.as_slice()).await?;
    let is_superseded =
        find_effective_action(&mut transaction, &entry.action).await? > Some(action_id);
    if is_superseded || !revert_action(&mut transaction, &entry.action, now).await? {
        return Ok(Outcome::Superseded);
    }
    reports::reopen_reports(&mut transaction, action_id).await?;
    transaction.commit().await?;
    Ok(Outcome::Undone)
}

/// Returns false when the state that the action changed has changed again.
async fn revert_action(
    connection: &mut PgConnection,
    action: &Action,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    match action {
        Action::HideContent { target } => set_content_hidden(connection, *target, false)
            .await
            .map(|()| true),
        Action::HideProfile { content_id } => {
            profiles::restore_profile_content(connection, *content_id)
                .await
                .map(|()| true)
        }
        Action::SuspendUser { user_id, .. } => lift_suspension(connection, *user_id).await,
        Action::ReinstateUser {
            user_id,
            suspension_reason,
        } => suspend_with_notice(connection, *user_id, suspension_reason).await,
        Action::ScheduleDeletion { user_id } => {
            account::cancel_deletion(connection, *user_id).await
        }
        Action::DismissReports { .. } | Action::CloseReports { .. } => Ok(true),
        Action::EditFixture { changes } | Action::ImportSchedule { changes, .. } => {
            match fixtures::revert_changes(connection, changes, now).await {
                Err(error) if error.code == ErrorCode::Conflict => Ok(false),
                result => result.map(|()| true),
            }
        }
    }
}
