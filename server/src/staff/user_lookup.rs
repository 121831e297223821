//! What staff can read about an account.

use chrono::{DateTime, Utc};
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use crate::{
    auth::UserStatus, error::ApiResult, http::PAGE_QUERY_LIMIT, state::AppState,
    text::build_lookup_key,
};

/// The profile's fields are `None` before profile setup and after deletion.
pub struct UserRecord {
    pub id: Uuid,
    pub email: Option<String>,
    pub status: UserStatus,
    pub suspension_reason: Option<String>,
    pub created_at: DateTime<Utc>,
    pub delete_at: Option<DateTime<Utc>>,
    pub nickname: Option<String>,
    pub birth_year: Option<i16>,
    pub club_id: Option<i16>,
    pub bio: Option<String>,
    pub thumbnail_url: Option<String>,
    pub last_login_at: Option<DateTime<Utc>>,
}

/// Matches a whole id, address or nickname. A nickname matches as typed or in its NFKC form.
pub async fn find_users(
    state: &AppState,
    search: &str,
    after_id: Uuid,
) -> ApiResult<Vec<UserRecord>> {
    let lookup_key = build_lookup_key(search);
    let user_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT id FROM users WHERE id = $1 OR email = $2
               UNION
               SELECT user_id FROM profiles WHERE lower(nickname) IN (lower($3), lower($4))
           ) matches
           WHERE id > $5 ORDER BY id LIMIT $6"#,
        lookup_key.parse::<Uuid>().ok(),
        lookup_key,
        search,
        search.nfkc().collect::<String>(),
        after_id,
        PAGE_QUERY_LIMIT,
    );
    load_users(state, &user_ids.fetch_all(&state.pool).await?).await
}

pub async fn load_users(state: &AppState, user_ids: &[Uuid]) -> ApiResult<Vec<UserRecord>> {
    let users = sqlx::query_as!(
        UserRecord,
        r#"SELECT id, email, status AS "status: _", suspension_reason, created_at,
                  (SELECT delete_at FROM scheduled_deletions WHERE user_id = id) AS delete_at,
                  nickname AS "nickname?", birth_year AS "birth_year?", club_id AS "club_id?", bio AS "bio?",
                  CASE WHEN is_active THEN build_thumbnail_url(photo_ids[1]) END AS thumbnail_url,
                  last_login_at AS "last_login_at?"
           FROM users LEFT JOIN profiles ON user_id = id
           WHERE id = ANY($1) ORDER BY id"#,
        user_ids,
    );
    Ok(users.fetch_all(&state.pool).await?)
}
