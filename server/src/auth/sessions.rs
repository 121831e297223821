//! Session tokens, and the bookkeeping that an authenticated request causes.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::UserStatus;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    infrastructure::{
        clock::to_jst_date,
        events::{Event, publish_event},
        keys::{generate_token, hash_token},
    },
    ledger,
    profiles::{self, Gender},
};

const LAST_LOGIN_WRITE_INTERVAL: TimeDelta = TimeDelta::minutes(5);

#[derive(Serialize, ToSchema)]
pub struct SessionToken {
    pub token: String,
    pub user_id: Uuid,
}

/// An authenticated user, possibly suspended or without a profile.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub status: UserStatus,
    /// `None` until the profile is complete, like `gender`.
    pub club_id: Option<i16>,
    pub gender: Option<Gender>,
}

pub async fn create_session(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<SessionToken> {
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO sessions (token_hash, id, user_id, created_at) VALUES ($1, $2, $3, $4)",
        hash_token(&token),
        Uuid::new_v4(),
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(SessionToken { token, user_id })
}

/// Looks up the session. For an active user it also grants the daily like and records the activity.
pub async fn authenticate_token(
    connection: &mut PgConnection,
    token: &str,
    now: DateTime<Utc>,
) -> ApiResult<Session> {
    let row = sqlx::query_file!("src/auth/find_session.sql", hash_token(token),)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "session token is unknown or revoked",
            )
        })?;

    if row.status == UserStatus::Active {
        if row.last_daily_grant_date < Some(to_jst_date(now)) {
            ledger::grant_daily_like(connection, row.user_id, now).await?;
        }
        if row
            .last_login_at
            .is_some_and(|recorded_at| now - recorded_at >= LAST_LOGIN_WRITE_INTERVAL)
        {
            profiles::record_login(connection, row.user_id, now).await?;
        }
    }
    Ok(Session {
        id: row.id,
        user_id: row.user_id,
        status: row.status,
        club_id: row.club_id,
        gender: row.gender,
    })
}

pub(super) async fn revoke_session(
    connection: &mut PgConnection,
    session: &Session,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *connection)
        .await?;
    publish_event(connection, &[session.user_id], &Event::SessionsChanged).await
}

pub(super) async fn revoke_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, &[user_id], &Event::SessionsChanged).await
}
