//! Staff's removal of a profile's bio and photos, and its undo.

use sqlx::PgConnection;
use uuid::Uuid;

use super::editing::MAX_PHOTO_COUNT;
use crate::{error::ApiResult, photos};

/// Empties the bio and the photos. Returns the id for [`restore_profile_content`], or `None` when
/// there is nothing to hide. The caller has locked the user.
pub async fn hide_profile_content(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let content = sqlx::query!(
        "WITH emptied AS (UPDATE profiles SET bio = '', photo_ids = '{}' WHERE user_id = $1)
         INSERT INTO hidden_profile_contents (id, user_id, bio, photo_ids)
         SELECT $2, user_id, bio, photo_ids FROM profiles
         WHERE user_id = $1 AND (bio <> '' OR photo_ids <> '{}')
         RETURNING id, photo_ids",
        user_id,
        Uuid::new_v4(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(content) = content else {
        return Ok(None);
    };
    photos::set_photos_hidden(connection, &content.photo_ids, true).await?;
    Ok(Some(content.id))
}

/// A bio or photos that the user has added since take precedence. The caller has locked the user.
pub async fn restore_profile_content(
    connection: &mut PgConnection,
    content_id: Uuid,
) -> ApiResult<()> {
    let content = sqlx::query!(
        r#"DELETE FROM hidden_profile_contents hidden USING profiles
           WHERE id = $1 AND profiles.user_id = hidden.user_id
           RETURNING hidden.user_id, COALESCE(NULLIF(profiles.bio, ''), hidden.bio) AS "bio!",
                     profiles.photo_ids || hidden.photo_ids AS "photo_ids!""#,
        content_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(content) = content else {
        return Ok(());
    };
    let (photo_ids, excess_photo_ids) = content
        .photo_ids
        .split_at(content.photo_ids.len().min(MAX_PHOTO_COUNT));
    sqlx::query!(
        "UPDATE profiles SET bio = $2, photo_ids = $3 WHERE user_id = $1",
        content.user_id,
        content.bio,
        photo_ids
    )
    .execute(&mut *connection)
    .await?;
    photos::set_photos_hidden(connection, photo_ids, false).await?;
    photos::delete_photos(connection, excess_photo_ids).await
}
