use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    ActiveSession, Language, Session, SessionToken, codes,
    credentials::{parse_code, parse_email, parse_password},
    passwords,
    preferences::{self, PreferencesRequest},
    sessions,
    sign_in::{self, check_adult_confirmation},
};
use crate::{
    error::ApiResult,
    http::{ClientIp, Json},
    state::AppState,
    validation::{Validator, validate_field},
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(register_user))
        .routes(routes!(sign_in_with_code))
        .routes(routes!(sign_in_with_password))
        .routes(routes!(reset_password))
        .routes(routes!(sign_out))
        .routes(routes!(change_password))
        .routes(routes!(save_preferences))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

/// Mails a one-time code, in the language of `Accept-Language`.
#[utoipa::path(post, path = "/auth/code/request", tag = "auth", security(()), responses((status = 202)))]
async fn request_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    language: Language,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email = validate_field("email", parse_email(&request.email))?;
    codes::request_code(&state, email, client_ip, language).await?;
    Ok(StatusCode::ACCEPTED)
}

#[derive(Deserialize, ToSchema)]
struct RegisterRequest {
    email: String,
    code: String,
    password: String,
    #[serde(default)]
    is_adult_confirmed: bool,
}

#[utoipa::path(post, path = "/auth/register", tag = "auth", security(()), responses((status = 200, body = SessionToken)))]
async fn register_user(
    State(state): State<AppState>,
    language: Language,
    Json(request): Json<RegisterRequest>,
) -> ApiResult<Json<SessionToken>> {
    let mut validator = Validator::default();
    let email = validator.check_field("email", parse_email(&request.email));
    let code = validator.check_field("code", parse_code(&request.code));
    let password = validator.check_field("password", parse_password(request.password));
    validator.check_field(
        "is_adult_confirmed",
        check_adult_confirmation(request.is_adult_confirmed),
    );
    validator.finish()?;
    sign_in::register_user(&state, &email, code, password, language)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct CodeSignInRequest {
    email: String,
    code: String,
    /// Must be true when the address has no account yet.
    #[serde(default)]
    is_adult_confirmed: bool,
}

/// Signs in with a code, creating the account when the address is new.
#[utoipa::path(post, path = "/auth/code/verify", tag = "auth", security(()), responses((status = 200, body = SessionToken)))]
async fn sign_in_with_code(
    State(state): State<AppState>,
    language: Language,
    Json(request): Json<CodeSignInRequest>,
) -> ApiResult<Json<SessionToken>> {
    let mut validator = Validator::default();
    let email = validator.check_field("email", parse_email(&request.email));
    let code = validator.check_field("code", parse_code(&request.code));
    validator.finish()?;
    sign_in::sign_in_with_code(&state, &email, code, request.is_adult_confirmed, language)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct PasswordSignInRequest {
    email: String,
    password: String,
}

#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()), responses((status = 200, body = SessionToken)))]
async fn sign_in_with_password(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    Json(request): Json<PasswordSignInRequest>,
) -> ApiResult<Json<SessionToken>> {
    let email = validate_field("email", parse_email(&request.email))?;
    passwords::sign_in_with_password(&state, &email, request.password, client_ip)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct ResetPasswordRequest {
    email: String,
    code: String,
    password: String,
}

/// Sets a new password, revokes every session and returns a new one.
#[utoipa::path(post, path = "/auth/password/reset", tag = "auth", security(()), responses((status = 200, body = SessionToken)))]
async fn reset_password(
    State(state): State<AppState>,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<Json<SessionToken>> {
    let mut validator = Validator::default();
    let email = validator.check_field("email", parse_email(&request.email));
    let code = validator.check_field("code", parse_code(&request.code));
    let password = validator.check_field("password", parse_password(request.password));
    validator.finish()?;
    passwords::reset_password(&state, &email, code, password)
        .await
        .map(Json)
}

#[utoipa::path(post, path = "/auth/logout", tag = "auth", responses((status = 204)))]
async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sessions::revoke_session(&mut transaction, &session).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct ChangePasswordRequest {
    /// Required when the account has a password.
    #[serde(default)]
    current_password: String,
    password: String,
}

/// Sets or changes the password and revokes the other sessions.
#[utoipa::path(put, path = "/me/password", tag = "auth", responses((status = 204)))]
async fn change_password(
    State(state): State<AppState>,
    ActiveSession(session): ActiveSession,
    ClientIp(client_ip): ClientIp,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    let password = validate_field("password", parse_password(request.password))?;
    passwords::change_password(
        &state,
        &session,
        request.current_password,
        password,
        client_ip,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(put, path = "/me/preferences", tag = "auth", responses((status = 204)))]
async fn save_preferences(
    State(state): State<AppState>,
    ActiveSession(session): ActiveSession,
    Json(request): Json<PreferencesRequest>,
) -> ApiResult<StatusCode> {
    preferences::save_preferences(&state.pool, session.user_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}
