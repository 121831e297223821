//! The life cycle of a user row.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Language, sessions::revoke_sessions};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    infrastructure::{
        events::{Event, publish_event},
        keys::Keys,
    },
    legal::TERMS_VERSION,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_status", rename_all = "snake_case")]
pub enum UserStatus {
    Active,
    Suspended,
    Deleted,
}

/// The caller has verified `email` and the age confirmation.
pub async fn create_user(
    connection: &mut PgConnection,
    email: &str,
    password_hash: Option<&str>,
    language: Language,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let user_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO users (id, email, password_hash, is_adult_confirmed, terms_version, language, created_at)
         VALUES ($1, $2, $3, true, $4, $5, $6)",
        user_id,
        email,
        password_hash,
        TERMS_VERSION,
        language as Language,
        now,
    )
    .execute(connection)
    .await?;
    Ok(user_id)
}

/// Locks the row of the user who makes a write, and fails if a suspension or a deletion has
/// committed since authentication. For a write between two users, call `lock_users` first.
pub async fn lock_active_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let status = sqlx::query_scalar!(
        r#"SELECT status AS "status: UserStatus" FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    );
    match status.fetch_one(connection).await? {
        UserStatus::Active => Ok(()),
        UserStatus::Suspended => Err(ApiError::new(
            ErrorCode::AccountSuspended,
            "account is suspended",
        )),
        UserStatus::Deleted => Err(ApiError::new(
            ErrorCode::Unauthenticated,
            "account was deleted",
        )),
    }
}

/// Returns false when the user is not active. The user's sockets close on commit.
pub async fn suspend_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE users SET status = 'suspended', suspension_reason = $2 WHERE id = $1 AND status = 'active'",
        user_id,
        reason,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, &[user_id], &Event::SessionsChanged).await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false when the user is not suspended.
pub async fn reinstate_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE users SET status = 'active', suspension_reason = NULL WHERE id = $1 AND status = 'suspended'",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Marks the user deleted and removes the address, password, sessions, codes and counters.
/// A suspended user's address hash is kept, so that the address cannot register again.
pub async fn delete_user_data(
    connection: &mut PgConnection,
    keys: &Keys,
    user_id: Uuid,
) -> ApiResult<()> {
    let user = sqlx::query!(
        r#"SELECT email, status AS "status: UserStatus" FROM users WHERE id = $1 FOR UPDATE"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let Some(email) = user.email else {
        return Ok(());
    };
    sqlx::query!(
        "WITH deleted_code AS (DELETE FROM one_time_codes WHERE email_hash = $2),
              deleted_counters AS (DELETE FROM attempt_counters WHERE subject_hash = $2),
              ban AS (INSERT INTO banned_addresses SELECT $2 WHERE $3 ON CONFLICT DO NOTHING)
         UPDATE users SET status = 'deleted', email = NULL, password_hash = NULL, suspension_reason = NULL
         WHERE id = $1",
        user_id,
        keys.hash_identifier(&email),
        user.status == UserStatus::Suspended,
    )
    .execute(&mut *connection)
    .await?;
    revoke_sessions(connection, user_id, None).await
}
