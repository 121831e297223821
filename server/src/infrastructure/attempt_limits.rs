//! Fixed-window counters in PostgreSQL, shared by all instances, for unauthenticated routes.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};

pub struct AttemptLimit {
    pub name: &'static str,
    pub max_attempts: i32,
    pub window: TimeDelta,
}

impl AttemptLimit {
    /// Counts one attempt, or fails with `rate_limited`. Call it before the guarded check,
    /// so that concurrent requests cannot exceed the limit.
    pub async fn record_attempt(
        &self,
        connection: &mut PgConnection,
        subject_hash: &[u8],
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            "INSERT INTO attempt_counters AS counter (name, subject_hash, attempt_count, expires_at)
             VALUES ($1, $2, 1, $4)
             ON CONFLICT (subject_hash, name) DO UPDATE SET
                 attempt_count = CASE WHEN counter.expires_at <= $3 THEN 1 ELSE counter.attempt_count + 1 END,
                 expires_at = CASE WHEN counter.expires_at <= $3 THEN $4 ELSE counter.expires_at END
             RETURNING attempt_count, expires_at",
            self.name,
            subject_hash,
            now,
            now + self.window,
        )
        .fetch_one(connection)
        .await?;
        if counter.attempt_count > self.max_attempts {
            let retry_after = (counter.expires_at - now).to_std().unwrap_or_default();
            return Err(ApiError::rate_limited(self.name, retry_after));
        }
        Ok(())
    }

    /// Takes back an attempt that succeeded, for limits that count only failures.
    pub async fn refund_attempt(
        &self,
        connection: &mut PgConnection,
        subject_hash: &[u8],
    ) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE attempt_counters SET attempt_count = attempt_count - 1
             WHERE name = $1 AND subject_hash = $2 AND attempt_count > 0",
            self.name,
            subject_hash,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    pub async fn reset_attempts(
        &self,
        connection: &mut PgConnection,
        subject_hash: &[u8],
    ) -> ApiResult<()> {
        sqlx::query!(
            "DELETE FROM attempt_counters WHERE name = $1 AND subject_hash = $2",
            self.name,
            subject_hash
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn purge_expired_counters(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM attempt_counters WHERE expires_at <= $1", now)
        .execute(connection)
        .await?;
    Ok(())
}
