use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    comments::{Comment, NewComment, load_comment_page, save_comment},
    feed::{FeedFilter, Post, load_feed_page, load_post},
    posts::{NewPost, save_post},
    removal::{remove_comment, remove_post},
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Page, PageQuery, Pager, Path, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_posts, create_post))
        .routes(routes!(get_post, delete_post))
        .routes(routes!(list_comments, create_comment))
        .routes(routes!(delete_comment))
}

/// Posts, newest first.
#[utoipa::path(get, path = "/posts", tag = "timeline", params(FeedFilter, PageQuery), responses((status = 200, body = Page<Post>)))]
async fn list_posts(
    State(state): State<AppState>,
    viewer: Viewer,
    Query(filter): Query<FeedFilter>,
    pager: Pager,
) -> ApiResult<Json<Page<Post>>> {
    Ok(Json(
        load_feed_page(&state, viewer.user_id, filter, &pager).await?,
    ))
}

#[utoipa::path(post, path = "/posts", tag = "timeline", request_body = NewPost, responses((status = 200, body = Post)))]
async fn create_post(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(post): Json<NewPost>,
) -> ApiResult<Json<Post>> {
    state
        .rate_limits
        .posts_and_comments
        .check_user(viewer.user_id)?;
    Ok(Json(
        save_post(&state.pool, viewer.user_id, post, state.now()).await?,
    ))
}

#[utoipa::path(
    get, path = "/posts/{post_id}", tag = "timeline", params(("post_id" = Uuid, Path)),
    responses((status = 200, body = Post))
)]
async fn get_post(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(post_id): Path<Uuid>,
) -> ApiResult<Json<Post>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_post(&mut connection, viewer.user_id, post_id, state.now()).await?,
    ))
}

/// Deletes the caller's own post, with its photo and its comments.
#[utoipa::path(
    delete, path = "/posts/{post_id}", tag = "timeline", params(("post_id" = Uuid, Path)),
    responses((status = 204))
)]
async fn delete_post(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(post_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    remove_post(&state.pool, viewer.user_id, post_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// A post's comments, oldest first.
#[utoipa::path(
    get, path = "/posts/{post_id}/comments", tag = "timeline", params(("post_id" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Comment>))
)]
async fn list_comments(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(post_id): Path<Uuid>,
    pager: Pager,
) -> ApiResult<Json<Page<Comment>>> {
    Ok(Json(
        load_comment_page(&state, viewer.user_id, post_id, &pager).await?,
    ))
}

#[utoipa::path(
    post, path = "/posts/{post_id}/comments", tag = "timeline", params(("post_id" = Uuid, Path)),
    request_body = NewComment, responses((status = 200, body = Comment))
)]
async fn create_comment(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(post_id): Path<Uuid>,
    Json(comment): Json<NewComment>,
) -> ApiResult<Json<Comment>> {
    state
        .rate_limits
        .posts_and_comments
        .check_user(viewer.user_id)?;
    Ok(Json(
        save_comment(&state.pool, viewer.user_id, post_id, comment, state.now()).await?,
    ))
}

/// Deletes the caller's own comment.
#[utoipa::path(
    delete, path = "/comments/{comment_id}", tag = "timeline", params(("comment_id" = Uuid, Path)),
    responses((status = 204))
)]
async fn delete_comment(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(comment_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    remove_comment(&state.pool, viewer.user_id, comment_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
