use axum::{
    body::Bytes,
    extract::{DefaultBodyLimit, State, rejection::BytesRejection},
    http::header::{CACHE_CONTROL, CONTENT_TYPE},
    response::IntoResponse,
};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    Photo, keys::parse_photo_id, lifecycle::map_storage_error, processing::process_photo,
    store_photo,
};
use crate::{
    auth::ActiveSession,
    error::{ApiError, ApiResult},
    http::{Json, Path, map_body_rejection},
    infrastructure::cpu_pool::run_cpu_task,
    state::AppState,
};

const MAX_UPLOAD_BYTES: usize = 5 * 1024 * 1024;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
        .routes(routes!(download_photo))
}

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes a body in the OpenAPI document")]
struct JpegBytes(Vec<u8>);

/// Stores a JPEG of at most 5 MB. It is deleted unless a profile or post uses it within 24 hours.
#[utoipa::path(
    post, path = "/photos", tag = "photos",
    request_body(content = JpegBytes, content_type = "image/jpeg"),
    responses((status = 200, body = Photo))
)]
async fn upload_photo(
    State(state): State<AppState>,
    ActiveSession(session): ActiveSession,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<Json<Photo>> {
    state
        .rate_limits
        .photo_uploads
        .check_user(session.user_id)?;
    let upload = body.map_err(map_body_rejection)?;
    let photo = run_cpu_task(move || process_photo(&upload)).await??;
    Ok(Json(
        store_photo(&state, session.user_id, photo).await?.into(),
    ))
}

/// Needs no token, because the key is unguessable.
#[utoipa::path(
    get, path = "/photos/{key}", tag = "photos", security(()),
    params(("key" = String, Path)),
    responses((status = 200, body = JpegBytes, content_type = "image/jpeg"))
)]
async fn download_photo(
    State(state): State<AppState>,
    Path(key): Path<String>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = find_accessible_object(&state, &key)
        .await?
        .ok_or_else(|| ApiError::not_found("photo"))?;
    Ok((
        [
            (CONTENT_TYPE, "image/jpeg"),
            (CACHE_CONTROL, "private, max-age=86400"),
        ],
        jpeg,
    ))
}

async fn find_accessible_object(state: &AppState, key: &str) -> ApiResult<Option<Bytes>> {
    let Some(photo_id) = parse_photo_id(key) else {
        return Ok(None);
    };
    let is_accessible = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM photos JOIN users ON users.id = photos.owner_id
               WHERE photos.id = $1 AND photos.state IN ('unattached', 'attached') AND users.status = 'active'
           ) AS "is_accessible!""#,
        photo_id,
    )
    .fetch_one(&state.pool)
    .await?;
    if !is_accessible {
        return Ok(None);
    }
    state
        .services
        .photo_storage
        .get_object(key)
        .await
        .map_err(map_storage_error)
}
