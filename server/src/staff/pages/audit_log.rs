use askama::Template;
use axum::{
    extract::{RawQuery, State},
    response::{Html, Redirect},
};

use crate::{
    error::ApiResult,
    http::{Page, Pager, Path},
    staff::{
        audit_log::{AuditEntry, list_entries},
        labels::Label,
        page::{Layout, render_page},
        sessions::Staff,
        undo,
    },
    state::AppState,
};

#[derive(Template)]
#[template(path = "staff/audit_log.html")]
struct AuditLogPage {
    layout: Layout,
    page: Page<AuditEntry>,
}

pub async fn show_audit_log(
    State(state): State<AppState>,
    layout: Layout,
    pager: Pager,
) -> ApiResult<Html<String>> {
    let before_id = pager.decode_cursor()?.unwrap_or(i64::MAX);
    let entries = list_entries(&mut *state.pool.acquire().await?, None, before_id).await?;
    let page = pager.build_page(entries, |entry| entry.id, |entry| entry);
    render_page(&AuditLogPage { layout, page })
}

pub async fn undo_action(
    State(state): State<AppState>,
    staff: Staff,
    Path(action_id): Path<i64>,
    RawQuery(query): RawQuery,
) -> ApiResult<Redirect> {
    let outcome = undo::undo_action(&state, staff.id, action_id).await?;
    Ok(outcome.redirect_to("/staff/actions", query.as_deref()))
}
