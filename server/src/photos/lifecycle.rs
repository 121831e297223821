//! A photo's row exists before its objects and outlives them, so no object is ever orphaned.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ProcessedPhoto, build_photo_key, keys::build_thumbnail_key};
use crate::{
    auth,
    error::{ApiError, ApiResult, FieldErrorCode},
    infrastructure::jobs::{Job, enqueue_job},
    state::AppState,
};

const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::hours(24);
/// An upload that races its owner's deletion can write its objects after a purge. The row stays
/// this long after its creation, so that a later purge removes them.
const MAX_UPLOAD_DURATION: TimeDelta = TimeDelta::minutes(5);
const PURGE_BATCH_SIZE: i64 = 500;

pub async fn store_photo(
    state: &AppState,
    owner_id: Uuid,
    photo: ProcessedPhoto,
) -> ApiResult<Uuid> {
    let photo_id = Uuid::new_v4();
    let mut transaction = state.pool.begin().await?;
    auth::lock_active_user(&mut transaction, owner_id).await?;
    sqlx::query!(
        "INSERT INTO photos (id, owner_id, width, height, created_at) VALUES ($1, $2, $3, $4, $5)",
        photo_id,
        owner_id,
        photo.width.cast_signed(),
        photo.height.cast_signed(),
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let storage = &state.services.photo_storage;
    let (photo_key, thumbnail_key) = (build_photo_key(photo_id), build_thumbnail_key(photo_id));
    tokio::try_join!(
        storage.put_object(&photo_key, photo.jpeg),
        storage.put_object(&thumbnail_key, photo.thumbnail_jpeg),
    )
    .map_err(map_storage_error)?;
    Ok(photo_id)
}

/// Attaches the owner's unused uploads to a profile or post. Any other id is an error on `field`.
pub async fn attach_photos(
    connection: &mut PgConnection,
    owner_id: Uuid,
    photo_ids: &[Uuid],
    field: &str,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE photos SET state = 'attached' WHERE id = ANY($2) AND owner_id = $1 AND state = 'unattached'",
        owner_id,
        photo_ids,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() != photo_ids.len() as u64 {
        let message = format!("{field} must refer to unused uploads of the caller");
        return Err(ApiError::invalid_field(
            field,
            FieldErrorCode::Invalid,
            message,
        ));
    }
    Ok(())
}

/// Denies or restores access without touching the objects.
pub async fn set_photos_hidden(
    connection: &mut PgConnection,
    photo_ids: &[Uuid],
    is_hidden: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE photos SET state = CASE WHEN $2 THEN 'hidden'::photo_state ELSE 'attached' END
         WHERE id = ANY($1) AND state IN ('attached', 'hidden')",
        photo_ids,
        is_hidden,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Denies access on commit; a job then deletes the objects.
pub async fn delete_photos(connection: &mut PgConnection, photo_ids: &[Uuid]) -> ApiResult<()> {
    if photo_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE photos SET state = 'deleted' WHERE id = ANY($1)",
        photo_ids
    )
    .execute(&mut *connection)
    .await?;
    enqueue_job(connection, Job::PurgePhotos).await
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let photo_ids = sqlx::query_scalar!("SELECT id FROM photos WHERE owner_id = $1", user_id)
        .fetch_all(&mut *connection)
        .await?;
    delete_photos(connection, &photo_ids).await
}

/// Removes the objects, then the rows, of deleted photos and of uploads that were never attached.
pub async fn purge_photos(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    sqlx::query!(
        "UPDATE photos SET state = 'deleted' WHERE state = 'unattached' AND created_at <= $1",
        now - UNATTACHED_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    let photo_ids = sqlx::query_scalar!(
        "SELECT id FROM photos WHERE state = 'deleted' ORDER BY created_at LIMIT $1",
        PURGE_BATCH_SIZE
    )
    .fetch_all(&state.pool)
    .await?;
    for photo_id in photo_ids {
        for key in [build_photo_key(photo_id), build_thumbnail_key(photo_id)] {
            state
                .services
                .photo_storage
                .delete_object(&key)
                .await
                .map_err(map_storage_error)?;
        }
        sqlx::query!(
            "DELETE FROM photos WHERE id = $1 AND created_at <= $2",
            photo_id,
            now - MAX_UPLOAD_DURATION
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}

pub(super) fn map_storage_error(error: anyhow::Error) -> ApiError {
    ApiError::unavailable("photo storage", error)
}
