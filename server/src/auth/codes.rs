//! One-time codes. The mail job generates the code, so that it never appears in a job payload.

use std::net::IpAddr;

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Language,
    credentials::{CODE_LENGTH, verify_secret},
    hash_secret, mails,
};
use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    infrastructure::{
        attempt_limits::{AttemptLimit, purge_expired_counters},
        jobs::{Job, enqueue_job},
    },
    state::AppState,
};

pub(super) const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const RESEND_INTERVAL: AttemptLimit = AttemptLimit {
    name: "code_resend",
    max_attempts: 1,
    window: TimeDelta::seconds(60),
};
const SENDS_PER_ADDRESS: AttemptLimit = AttemptLimit {
    name: "code_sends_per_address",
    max_attempts: 10,
    window: TimeDelta::days(1),
};
const SENDS_PER_IP: AttemptLimit = AttemptLimit {
    name: "code_sends_per_ip",
    max_attempts: 200,
    window: TimeDelta::days(1),
};
const FAILURES_PER_ADDRESS: AttemptLimit = AttemptLimit {
    name: "code_failures_per_address",
    max_attempts: 10,
    window: TimeDelta::days(1),
};

#[derive(Serialize, Deserialize)]
pub struct CodeMailJob {
    email: String,
    language: Language,
    request_id: Uuid,
}

/// A code that matched and is not yet consumed.
#[must_use]
pub(super) struct VerifiedCode {
    pub email_hash: Vec<u8>,
    request_id: Uuid,
}

/// Replaces any earlier code. Never reads `users`, so known and unknown addresses behave identically.
pub(super) async fn request_code(
    state: &AppState,
    email: String,
    client_ip: IpAddr,
    language: Language,
) -> ApiResult<()> {
    let now = state.now();
    let email_hash = state.keys.hash_identifier(&email);
    let ip_hash = state.keys.hash_identifier(&client_ip.to_string());
    let request_id = Uuid::new_v4();

    let mut transaction = state.pool.begin().await?;
    RESEND_INTERVAL
        .record_attempt(&mut transaction, &email_hash, now)
        .await?;
    SENDS_PER_ADDRESS
        .record_attempt(&mut transaction, &email_hash, now)
        .await?;
    SENDS_PER_IP
        .record_attempt(&mut transaction, &ip_hash, now)
        .await?;
    sqlx::query!(
        "INSERT INTO one_time_codes (email_hash, request_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_hash) DO UPDATE
         SET request_id = $2, expires_at = $3, code_hash = NULL, attempt_count = 0",
        email_hash,
        request_id,
        now + CODE_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(
        &mut transaction,
        Job::SendCodeMail(CodeMailJob {
            email,
            language,
            request_id,
        }),
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// Sends nothing when the request has expired or a newer one has replaced it.
pub async fn send_code_mail(state: &AppState, job: &CodeMailJob) -> ApiResult<()> {
    let code: String = (0..CODE_LENGTH)
        .map(|_| rand::random_range('0'..='9'))
        .collect();
    let result = sqlx::query!(
        "UPDATE one_time_codes SET code_hash = $3 WHERE email_hash = $1 AND request_id = $2 AND expires_at > $4",
        state.keys.hash_identifier(&job.email),
        job.request_id,
        hash_secret(code.clone()).await?,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    mails::send_code(state, &job.email, job.language, &code).await
}

/// The attempt is committed before the comparison, so concurrent guesses cannot exceed the limits.
pub(super) async fn verify_code(
    state: &AppState,
    email: &str,
    code: String,
) -> ApiResult<VerifiedCode> {
    let now = state.now();
    let email_hash = state.keys.hash_identifier(email);

    let mut transaction = state.pool.begin().await?;
    let stored = sqlx::query!(
        r#"UPDATE one_time_codes SET attempt_count = attempt_count + 1
           WHERE email_hash = $1 AND code_hash IS NOT NULL AND expires_at > $2 AND attempt_count < $3
           RETURNING request_id, code_hash AS "code_hash!""#,
        email_hash,
        now,
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_invalid_code_error)?;
    FAILURES_PER_ADDRESS
        .record_attempt(&mut transaction, &email_hash, now)
        .await?;
    transaction.commit().await?;

    if !verify_secret(code, Some(&stored.code_hash)).await? {
        return Err(build_invalid_code_error());
    }
    FAILURES_PER_ADDRESS
        .refund_attempt(&mut *state.pool.acquire().await?, &email_hash)
        .await?;
    Ok(VerifiedCode {
        email_hash,
        request_id: stored.request_id,
    })
}

/// Of several concurrent requests with one code, exactly one succeeds. A rollback restores the code.
pub(super) async fn consume_code(
    connection: &mut PgConnection,
    code: &VerifiedCode,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM one_time_codes WHERE email_hash = $1 AND request_id = $2",
        code.email_hash,
        code.request_id,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(build_invalid_code_error());
    }
    Ok(())
}

pub async fn purge_expired_codes(state: &AppState) -> ApiResult<()> {
    let now = state.now();
    let mut connection = state.pool.acquire().await?;
    sqlx::query!("DELETE FROM one_time_codes WHERE expires_at <= $1", now)
        .execute(&mut *connection)
        .await?;
    purge_expired_counters(&mut connection, now).await
}

fn build_invalid_code_error() -> ApiError {
    ApiError::invalid_field(
        "code",
        FieldErrorCode::InvalidCode,
        "code is wrong, expired, used or out of attempts",
    )
}
