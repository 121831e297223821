use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    ProfileFields, editing,
    me::{Me, load_me},
};
use crate::{
    auth::{ActiveSession, Session},
    error::ApiResult,
    http::Json,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_me))
        .routes(routes!(save_profile))
}

/// Also available to a suspended user.
#[utoipa::path(get, path = "/me", tag = "profiles", responses((status = 200, body = Me)))]
async fn get_me(State(state): State<AppState>, session: Session) -> ApiResult<Json<Me>> {
    load_me(&state, session.user_id).await.map(Json)
}

#[utoipa::path(put, path = "/me/profile", tag = "profiles", responses((status = 200, body = Me)))]
async fn save_profile(
    State(state): State<AppState>,
    ActiveSession(session): ActiveSession,
    Json(fields): Json<ProfileFields>,
) -> ApiResult<Json<Me>> {
    editing::save_profile(&state, session.user_id, fields).await?;
    load_me(&state, session.user_id).await.map(Json)
}
