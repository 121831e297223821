use axum::{
    Router,
    extract::{DefaultBodyLimit, State},
    middleware,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::middleware::trace_request;
use crate::{
    account, auth, blocks, chat, discovery,
    error::{ApiError, ApiResult, ErrorCode},
    fixtures, ledger, legal, likes, membership, notifications, photos, profiles, recruitments,
    reports, schedule, staff,
    state::AppState,
    timeline,
};

const MAX_BODY_BYTES: usize = 128 * 1024;

pub fn build_router(state: AppState) -> Router {
    Router::from(build_api_router())
        .merge(staff::build_router())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "method is not allowed on this route",
            )
        })
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(middleware::from_fn(trace_request))
        .with_state(state)
}

pub(super) fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .merge(account::build_router())
        .merge(auth::build_router())
        .merge(blocks::build_router())
        .merge(chat::build_router())
        .merge(discovery::build_router())
        .merge(fixtures::build_router())
        .merge(ledger::build_router())
        .merge(legal::build_router())
        .merge(likes::build_router())
        .merge(membership::build_router())
        .merge(notifications::build_router())
        .merge(photos::build_router())
        .merge(profiles::build_router())
        .merge(recruitments::build_router())
        .merge(reports::build_router())
        .merge(schedule::build_router())
        .merge(timeline::build_router())
}

/// Succeeds when the database answers.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = 200)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<()> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(())
}
