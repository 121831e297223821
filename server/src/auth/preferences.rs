//! Account settings that the server acts on.

use axum::{
    extract::FromRequestParts,
    http::{header::ACCEPT_LANGUAGE, request::Parts},
};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;

/// The language of mail and of the legal pages.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_language", rename_all = "snake_case")]
pub enum Language {
    Ja,
    En,
}

/// English when `Accept-Language` starts with it, otherwise Japanese.
impl<S: Sync> FromRequestParts<S> for Language {
    type Rejection = std::convert::Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Self::Rejection> {
        let header = parts.headers.get(ACCEPT_LANGUAGE);
        let is_english = header.is_some_and(|value| value.as_bytes().starts_with(b"en"));
        Ok(if is_english { Self::En } else { Self::Ja })
    }
}

/// Who may open a paid conversation with the user.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_permission", rename_all = "snake_case")]
pub enum MessagePermission {
    Everyone,
    Women,
    Friends,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct PreferencesRequest {
    language: Option<Language>,
    message_permission: Option<MessagePermission>,
}

pub async fn save_preferences(
    pool: &PgPool,
    user_id: Uuid,
    request: PreferencesRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users
         SET language = COALESCE($2, language), message_permission = COALESCE($3, message_permission)
         WHERE id = $1",
        user_id,
        request.language as Option<Language>,
        request.message_permission as Option<MessagePermission>,
    )
    .execute(pool)
    .await?;
    Ok(())
}
