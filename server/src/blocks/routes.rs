use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    blocking,
    list::{BlockedUser, load_block_page},
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Page, PageQuery, Pager, Path},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_block, list_blocks))
        .routes(routes!(delete_block))
}

#[derive(Deserialize, ToSchema)]
struct BlockRequest {
    user_id: Uuid,
}

/// Hides the two users from each other and ends their friendship and applications.
#[utoipa::path(post, path = "/blocks", tag = "blocks", responses((status = 204)))]
async fn create_block(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<BlockRequest>,
) -> ApiResult<StatusCode> {
    blocking::create_block(&state, viewer.user_id, request.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/blocks/{user_id}", tag = "blocks", params(("user_id" = Uuid, Path)), responses((status = 204)))]
async fn delete_block(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    blocking::delete_block(&state, viewer.user_id, user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Newest first. Omits a user who would stay invisible after an unblock.
#[utoipa::path(get, path = "/blocks", tag = "blocks", params(PageQuery), responses((status = 200, body = Page<BlockedUser>)))]
async fn list_blocks(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<BlockedUser>>> {
    load_block_page(&state.pool, viewer.user_id, &pager)
        .await
        .map(Json)
}
