use askama::Template;
use axum::{
    Form,
    extract::State,
    response::{Html, Redirect},
};
use serde::Deserialize;
use uuid::Uuid;

use super::queue::SuspensionForm;
use crate::{
    auth::UserStatus,
    error::{ApiError, ApiResult},
    http::{Page, Pager, Path, Query},
    reports::{self, Report, ReportReason},
    staff::{
        audit_log::{AuditEntry, list_entries},
        labels::{Label, Tone, get_club_name},
        page::{Layout, format_form_value, render_page},
        sessions::Staff,
        user_lookup::{UserRecord, find_users, load_users},
        user_status,
    },
    state::AppState,
    text::parse_text,
};

/// The longest e-mail address.
const MAX_SEARCH_LENGTH: usize = 254;

#[derive(Template)]
#[template(path = "staff/user_search.html")]
struct UserSearchPage {
    layout: Layout,
    search: String,
    page: Page<UserRecord>,
}

#[derive(Template)]
#[template(path = "staff/user.html")]
struct UserPage {
    layout: Layout,
    user: UserRecord,
    audit_entries: Vec<AuditEntry>,
    page: Page<Report>,
}

#[derive(Deserialize)]
pub struct SearchQuery {
    #[serde(default)]
    search: String,
}

pub async fn search_users(
    State(state): State<AppState>,
    layout: Layout,
    pager: Pager,
    Query(query): Query<SearchQuery>,
) -> ApiResult<Html<String>> {
    let after_id = pager.decode_cursor()?.unwrap_or(Uuid::nil());
    let users = match parse_text(&query.search, 1..=MAX_SEARCH_LENGTH) {
        Ok(search) => find_users(&state, &search, after_id).await?,
        Err(_) => Vec::new(),
    };
    let page = pager.build_page(users, |user| user.id, |user| user);
    render_page(&UserSearchPage {
        layout,
        search: query.search,
        page,
    })
}

pub async fn show_user(
    State(state): State<AppState>,
    layout: Layout,
    pager: Pager,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Html<String>> {
    let before_id = pager.decode_cursor()?.unwrap_or(Uuid::max());
    let user = load_users(&state, &[user_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("user"))?;
    let mut connection = state.pool.acquire().await?;
    let audit_entries = list_entries(&mut connection, Some(user_id), i64::MAX).await?;
    let reports = reports::list_author_reports(&mut connection, user_id, before_id).await?;
    let page = pager.build_page(reports, |report| report.id, |report| report);
    render_page(&UserPage {
        layout,
        user,
        audit_entries,
        page,
    })
}

pub async fn suspend_user(
    State(state): State<AppState>,
    staff: Staff,
    Path(user_id): Path<Uuid>,
    Form(form): Form<SuspensionForm>,
) -> ApiResult<Redirect> {
    let outcome = user_status::suspend_user(&state, staff.id, user_id, form.reason).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}

pub async fn reinstate_user(
    State(state): State<AppState>,
    staff: Staff,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let outcome = user_status::reinstate_user(&state, staff.id, user_id).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}

pub async fn schedule_deletion(
    State(state): State<AppState>,
    staff: Staff,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let outcome = user_status::schedule_deletion(&state, staff.id, user_id).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}
