//! Registration and sign-in with a one-time code.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Language, SessionToken,
    codes::{VerifiedCode, consume_code, verify_code},
    create_session, create_user, hash_secret,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    state::AppState,
    validation::{InvalidValue, validate_field},
};

pub(super) fn check_adult_confirmation(is_adult_confirmed: bool) -> Result<(), InvalidValue> {
    if is_adult_confirmed {
        return Ok(());
    }
    Err(InvalidValue::new(
        FieldErrorCode::AdultConfirmationRequired,
        "must be true to create an account",
    ))
}

pub(super) async fn register_user(
    state: &AppState,
    email: &str,
    code: String,
    password: String,
    language: Language,
) -> ApiResult<SessionToken> {
    let code = verify_code(state, email, code).await?;
    let password_hash = hash_secret(password).await?;

    let mut transaction = state.pool.begin().await?;
    consume_code(&mut transaction, &code).await?;
    if lock_user_by_email(&mut transaction, email).await?.is_some() {
        return Err(ApiError::new(
            ErrorCode::EmailAlreadyRegistered,
            "email already has an account",
        ));
    }
    reject_banned_address(&mut transaction, &code).await?;
    let user_id = create_user(
        &mut transaction,
        email,
        Some(&password_hash),
        language,
        state.now(),
    )
    .await?;
    let session = create_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(session)
}

/// Creates the user when the address is new.
pub(super) async fn sign_in_with_code(
    state: &AppState,
    email: &str,
    code: String,
    is_adult_confirmed: bool,
    language: Language,
) -> ApiResult<SessionToken> {
    let code = verify_code(state, email, code).await?;

    let mut transaction = state.pool.begin().await?;
    consume_code(&mut transaction, &code).await?;
    let user_id = match lock_user_by_email(&mut transaction, email).await? {
        Some(user_id) => user_id,
        None => {
            validate_field(
                "is_adult_confirmed",
                check_adult_confirmation(is_adult_confirmed),
            )?;
            reject_banned_address(&mut transaction, &code).await?;
            create_user(&mut transaction, email, None, language, state.now()).await?
        }
    };
    let session = create_session(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await?;
    Ok(session)
}

pub(super) async fn lock_user_by_email(
    connection: &mut PgConnection,
    email: &str,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email
    );
    Ok(query.fetch_optional(connection).await?)
}

async fn reject_banned_address(
    connection: &mut PgConnection,
    code: &VerifiedCode,
) -> ApiResult<()> {
    let ban = sqlx::query!(
        "SELECT email_hash FROM banned_addresses WHERE email_hash = $1",
        code.email_hash
    )
    .fetch_optional(connection)
    .await?;
    match ban {
        Some(_) => Err(ApiError::new(
            ErrorCode::AccountSuspended,
            "email belonged to a suspended account",
        )),
        None => Ok(()),
    }
}
