//! Creation of a post.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::feed::{Post, load_post};
use crate::{
    error::ApiResult,
    ledger, photos,
    profiles::get_visible_user,
    text::parse_text,
    validation::{CLUB_IDS, Validator, check_range},
};

const MAX_POST_LENGTH: usize = 280;

#[derive(Deserialize, ToSchema)]
pub struct NewPost {
    /// 1 to 280 graphemes.
    pub body: String,
    /// The topic. Defaults to the author's club.
    pub club_id: Option<i16>,
    /// An unused upload from `POST /photos`.
    pub photo_id: Option<Uuid>,
    /// Idempotency key: a request that repeats it returns the original post.
    pub client_id: Option<Uuid>,
}

impl NewPost {
    fn validate(self) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let post = Self {
            body: validator.check_field("body", parse_text(&self.body, 1..=MAX_POST_LENGTH)),
            club_id: self
                .club_id
                .map(|club_id| validator.check_field("club_id", check_range(club_id, CLUB_IDS))),
            ..self
        };
        validator.finish()?;
        Ok(post)
    }
}

pub async fn save_post(
    pool: &PgPool,
    author_id: Uuid,
    post: NewPost,
    now: DateTime<Utc>,
) -> ApiResult<Post> {
    let post = post.validate()?;
    let client_id = post.client_id.unwrap_or_else(Uuid::now_v7);

    let mut transaction = pool.begin().await?;
    // The lock orders this post against its own retry and against the account's deletion.
    ledger::lock_users(&mut transaction, &[author_id]).await?;
    let author = get_visible_user(&mut transaction, author_id, author_id, now).await?;
    let original_id = sqlx::query_scalar!(
        "SELECT id FROM posts WHERE author_id = $1 AND client_id = $2",
        author_id,
        client_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let post_id = original_id.unwrap_or_else(Uuid::now_v7);
    if original_id.is_none() {
        photos::attach_photos(
            &mut transaction,
            author_id,
            post.photo_id.as_slice(),
            "photo_id",
        )
        .await?;
        sqlx::query!(
            "INSERT INTO posts (id, author_id, client_id, club_id, body, photo_id, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)",
            post_id,
            author_id,
            client_id,
            post.club_id.unwrap_or(author.club_id),
            post.body,
            post.photo_id,
            now,
        )
        .execute(&mut *transaction)
        .await?;
    }
    let saved_post = load_post(&mut transaction, author_id, post_id, now).await?;
    transaction.commit().await?;
    Ok(saved_post)
}
