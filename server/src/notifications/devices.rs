//! The device token of a session.

use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    auth::Viewer,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    infrastructure::push::{DevicePlatform, DeviceToken},
    ledger,
    state::AppState,
};

const MAX_TOKEN_BYTES: usize = 1024;

/// Replaces the session's token, and takes the token away from any other session: after an
/// offline sign-out, the device's previous user must not receive pushes on it.
pub(super) async fn register_device(
    state: &AppState,
    viewer: &Viewer,
    device: DeviceToken,
) -> ApiResult<()> {
    validate_token(&device.token)?;
    if state.services.push_service.is_none() {
        return Err(ApiError::new(
            ErrorCode::ServiceUnavailable,
            "this server has no push service",
        ));
    }
    let mut transaction = state.pool.begin().await?;
    // Serializes concurrent registrations of one session.
    ledger::lock_users(&mut transaction, &[viewer.user_id]).await?;
    sqlx::query!(
        "DELETE FROM device_tokens WHERE session_id = $1",
        viewer.session_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO device_tokens (session_id, user_id, token, platform)
         SELECT id, user_id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (token) DO UPDATE
         SET session_id = EXCLUDED.session_id, user_id = EXCLUDED.user_id, platform = EXCLUDED.platform",
        viewer.session_id,
        device.token,
        device.platform as DevicePlatform,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn unregister_device(pool: &PgPool, session_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM device_tokens WHERE session_id = $1",
        session_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

fn validate_token(token: &str) -> ApiResult<()> {
    if (1..=MAX_TOKEN_BYTES).contains(&token.len())
        && token.bytes().all(|byte| byte.is_ascii_graphic())
    {
        return Ok(());
    }
    let message = format!(
        "token must be 1..={MAX_TOKEN_BYTES} printable ASCII characters, got {} bytes",
        token.len()
    );
    Err(ApiError::invalid_field(
        "token",
        FieldErrorCode::Invalid,
        message,
    ))
}
