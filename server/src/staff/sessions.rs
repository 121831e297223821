//! Staff sign-in, and the extractor that guards every console page.

use std::net::IpAddr;

use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use chrono::TimeDelta;
use uuid::Uuid;

use crate::{
    auth::PasswordLimits,
    error::{ApiError, ApiResult, ErrorCode},
    infrastructure::{
        attempt_limits::AttemptLimit,
        keys::{generate_token, hash_token},
    },
    state::AppState,
};

const COOKIE_NAME: &str = "staff_session";
const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);
const PASSWORD_LIMITS: PasswordLimits = PasswordLimits {
    per_address: AttemptLimit {
        name: "staff_failures_per_address",
        max_attempts: 5,
        window: TimeDelta::minutes(15),
    },
    per_ip: AttemptLimit {
        name: "staff_failures_per_ip",
        max_attempts: 30,
        window: TimeDelta::minutes(15),
    },
};

/// A signed-in member of staff. A user's token is never accepted.
pub struct Staff {
    pub id: Uuid,
    pub name: String,
    token_hash: Vec<u8>,
}

impl FromRequestParts<AppState> for Staff {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let build_error = || {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "staff session is missing or expired",
            )
        };
        let cookies = CookieJar::from_headers(&parts.headers);
        let cookie = cookies.get(COOKIE_NAME).ok_or_else(build_error)?;
        let staff = sqlx::query_as!(
            Staff,
            "SELECT id, name, token_hash FROM staff_sessions JOIN staff_accounts ON id = staff_id
             WHERE token_hash = $1 AND expires_at > $2",
            hash_token(cookie.value()),
            state.now(),
        );
        staff
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(build_error)
    }
}

/// Browsers accept a `Secure` cookie over plain HTTP from localhost only.
pub fn build_session_cookie(token: String) -> Cookie<'static> {
    Cookie::build((COOKIE_NAME, token))
        .path("/staff")
        .http_only(true)
        .secure(true)
        .same_site(SameSite::Strict)
        .build()
}

/// Returns the session token. Fails with `invalid_credentials` or `rate_limited`.
pub async fn create_session(
    state: &AppState,
    email: &str,
    password: String,
    client_ip: IpAddr,
) -> ApiResult<String> {
    let now = state.now();
    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM staff_accounts WHERE email = $1",
        email
    )
    .fetch_optional(&state.pool)
    .await?;

    let build_error = || ApiError::new(ErrorCode::InvalidCredentials, "email or password is wrong");
    if !PASSWORD_LIMITS
        .verify_password(state, email, client_ip, password, password_hash.as_deref())
        .await?
    {
        return Err(build_error());
    }

    let token = generate_token();
    // Match the hash again under a lock: a concurrent `--replace` must not miss this session.
    sqlx::query!(
        "WITH expired AS (DELETE FROM staff_sessions WHERE expires_at <= $4)
         INSERT INTO staff_sessions (token_hash, staff_id, expires_at)
         SELECT $3, id, $5 FROM staff_accounts WHERE email = $1 AND password_hash = $2 FOR SHARE
         RETURNING staff_id",
        email,
        password_hash,
        hash_token(&token),
        now,
        now + SESSION_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_error)?;
    Ok(token)
}

pub async fn revoke_session(state: &AppState, staff: &Staff) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM staff_sessions WHERE token_hash = $1",
        staff.token_hash
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
