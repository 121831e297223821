//! Reads of likes and friendships. Every list is newest first.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult, fixtures::Game, http::Keyset, profiles::UserSummary, state::AppState,
};

/// The badge shows "99+" from this count on.
const MAX_PENDING_LIKE_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
pub struct Relationship {
    /// The viewer has liked this user.
    pub has_liked: bool,
    /// This user has liked the viewer.
    pub has_liked_me: bool,
    pub is_friend: bool,
}

#[derive(Serialize, ToSchema)]
pub(super) struct LikedUser {
    #[serde(flatten)]
    pub user: UserSummary,
    pub liked_at: DateTime<Utc>,
    is_friend: bool,
    /// The next game that both attend.
    #[schema(required)]
    shared_game: Option<Game>,
}

#[derive(Serialize, ToSchema)]
pub(super) struct Friend {
    #[serde(flatten)]
    pub user: UserSummary,
    pub friends_since: DateTime<Utc>,
}

pub async fn get_relationship(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Relationship> {
    let relationship = sqlx::query_as!(
        Relationship,
        r#"SELECT EXISTS (SELECT FROM likes WHERE from_user = $1 AND to_user = $2) AS "has_liked!",
                  EXISTS (SELECT FROM likes WHERE from_user = $2 AND to_user = $1) AS "has_liked_me!",
                  are_friends($1, $2) AS "is_friend!""#,
        viewer_id,
        user_id,
    );
    Ok(relationship.fetch_one(connection).await?)
}

/// Counts the received likes that the user has not answered, up to [`MAX_PENDING_LIKE_COUNT`].
pub async fn count_pending_likes(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM likes received JOIN visible_profiles($1) ON user_id = from_user
               WHERE to_user = $1 AND NOT EXISTS (
                   SELECT FROM likes sent WHERE sent.from_user = $1 AND sent.to_user = received.from_user
               )
               LIMIT $2
           ) pending"#,
        user_id,
        MAX_PENDING_LIKE_COUNT,
    );
    Ok(count.fetch_one(connection).await?)
}

pub(super) async fn load_received_likes(
    state: &AppState,
    viewer_id: Uuid,
    before: Keyset,
) -> ApiResult<Vec<LikedUser>> {
    let likes = sqlx::query_as!(
        LikedUser,
        r#"SELECT summary AS "user!: UserSummary", created_at AS liked_at,
                  are_friends(from_user, to_user) AS "is_friend!", shared_game AS "shared_game: Game"
           FROM likes JOIN visible_profiles($1) profile ON user_id = from_user, describe_profile($1, profile, $2)
           WHERE to_user = $1 AND (created_at, from_user) < ($3, $4)
           ORDER BY created_at DESC, from_user DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        state.now(),
        before.timestamp,
        before.id,
    );
    Ok(likes.fetch_all(&state.pool).await?)
}

pub(super) async fn load_sent_likes(
    state: &AppState,
    viewer_id: Uuid,
    before: Keyset,
) -> ApiResult<Vec<LikedUser>> {
    let likes = sqlx::query_as!(
        LikedUser,
        r#"SELECT summary AS "user!: UserSummary", created_at AS liked_at,
                  are_friends(from_user, to_user) AS "is_friend!", shared_game AS "shared_game: Game"
           FROM likes JOIN visible_profiles($1) profile ON user_id = to_user, describe_profile($1, profile, $2)
           WHERE from_user = $1 AND (created_at, to_user) < ($3, $4)
           ORDER BY created_at DESC, to_user DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        state.now(),
        before.timestamp,
        before.id,
    );
    Ok(likes.fetch_all(&state.pool).await?)
}

pub(super) async fn load_new_friends(
    state: &AppState,
    viewer_id: Uuid,
    before: Keyset,
) -> ApiResult<Vec<Friend>> {
    let friends = sqlx::query_as!(
        Friend,
        r#"SELECT build_user_summary(profile, $2) AS "user!: UserSummary",
                  friendship.created_at AS friends_since
           FROM friendships friendship
           JOIN visible_profiles($1) profile ON user_id = CASE WHEN user_a = $1 THEN user_b ELSE user_a END
           WHERE $1 IN (user_a, user_b) AND (friendship.created_at, user_id) < ($3, $4)
             AND NOT EXISTS (
                 SELECT FROM conversations
                 WHERE user_a = friendship.user_a AND user_b = friendship.user_b
                   AND last_sequence_number > 0
             )
           ORDER BY friendship.created_at DESC, user_id DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        state.now(),
        before.timestamp,
        before.id,
    );
    Ok(friends.fetch_all(&state.pool).await?)
}
