//! Staff decisions about reports and users. Each one commits together with its audit entry.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    audit_log::{Action, find_effective_action, record_action},
    labels::get_suspension_message,
    page::Outcome,
};
use crate::{
    account,
    auth::{self, Language, Notice},
    chat,
    error::{ApiError, ApiResult},
    infrastructure::events::{Event, Resource, publish_event},
    ledger, profiles, recruitments,
    reports::{self, ReportReason, ReportState, ReportTarget, ReportTargetType},
    state::AppState,
    timeline,
};

#[derive(Clone, Copy)]
pub enum Decision {
    Hide,
    Suspend(ReportReason),
    Dismiss,
}

/// Applies `decision` to the target of `latest_report_id` and closes its reports up to that one.
pub async fn decide_reports(
    state: &AppState,
    staff_id: Uuid,
    latest_report_id: Uuid,
    decision: Decision,
) -> ApiResult<Outcome> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let Some((target, author_id)) = lock_open_target(&mut transaction, latest_report_id).await?
    else {
        return Ok(Outcome::AlreadyHandled);
    };
    let (action, outcome) = match decision {
        Decision::Hide => (
            hide_target(&mut transaction, target, author_id).await?,
            Outcome::Hidden,
        ),
        Decision::Suspend(reason) => (
            apply_suspension(&mut transaction, author_id, reason).await?,
            Outcome::Suspended,
        ),
        Decision::Dismiss => (Some(Action::DismissReports { target }), Outcome::Dismissed),
    };
    let (action, outcome) = action.map_or(
        (Action::CloseReports { target }, Outcome::Closed),
        |action| (action, outcome),
    );
    let report_state = if outcome == Outcome::Dismissed {
        ReportState::Dismissed
    } else {
        ReportState::Actioned
    };

    let action_id =
        record_action(&mut transaction, staff_id, Some(author_id), &action, now).await?;
    reports::resolve_reports(
        &mut transaction,
        latest_report_id,
        report_state,
        action_id,
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(outcome)
}

/// Locks the author, which serializes moderators, and then checks that the report is still open.
async fn lock_open_target(
    connection: &mut PgConnection,
    report_id: Uuid,
) -> ApiResult<Option<(ReportTarget, Uuid)>> {
    let Some((_, author_id)) = reports::find_open_target(connection, report_id).await? else {
        return Ok(None);
    };
    ledger::lock_users(connection, &[author_id]).await?;
    reports::find_open_target(connection, report_id).await
}

/// Returns `None` when there is nothing left to hide.
async fn hide_target(
    connection: &mut PgConnection,
    target: ReportTarget,
    author_id: Uuid,
) -> ApiResult<Option<Action>> {
    if target.target_type == ReportTargetType::User {
        let content_id = profiles::hide_profile_content(connection, author_id).await?;
        publish_event(
            connection,
            &[author_id],
            &Event::StateChanged(vec![Resource::Me]),
        )
        .await?;
        return Ok(content_id.map(|content_id| Action::HideProfile { content_id }));
    }
    let action = Action::HideContent { target };
    if find_effective_action(connection, &action).await?.is_some() {
        return Ok(None);
    }
    set_content_hidden(connection, target, true).await?;
    Ok(Some(action))
}

pub(super) async fn set_content_hidden(
    connection: &mut PgConnection,
    target: ReportTarget,
    is_hidden: bool,
) -> ApiResult<()> {
    let id = target.target_id;
    match target.target_type {
        ReportTargetType::Post => timeline::set_post_hidden(connection, id, is_hidden).await,
        ReportTargetType::Comment => timeline::set_comment_hidden(connection, id, is_hidden).await,
        ReportTargetType::Message => chat::set_message_hidden(connection, id, is_hidden).await,
        ReportTargetType::Recruitment => {
            recruitments::set_recruitment_hidden(connection, id, is_hidden).await
        }
        ReportTargetType::User => Err(ApiError::internal("target_type user has no hidden flag")),
    }
}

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
async fn apply_suspension(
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
    }
    Ok(is_suspended)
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
    auth::reinstate_user(&mut transaction, user_id).await?;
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
