use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    ReportDetails, ReportReason, ReportTarget, ReportTargetType,
    ended_conversations::{self, EndedConversation},
    submit_report,
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Keyset, Page, PageQuery, Pager, Path},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_report))
        .routes(routes!(list_ended_conversations))
        .routes(routes!(report_ended_conversation))
}

// Repeats the fields of `ReportDetails`, because `serde(flatten)` drops the field name from errors.
#[derive(Deserialize, ToSchema)]
struct ReportRequest {
    target_type: ReportTargetType,
    target_id: Uuid,
    reason: ReportReason,
    /// At most 500 graphemes.
    note: Option<String>,
    /// Blocks the author in the same transaction.
    #[serde(default)]
    should_block: bool,
}

#[derive(Serialize, ToSchema)]
struct CreatedReport {
    id: Uuid,
}

/// A report of a user or a message also captures the latest messages between the two users.
#[utoipa::path(post, path = "/reports", tag = "reports", responses((status = 200, body = CreatedReport)))]
async fn create_report(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<ReportRequest>,
) -> ApiResult<Json<CreatedReport>> {
    state.rate_limits.reports.check_user(viewer.user_id)?;
    let ReportRequest {
        target_type,
        target_id,
        reason,
        note,
        should_block,
    } = request;
    let target = ReportTarget {
        target_type,
        target_id,
    };
    let id = submit_report(
        &state,
        viewer.user_id,
        target,
        ReportDetails {
            reason,
            note,
            should_block,
        },
    )
    .await?;
    Ok(Json(CreatedReport { id }))
}

/// Conversations that a block or a deletion ended in the last 30 days, newest first.
/// An item names neither the other user nor the cause.
#[utoipa::path(get, path = "/ended-conversations", tag = "reports", params(PageQuery), responses((status = 200, body = Page<EndedConversation>)))]
async fn list_ended_conversations(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<EndedConversation>>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let items =
        ended_conversations::list_ended_conversations(&state, viewer.user_id, before).await?;
    Ok(Json(pager.build_page(
        items,
        |item| Keyset::new(item.ended_at, item.conversation_id),
        |item| item,
    )))
}

/// Reports the other user of an ended conversation.
#[utoipa::path(
    post, path = "/ended-conversations/{conversation_id}/reports", tag = "reports",
    params(("conversation_id" = Uuid, Path)),
    responses((status = 200, body = CreatedReport))
)]
async fn report_ended_conversation(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
    Json(details): Json<ReportDetails>,
) -> ApiResult<Json<CreatedReport>> {
    state.rate_limits.reports.check_user(viewer.user_id)?;
    let target =
        ended_conversations::get_report_target(&state, viewer.user_id, conversation_id).await?;
    let id = submit_report(&state, viewer.user_id, target, details).await?;
    Ok(Json(CreatedReport { id }))
}
