//! Deletion by the author, hiding by staff, and account deletion.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::feed::get_post_author_id;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    ledger, photos,
};

/// Erases the post with its photo and its comments.
pub(super) async fn remove_post(pool: &PgPool, viewer_id: Uuid, post_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    // A new comment takes the same lock, so none is stored after this deletion.
    ledger::lock_users(&mut transaction, &[viewer_id]).await?;
    if get_post_author_id(&mut transaction, viewer_id, post_id).await? != viewer_id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "only the author can delete a post",
        ));
    }
    erase_posts(&mut transaction, &[post_id]).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn remove_comment(
    pool: &PgPool,
    viewer_id: Uuid,
    comment_id: Uuid,
) -> ApiResult<()> {
    let author_id = sqlx::query_scalar!(
        r#"SELECT author_id AS "author_id!" FROM visible_comments($1)
           WHERE id = $2 AND post_id IN (SELECT id FROM visible_posts($1))"#,
        viewer_id,
        comment_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("comment"))?;
    if author_id != viewer_id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "only the author can delete a comment",
        ));
    }
    sqlx::query!("DELETE FROM comments WHERE id = $1", comment_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Hides or restores the post and its photo.
pub async fn set_post_hidden(
    connection: &mut PgConnection,
    post_id: Uuid,
    is_hidden: bool,
) -> ApiResult<()> {
    let photo_id = sqlx::query_scalar!(
        "UPDATE posts SET hidden = $2 WHERE id = $1 RETURNING photo_id",
        post_id,
        is_hidden
    )
    .fetch_optional(&mut *connection)
    .await?
    .flatten();
    photos::set_photos_hidden(connection, photo_id.as_slice(), is_hidden).await
}

pub async fn set_comment_hidden(
    connection: &mut PgConnection,
    comment_id: Uuid,
    is_hidden: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE comments SET hidden = $2 WHERE id = $1",
        comment_id,
        is_hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Erases the user's posts and deletes the user's comments. The caller has locked the user's row.
pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let post_ids = sqlx::query_scalar!(
        "SELECT id FROM posts WHERE author_id = $1 AND NOT is_deleted",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    erase_posts(connection, &post_ids).await?;
    sqlx::query!("DELETE FROM comments WHERE author_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

async fn erase_posts(connection: &mut PgConnection, post_ids: &[Uuid]) -> ApiResult<()> {
    // All parts of the statement share one snapshot, so the SELECT reads photo_id before the update.
    let photo_ids = sqlx::query_scalar!(
        r#"WITH erased_posts AS (
               UPDATE posts SET is_deleted = true, body = '', photo_id = NULL WHERE id = ANY($1)
           ), deleted_comments AS (
               DELETE FROM comments WHERE post_id = ANY($1)
           )
           SELECT photo_id AS "photo_id!" FROM posts WHERE id = ANY($1) AND photo_id IS NOT NULL"#,
        post_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    photos::delete_photos(connection, &photo_ids).await
}
