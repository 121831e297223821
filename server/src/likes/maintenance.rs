//! Effects of a block and of an account deletion. The caller has locked the users' rows.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

/// Removes the pair's likes too, so that they can become friends again after an unblock.
pub async fn end_friendship(
    connection: &mut PgConnection,
    first_user_id: Uuid,
    second_user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_likes AS (
             DELETE FROM likes WHERE (from_user, to_user) IN (($1, $2), ($2, $1))
         )
         DELETE FROM friendships WHERE user_a = $1 AND user_b = $2",
        first_user_id.min(second_user_id),
        first_user_id.max(second_user_id),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_likes AS (DELETE FROM likes WHERE from_user = $1 OR to_user = $1)
         DELETE FROM friendships WHERE user_a = $1 OR user_b = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
