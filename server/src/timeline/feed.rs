//! Reads of posts.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    http::{Keyset, Page, Pager},
    photos::Photo,
    profiles::UserSummary,
    state::AppState,
    validation::{CLUB_IDS, check_range, validate_field},
};

#[derive(Serialize, ToSchema)]
pub struct Post {
    pub id: Uuid,
    author: UserSummary,
    /// The topic, which can differ from the author's club.
    club_id: i16,
    body: String,
    #[schema(required)]
    photo: Option<PostPhoto>,
    /// The number of comments that the viewer can see.
    comment_count: i64,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct PostPhoto {
    #[serde(flatten)]
    photo: Photo,
    width: i32,
    height: i32,
}

#[derive(sqlx::Type)]
#[sqlx(type_name = "post_photo")]
struct PhotoRow {
    id: Uuid,
    width: i32,
    height: i32,
}

struct PostRow {
    id: Uuid,
    author: UserSummary,
    club_id: i16,
    body: String,
    photo: Option<PhotoRow>,
    comment_count: i64,
    created_at: DateTime<Utc>,
}

impl From<PostRow> for Post {
    fn from(row: PostRow) -> Self {
        Self {
            id: row.id,
            author: row.author,
            club_id: row.club_id,
            body: row.body,
            photo: row.photo.map(|PhotoRow { id, width, height }| PostPhoto {
                photo: id.into(),
                width,
                height,
            }),
            comment_count: row.comment_count,
            created_at: row.created_at,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct FeedFilter {
    /// The topic club.
    club_id: Option<i16>,
    /// Starts the first page at this time, inclusive, so that a client can reload the posts it
    /// shows without receiving newer ones.
    created_until: Option<DateTime<Utc>>,
}

pub(super) async fn load_feed_page(
    state: &AppState,
    viewer_id: Uuid,
    filter: FeedFilter,
    pager: &Pager,
) -> ApiResult<Page<Post>> {
    let club_id = validate_field(
        "club_id",
        filter
            .club_id
            .map(|club_id| check_range(club_id, CLUB_IDS))
            .transpose(),
    )?;
    let start = filter.created_until.map_or(Keyset::MAX, |time| {
        Keyset::new(time.max(Keyset::MIN.timestamp), Uuid::max())
    });
    let before = pager.decode_cursor()?.unwrap_or(start);
    // One statement per index: `$5 IS NULL OR club_id = $5` could not use the club's in a cached plan.
    let rows = match club_id {
        None => sqlx::query_as!(
            PostRow,
            r#"SELECT id AS "id!", author AS "author!: UserSummary", club_id AS "club_id!", body AS "body!",
                      photo AS "photo: PhotoRow", comment_count AS "comment_count!", created_at AS "created_at!"
               FROM post_details($1, $2)
               WHERE (created_at, id) < ($3, $4)
               ORDER BY created_at DESC, id DESC
               LIMIT get_page_query_limit()"#,
            viewer_id,
            state.now(),
            before.timestamp,
            before.id,
        )
        .fetch_all(&state.pool)
        .await?,
        Some(club_id) => sqlx::query_as!(
            PostRow,
            r#"SELECT id AS "id!", author AS "author!: UserSummary", club_id AS "club_id!", body AS "body!",
                      photo AS "photo: PhotoRow", comment_count AS "comment_count!", created_at AS "created_at!"
               FROM post_details($1, $2)
               WHERE (created_at, id) < ($3, $4) AND club_id = $5
               ORDER BY created_at DESC, id DESC
               LIMIT get_page_query_limit()"#,
            viewer_id,
            state.now(),
            before.timestamp,
            before.id,
            club_id,
        )
        .fetch_all(&state.pool)
        .await?,
    };
    Ok(pager.build_page(rows, |row| Keyset::new(row.created_at, row.id), Post::from))
}

pub(super) async fn load_post(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    post_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Post> {
    sqlx::query_as!(
        PostRow,
        r#"SELECT id AS "id!", author AS "author!: UserSummary", club_id AS "club_id!", body AS "body!",
                  photo AS "photo: PhotoRow", comment_count AS "comment_count!", created_at AS "created_at!"
           FROM post_details($1, $2) WHERE id = $3"#,
        viewer_id,
        now,
        post_id,
    )
    .fetch_optional(connection)
    .await?
    .map(Post::from)
    .ok_or_else(|| ApiError::not_found("post"))
}

/// Fails with `not_found` when the viewer cannot see the post.
pub(super) async fn get_post_author_id(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT author_id AS "author_id!" FROM visible_posts($1) WHERE id = $2"#,
        viewer_id,
        post_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("post"))
}
