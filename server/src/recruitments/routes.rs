use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    applicants::{self, ReceivedApplication},
    applications,
    lists::{self, ConversationGame, RecruitmentFilter, RoleQuery},
    posting::{self, MeetingNoteRequest, RecruitmentRequest},
    recruitment::{self, Application, Recruitment},
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Page, PageQuery, Pager, Path, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_recruitments, create_recruitment))
        .routes(routes!(list_own_recruitments))
        .routes(routes!(get_recruitment))
        .routes(routes!(close_recruitment))
        .routes(routes!(set_meeting_note))
        .routes(routes!(list_applications, create_application))
        .routes(routes!(accept_application))
        .routes(routes!(decline_application))
        .routes(routes!(withdraw_application))
        .routes(routes!(get_conversation_game))
}

/// Open recruitments, soonest date first.
#[utoipa::path(
    get, path = "/recruitments", tag = "recruitments",
    params(RecruitmentFilter, PageQuery),
    responses((status = 200, body = Page<Recruitment>)),
)]
async fn list_recruitments(
    State(state): State<AppState>,
    viewer: Viewer,
    Query(filter): Query<RecruitmentFilter>,
    pager: Pager,
) -> ApiResult<Json<Page<Recruitment>>> {
    lists::list_open_recruitments(&state.pool, viewer.user_id, filter, &pager, state.now())
        .await
        .map(Json)
}

/// Fails with `women_only` or `fixture_postponed`. Counts as a post for the rate limit.
#[utoipa::path(
    post, path = "/recruitments", tag = "recruitments",
    request_body = RecruitmentRequest,
    responses((status = 201, body = Recruitment)),
)]
async fn create_recruitment(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<RecruitmentRequest>,
) -> ApiResult<(StatusCode, Json<Recruitment>)> {
    state
        .rate_limits
        .posts_and_comments
        .check_user(viewer.user_id)?;
    let recruitment =
        posting::create_recruitment(&state.pool, viewer.user_id, request, state.now()).await?;
    Ok((StatusCode::CREATED, Json(recruitment)))
}

/// The recruitments that the viewer posted or applied to, latest date first.
#[utoipa::path(
    get, path = "/me/recruitments", tag = "recruitments",
    params(RoleQuery, PageQuery),
    responses((status = 200, body = Page<Recruitment>)),
)]
async fn list_own_recruitments(
    State(state): State<AppState>,
    viewer: Viewer,
    Query(RoleQuery { role }): Query<RoleQuery>,
    pager: Pager,
) -> ApiResult<Json<Page<Recruitment>>> {
    lists::list_own_recruitments(&state.pool, viewer.user_id, role, &pager, state.now())
        .await
        .map(Json)
}

/// Fails with `women_only`.
#[utoipa::path(
    get, path = "/recruitments/{recruitment_id}", tag = "recruitments",
    params(("recruitment_id" = Uuid, Path)),
    responses((status = 200, body = Recruitment)),
)]
async fn get_recruitment(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(recruitment_id): Path<Uuid>,
) -> ApiResult<Json<Recruitment>> {
    let mut connection = state.pool.acquire().await?;
    recruitment::get_recruitment(&mut connection, viewer.user_id, recruitment_id, state.now())
        .await
        .map(Json)
}

/// Owner only.
#[utoipa::path(
    post, path = "/recruitments/{recruitment_id}/close", tag = "recruitments",
    params(("recruitment_id" = Uuid, Path)),
    responses((status = 200, body = Recruitment)),
)]
async fn close_recruitment(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(recruitment_id): Path<Uuid>,
) -> ApiResult<Json<Recruitment>> {
    posting::close_recruitment(&state.pool, viewer.user_id, recruitment_id, state.now())
        .await
        .map(Json)
}

/// Owner only.
#[utoipa::path(
    put, path = "/recruitments/{recruitment_id}/meeting-note", tag = "recruitments",
    params(("recruitment_id" = Uuid, Path)),
    request_body = MeetingNoteRequest,
    responses((status = 200, body = Recruitment)),
)]
async fn set_meeting_note(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(recruitment_id): Path<Uuid>,
    Json(request): Json<MeetingNoteRequest>,
) -> ApiResult<Json<Recruitment>> {
    posting::set_meeting_note(
        &state.pool,
        viewer.user_id,
        recruitment_id,
        request,
        state.now(),
    )
    .await
    .map(Json)
}

/// Owner only. Oldest first, without withdrawn applications.
#[utoipa::path(
    get, path = "/recruitments/{recruitment_id}/applications", tag = "recruitments",
    params(("recruitment_id" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<ReceivedApplication>)),
)]
async fn list_applications(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(recruitment_id): Path<Uuid>,
    pager: Pager,
) -> ApiResult<Json<Page<ReceivedApplication>>> {
    applicants::list_applications(
        &state.pool,
        viewer.user_id,
        recruitment_id,
        &pager,
        state.now(),
    )
    .await
    .map(Json)
}

/// Fails with `own_recruitment`, `women_only`, `already_applied`, `recruitment_full` or
/// `recruitment_closed`. Counts as a post for the rate limit.
#[utoipa::path(
    post, path = "/recruitments/{recruitment_id}/applications", tag = "recruitments",
    params(("recruitment_id" = Uuid, Path)),
    responses((status = 201, body = Application)),
)]
async fn create_application(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(recruitment_id): Path<Uuid>,
) -> ApiResult<(StatusCode, Json<Application>)> {
    state
        .rate_limits
        .posts_and_comments
        .check_user(viewer.user_id)?;
    let application =
        applications::create_application(&state.pool, viewer.user_id, recruitment_id, state.now())
            .await?;
    Ok((StatusCode::CREATED, Json(application)))
}

/// Owner only. Opens a free conversation with the applicant.
#[utoipa::path(
    post, path = "/applications/{application_id}/accept", tag = "recruitments",
    params(("application_id" = Uuid, Path)),
    responses((status = 200, body = Application)),
)]
async fn accept_application(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(application_id): Path<Uuid>,
) -> ApiResult<Json<Application>> {
    applications::accept_application(&state.pool, viewer.user_id, application_id, state.now())
        .await
        .map(Json)
}

/// Owner only.
#[utoipa::path(
    post, path = "/applications/{application_id}/decline", tag = "recruitments",
    params(("application_id" = Uuid, Path)),
    responses((status = 200, body = Application)),
)]
async fn decline_application(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(application_id): Path<Uuid>,
) -> ApiResult<Json<Application>> {
    applications::decline_application(&state.pool, viewer.user_id, application_id)
        .await
        .map(Json)
}

/// Applicant only. Reopens a full recruitment.
#[utoipa::path(
    post, path = "/applications/{application_id}/withdraw", tag = "recruitments",
    params(("application_id" = Uuid, Path)),
    responses((status = 200, body = Application)),
)]
async fn withdraw_application(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(application_id): Path<Uuid>,
) -> ApiResult<Json<Application>> {
    applications::withdraw_application(&state.pool, viewer.user_id, application_id)
        .await
        .map(Json)
}

/// The recruitment whose ticket and meeting note head a conversation.
#[utoipa::path(
    get, path = "/conversations/{conversation_id}/game", tag = "recruitments",
    params(("conversation_id" = Uuid, Path)),
    responses((status = 200, body = ConversationGame)),
)]
async fn get_conversation_game(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
) -> ApiResult<Json<ConversationGame>> {
    lists::get_conversation_game(&state.pool, viewer.user_id, conversation_id, state.now())
        .await
        .map(Json)
}
