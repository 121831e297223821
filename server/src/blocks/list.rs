//! The users whom the viewer has blocked.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    http::{Keyset, Page, Pager},
};

/// Only what identifies the user; a block hides their activity from the blocker too.
#[derive(Serialize, ToSchema)]
pub(super) struct BlockedUser {
    user_id: Uuid,
    nickname: String,
    club_id: i16,
    #[schema(required)]
    thumbnail_url: Option<String>,
    blocked_at: DateTime<Utc>,
}

pub(super) async fn load_block_page(
    pool: &PgPool,
    viewer_id: Uuid,
    pager: &Pager,
) -> ApiResult<Page<BlockedUser>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    // NOT IN keeps the index order. NOT EXISTS can become a hash join, followed by a sort of every block.
    let users = sqlx::query_as!(
        BlockedUser,
        "SELECT user_id, nickname, club_id, build_thumbnail_url(photo_ids[1]) AS thumbnail_url,
                blocks.created_at AS blocked_at
         FROM blocks JOIN profiles ON user_id = blocked_id
         WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3) AND is_active
             AND user_id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = $1)
         ORDER BY blocks.created_at DESC, blocked_id DESC
         LIMIT get_page_query_limit()",
        viewer_id,
        before.timestamp,
        before.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(pager.build_page(
        users,
        |user| Keyset::new(user.blocked_at, user.user_id),
        |user| user,
    ))
}
