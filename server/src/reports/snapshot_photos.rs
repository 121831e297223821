//! Copies of reported photos, which survive the deletion of the originals.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    infrastructure::photo_storage::PhotoStorage,
    photos::build_photo_key,
};

/// Copies each photo that has no copy yet. Returns the ids that have one, which omits a photo
/// whose object was purged in the meantime.
pub(super) async fn copy_photos(
    connection: &mut PgConnection,
    storage: &dyn PhotoStorage,
    photo_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    // The lock keeps the purge from deleting an existing copy before this report links to it.
    let existing_ids = sqlx::query_scalar!(
        "SELECT id FROM snapshot_photos WHERE id = ANY($1) FOR KEY SHARE",
        photo_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut copied_ids = Vec::new();
    for &photo_id in photo_ids {
        if existing_ids.contains(&photo_id) || copy_photo(connection, storage, photo_id).await? {
            copied_ids.push(photo_id);
        }
    }
    Ok(copied_ids)
}

/// Returns false when the object does not exist.
async fn copy_photo(
    connection: &mut PgConnection,
    storage: &dyn PhotoStorage,
    photo_id: Uuid,
) -> ApiResult<bool> {
    let object = storage.get_object(&build_photo_key(photo_id)).await;
    let Some(jpeg) = object.map_err(|error| ApiError::unavailable("photo storage", error))? else {
        return Ok(false);
    };
    sqlx::query!(
        "INSERT INTO snapshot_photos (id, jpeg) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        photo_id,
        &jpeg[..]
    )
    .execute(connection)
    .await?;
    Ok(true)
}

pub(super) async fn link_photos(
    connection: &mut PgConnection,
    report_id: Uuid,
    photo_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO report_photos (report_id, photo_id) SELECT $1, unnest($2::uuid[])",
        report_id,
        photo_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also deletes the copies that no other report shows.
pub(super) async fn unlink_photos(
    connection: &mut PgConnection,
    report_ids: &[Uuid],
) -> ApiResult<()> {
    let photo_ids = sqlx::query_scalar!(
        "DELETE FROM report_photos WHERE report_id = ANY($1) RETURNING photo_id",
        report_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM snapshot_photos
         WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM report_photos WHERE photo_id = id)",
        &photo_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_snapshot_photo(
    connection: &mut PgConnection,
    photo_id: Uuid,
) -> ApiResult<Option<Vec<u8>>> {
    Ok(
        sqlx::query_scalar!("SELECT jpeg FROM snapshot_photos WHERE id = $1", photo_id)
            .fetch_optional(connection)
            .await?,
    )
}
