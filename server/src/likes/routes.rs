use std::convert::identity;

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    lists::{Friend, LikedUser, load_new_friends, load_received_likes, load_sent_likes},
    sending::{LikeResult, send_like},
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Keyset, Page, PageQuery, Pager},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_like))
        .routes(routes!(list_received_likes))
        .routes(routes!(list_sent_likes))
        .routes(routes!(list_new_friends))
}

#[derive(Deserialize, ToSchema)]
struct LikeRequest {
    user_id: Uuid,
}

/// Costs 1 like. A repeated like fails with `already_liked` and is not charged.
#[utoipa::path(post, path = "/likes", tag = "likes", request_body = LikeRequest, responses((status = 200, body = LikeResult)))]
async fn create_like(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<LikeRequest>,
) -> ApiResult<Json<LikeResult>> {
    Ok(Json(
        send_like(&state.pool, viewer.user_id, request.user_id, state.now()).await?,
    ))
}

/// The users who liked the caller, newest first.
#[utoipa::path(get, path = "/likes/received", tag = "likes", params(PageQuery), responses((status = 200, body = Page<LikedUser>)))]
async fn list_received_likes(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<LikedUser>>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let likes = load_received_likes(&state, viewer.user_id, before).await?;
    Ok(Json(pager.build_page(likes, get_like_keyset, identity)))
}

/// The users whom the caller liked, newest first.
#[utoipa::path(get, path = "/likes/sent", tag = "likes", params(PageQuery), responses((status = 200, body = Page<LikedUser>)))]
async fn list_sent_likes(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<LikedUser>>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let likes = load_sent_likes(&state, viewer.user_id, before).await?;
    Ok(Json(pager.build_page(likes, get_like_keyset, identity)))
}

/// Friends with whom the caller has exchanged no message yet, newest first.
#[utoipa::path(get, path = "/friends/new", tag = "likes", params(PageQuery), responses((status = 200, body = Page<Friend>)))]
async fn list_new_friends(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<Friend>>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let friends = load_new_friends(&state, viewer.user_id, before).await?;
    Ok(Json(pager.build_page(
        friends,
        |friend| Keyset::new(friend.friends_since, friend.user.user_id),
        identity,
    )))
}

fn get_like_keyset(like: &LikedUser) -> Keyset {
    Keyset::new(like.liked_at, like.user.user_id)
}
