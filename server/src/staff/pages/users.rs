use askama::Template;
use axum::{
    Form,
    extract::State,
    response::{Html, Redirect},
};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use super::queue::SuspensionForm;
use crate::{
    auth::UserStatus,
    error::{ApiError, ApiResult},
    http::{PAGE_QUERY_LIMIT, Page, Pager, Path, Query},
    reports::{self, Report, ReportReason},
    staff::{
        audit_log::{AuditEntry, list_entries},
        labels::{Label, Tone, get_club_name},
        moderation,
        page::{Layout, format_form_value, render_page},
        sessions::Staff,
    },
    state::AppState,
    text::{build_lookup_key, parse_text},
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

/// The profile's fields are `None` before profile setup and after deletion.
struct UserRecord {
    id: Uuid,
    email: Option<String>,
    status: UserStatus,
    suspension_reason: Option<String>,
    created_at: DateTime<Utc>,
    delete_at: Option<DateTime<Utc>>,
    nickname: Option<String>,
    birth_year: Option<i16>,
    club_id: Option<i16>,
    bio: Option<String>,
    thumbnail_url: Option<String>,
    last_login_at: Option<DateTime<Utc>>,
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
    let outcome = moderation::suspend_user(&state, staff.id, user_id, form.reason).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}

pub async fn reinstate_user(
    State(state): State<AppState>,
    staff: Staff,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let outcome = moderation::reinstate_user(&state, staff.id, user_id).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}

pub async fn schedule_deletion(
    State(state): State<AppState>,
    staff: Staff,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let outcome = moderation::schedule_deletion(&state, staff.id, user_id).await?;
    Ok(outcome.redirect_to(&format!("/staff/users/{user_id}"), None))
}

/// Matches a whole id, address or nickname. A nickname matches as typed or in its NFKC form.
async fn find_users(state: &AppState, search: &str, after_id: Uuid) -> ApiResult<Vec<UserRecord>> {
    let lookup_key = build_lookup_key(search);
    let user_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT id FROM users WHERE id = $1 OR email = $2
               UNION
               SELECT user_id FROM profiles WHERE lower(nickname) IN (lower($3), lower($4))
           ) matches
           WHERE id > $5 ORDER BY id LIMIT $6"#,
        lookup_key.parse::<Uuid>().ok(),
        lookup_key,
        search,
        search.nfkc().collect::<String>(),
        after_id,
        PAGE_QUERY_LIMIT,
    );
    load_users(state, &user_ids.fetch_all(&state.pool).await?).await
}

async fn load_users(state: &AppState, user_ids: &[Uuid]) -> ApiResult<Vec<UserRecord>> {
    let users = sqlx::query_as!(
        UserRecord,
        r#"SELECT id, email, status AS "status: _", suspension_reason, created_at,
                  (SELECT delete_at FROM scheduled_deletions WHERE user_id = id) AS delete_at,
                  nickname AS "nickname?", birth_year AS "birth_year?", club_id AS "club_id?", bio AS "bio?",
                  CASE WHEN is_active THEN build_thumbnail_url(photo_ids[1]) END AS thumbnail_url,
                  last_login_at AS "last_login_at?"
           FROM users LEFT JOIN profiles ON user_id = id
           WHERE id = ANY($1) ORDER BY id"#,
        user_ids,
    );
    Ok(users.fetch_all(&state.pool).await?)
}
