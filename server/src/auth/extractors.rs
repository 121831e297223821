//! The three levels of access: [`Session`], [`ActiveSession`] and [`Viewer`].

use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use sqlx::{Postgres, pool::PoolConnection};
use uuid::Uuid;

use super::{Session, UserStatus, authenticate_token};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    profiles::Gender,
    state::AppState,
};

/// A user who is not suspended, with or without a profile.
pub struct ActiveSession(pub Session);

/// An active user with a complete profile. Most routes require this.
#[derive(Clone, Copy)]
pub struct Viewer {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub club_id: i16,
    pub gender: Gender,
}

/// A [`Viewer`] with the connection that authenticated it, which saves a handler a second wait for
/// the pool. Not for a route with a request body: a slow upload would hold the connection.
pub struct ConnectedViewer(pub Viewer, pub PoolConnection<Postgres>);

impl TryFrom<Session> for ActiveSession {
    type Error = ApiError;

    fn try_from(session: Session) -> ApiResult<Self> {
        match session.status {
            UserStatus::Active => Ok(Self(session)),
            _ => Err(ApiError::new(
                ErrorCode::AccountSuspended,
                "account is suspended",
            )),
        }
    }
}

impl TryFrom<Session> for Viewer {
    type Error = ApiError;

    fn try_from(session: Session) -> ApiResult<Self> {
        let ActiveSession(session) = session.try_into()?;
        let (Some(club_id), Some(gender)) = (session.club_id, session.gender) else {
            return Err(ApiError::new(
                ErrorCode::ProfileRequired,
                "profile is not complete; call PUT /me/profile",
            ));
        };
        Ok(Self {
            user_id: session.user_id,
            session_id: session.id,
            club_id,
            gender,
        })
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(authenticate_request(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for ActiveSession {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Session::from_request_parts(parts, state).await?.try_into()
    }
}

impl FromRequestParts<AppState> for Viewer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Session::from_request_parts(parts, state).await?.try_into()
    }
}

impl FromRequestParts<AppState> for ConnectedViewer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let (session, connection) = authenticate_request(parts, state).await?;
        Ok(Self(session.try_into()?, connection))
    }
}

async fn authenticate_request(
    parts: &Parts,
    state: &AppState,
) -> ApiResult<(Session, PoolConnection<Postgres>)> {
    let token = get_bearer_token(parts).ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "Authorization header must be Bearer <token>",
        )
    })?;
    let mut connection = state.pool.acquire().await?;
    let session = authenticate_token(&mut connection, token, state.now()).await?;
    state.rate_limits.requests.check_user(session.user_id)?;
    Ok((session, connection))
}

fn get_bearer_token(parts: &Parts) -> Option<&str> {
    let (scheme, token) = parts
        .headers
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
