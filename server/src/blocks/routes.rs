use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::blocking;
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Keyset, PAGE_QUERY_LIMIT, Page, PageQuery, Pager, Path},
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

/// Only what identifies the user; a block hides their activity from the blocker too.
#[derive(Serialize, ToSchema)]
struct BlockedUser {
    user_id: Uuid,
    nickname: String,
    club_id: i16,
    #[schema(required)]
    thumbnail_url: Option<String>,
    blocked_at: DateTime<Utc>,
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
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let users = sqlx::query_as!(
        BlockedUser,
        "SELECT user_id, nickname, club_id, build_thumbnail_url(photo_ids[1]) AS thumbnail_url,
                blocks.created_at AS blocked_at
         FROM blocks JOIN profiles ON user_id = blocked_id
         WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3) AND is_active
             AND NOT EXISTS (
                 SELECT FROM blocks inverse WHERE inverse.blocker_id = user_id AND inverse.blocked_id = $1
             )
         ORDER BY blocks.created_at DESC, blocked_id DESC
         LIMIT $4",
        viewer.user_id,
        before.timestamp,
        before.id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(pager.build_page(
        users,
        |user| Keyset::new(user.blocked_at, user.user_id),
        |user| user,
    )))
}
