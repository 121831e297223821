//! Password sign-in, change and reset.

use std::net::IpAddr;

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Notice, PasswordLimits, Session, SessionToken,
    codes::{consume_code, verify_code},
    create_session, enqueue_notice, hash_secret,
    sessions::revoke_sessions,
    sign_in::lock_user_by_email,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    infrastructure::attempt_limits::AttemptLimit,
    state::AppState,
};

const PASSWORD_LIMITS: PasswordLimits = PasswordLimits {
    per_address: AttemptLimit {
        name: "password_failures_per_address",
        max_attempts: 10,
        window: TimeDelta::minutes(15),
    },
    per_ip: AttemptLimit {
        name: "password_failures_per_ip",
        max_attempts: 200,
        window: TimeDelta::minutes(15),
    },
};

pub(super) async fn sign_in_with_password(
    state: &AppState,
    email: &str,
    password: String,
    client_ip: IpAddr,
) -> ApiResult<SessionToken> {
    let build_error = || ApiError::new(ErrorCode::InvalidCredentials, "email or password is wrong");
    let password_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", email)
            .fetch_optional(&state.pool)
            .await?
            .flatten();
    if !PASSWORD_LIMITS
        .verify_password(state, email, client_ip, password, password_hash.as_deref())
        .await?
    {
        return Err(build_error());
    }

    let mut transaction = state.pool.begin().await?;
    // Match the hash again under a lock: a concurrent reset must not miss this session.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email,
        password_hash
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_error)?;
    let session = create_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(session)
}

/// `current_password` is checked only when the user has one.
pub(super) async fn change_password(
    state: &AppState,
    session: &Session,
    current_password: String,
    new_password: String,
    client_ip: IpAddr,
) -> ApiResult<()> {
    let user = sqlx::query!(
        "SELECT email, password_hash FROM users WHERE id = $1",
        session.user_id
    )
    .fetch_one(&state.pool)
    .await?;
    if let (Some(email), Some(hash)) = (&user.email, &user.password_hash)
        && !PASSWORD_LIMITS
            .verify_password(state, email, client_ip, current_password, Some(hash))
            .await?
    {
        return Err(ApiError::invalid_field(
            "current_password",
            FieldErrorCode::IncorrectPassword,
            "current_password is wrong",
        ));
    }
    let password_hash = hash_secret(new_password).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(
        &mut transaction,
        session.user_id,
        &password_hash,
        Some(session.id),
    )
    .await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn reset_password(
    state: &AppState,
    email: &str,
    code: String,
    new_password: String,
) -> ApiResult<SessionToken> {
    let code = verify_code(state, email, code).await?;
    let password_hash = hash_secret(new_password).await?;

    let mut transaction = state.pool.begin().await?;
    consume_code(&mut transaction, &code).await?;
    let user_id = lock_user_by_email(&mut transaction, email)
        .await?
        .ok_or_else(|| ApiError::not_found("account"))?;
    replace_password(&mut transaction, user_id, &password_hash, None).await?;
    PASSWORD_LIMITS
        .per_address
        .reset_attempts(&mut transaction, &code.email_hash)
        .await?;
    let session = create_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(session)
}

async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1 AND status <> 'deleted'",
        user_id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;
    revoke_sessions(connection, user_id, kept_session_id).await?;
    enqueue_notice(connection, user_id, Notice::PasswordChanged).await
}
