use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::LedgerReason;
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Keyset, Page, PageQuery, Pager},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_ledger_entries))
}

#[derive(Serialize, ToSchema)]
struct LedgerEntry {
    id: Uuid,
    delta: i32,
    reason: LedgerReason,
    /// Who a spend was addressed to, while that user is visible.
    #[schema(required)]
    recipient_nickname: Option<String>,
    created_at: DateTime<Utc>,
}

/// Grants and spends, newest first.
#[utoipa::path(get, path = "/me/ledger", tag = "ledger", params(PageQuery), responses((status = 200, body = Page<LedgerEntry>)))]
async fn list_ledger_entries(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<LedgerEntry>>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let entries = sqlx::query_as!(
        LedgerEntry,
        r#"SELECT id, delta, reason AS "reason: LedgerReason", created_at,
                  (SELECT nickname FROM visible_profiles($1) recipient
                   WHERE recipient.user_id = recipient_id) AS recipient_nickname
           FROM like_ledger
           WHERE user_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC
           LIMIT get_page_query_limit()"#,
        viewer.user_id,
        before.timestamp,
        before.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(pager.build_page(
        entries,
        |entry| Keyset::new(entry.created_at, entry.id),
        |entry| entry,
    )))
}
