use axum::{extract::State, http::StatusCode};
use serde_json::value::RawValue;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{deletion::delete_account, export::export_user_data};
use crate::{
    auth::{ActiveSession, Session},
    error::ApiResult,
    http::Json,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(delete_me))
        .routes(routes!(export_me))
}

/// Deletes the account permanently. Also available to a suspended user.
#[utoipa::path(delete, path = "/me", tag = "account", responses((status = 204)))]
async fn delete_me(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    delete_account(&state, session.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The user's own data as one JSON document, at most 5 times an hour.
#[utoipa::path(get, path = "/me/export", tag = "account", responses((status = 200, body = Object)))]
async fn export_me(
    State(state): State<AppState>,
    ActiveSession(session): ActiveSession,
) -> ApiResult<Json<Box<RawValue>>> {
    export_user_data(&state, session.user_id).await.map(Json)
}
