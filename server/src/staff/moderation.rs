//! Staff decisions about reports. Each one commits together with its audit entry.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    audit_log::{Action, find_effective_action, record_action},
    page::Outcome,
    user_status::apply_suspension,
};
use crate::{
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
