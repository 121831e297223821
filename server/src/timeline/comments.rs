//! Creation and listing of comments.

use std::convert::identity;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::feed::get_post_author_id;
use crate::{
    error::ApiResult,
    http::{Keyset, Page, Pager},
    ledger,
    notifications::{Notification, NotificationType, notify_users},
    profiles::{UserSummary, get_visible_user},
    state::AppState,
    text::parse_text,
    validation::validate_field,
};

const MAX_COMMENT_LENGTH: usize = 200;

#[derive(Deserialize, ToSchema)]
pub struct NewComment {
    /// 1 to 200 graphemes.
    pub body: String,
    /// Idempotency key: a request that repeats it returns the original comment.
    pub client_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct Comment {
    id: Uuid,
    post_id: Uuid,
    author: UserSummary,
    body: String,
    created_at: DateTime<Utc>,
}

/// Stores the comment and notifies the post's author.
pub async fn save_comment(
    pool: &PgPool,
    author_id: Uuid,
    post_id: Uuid,
    comment: NewComment,
    now: DateTime<Utc>,
) -> ApiResult<Comment> {
    let body = validate_field("body", parse_text(&comment.body, 1..=MAX_COMMENT_LENGTH))?;

    let mut transaction = pool.begin().await?;
    let post_author_id = get_post_author_id(&mut transaction, author_id, post_id).await?;
    ledger::lock_users(&mut transaction, &[author_id, post_author_id]).await?;
    // A block or a deletion can have committed before the lock was granted.
    get_post_author_id(&mut transaction, author_id, post_id).await?;
    let author = get_visible_user(&mut transaction, author_id, author_id, now).await?;

    let new_id = Uuid::now_v7();
    // The no-op update makes RETURNING yield the original row of a repeated client_id.
    let row = sqlx::query!(
        "INSERT INTO comments (id, post_id, author_id, client_id, body, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (author_id, post_id, client_id) DO UPDATE SET client_id = excluded.client_id
         RETURNING id, body, created_at",
        new_id,
        post_id,
        author_id,
        comment.client_id.unwrap_or(new_id),
        body,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if row.id == new_id && author_id != post_author_id {
        let notification = Notification {
            notification_type: NotificationType::Comment,
            actor_id: Some(author_id),
            target_id: post_id.to_string(),
        };
        notify_users(&mut transaction, &[post_author_id], notification).await?;
    }
    transaction.commit().await?;
    Ok(Comment {
        id: row.id,
        post_id,
        author,
        body: row.body,
        created_at: row.created_at,
    })
}

pub(super) async fn load_comment_page(
    state: &AppState,
    viewer_id: Uuid,
    post_id: Uuid,
    pager: &Pager,
) -> ApiResult<Page<Comment>> {
    let after = pager.decode_cursor()?.unwrap_or(Keyset::MIN);
    let mut connection = state.pool.acquire().await?;
    get_post_author_id(&mut connection, viewer_id, post_id).await?;
    let comments = sqlx::query_as!(
        Comment,
        r#"SELECT id AS "id!", post_id AS "post_id!", body AS "body!", created_at AS "created_at!",
                  (SELECT build_user_summary(profiles, $2) FROM profiles WHERE user_id = author_id)
                      AS "author!: UserSummary"
           FROM visible_comments($1)
           WHERE post_id = $3 AND (created_at, id) > ($4, $5)
           ORDER BY created_at, id
           LIMIT get_page_query_limit()"#,
        viewer_id,
        state.now(),
        post_id,
        after.timestamp,
        after.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(pager.build_page(
        comments,
        |comment| Keyset::new(comment.created_at, comment.id),
        identity,
    ))
}
