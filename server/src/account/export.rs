use chrono::TimeDelta;
use serde_json::value::RawValue;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    infrastructure::attempt_limits::AttemptLimit,
    state::AppState,
};

const EXPORTS_PER_USER: AttemptLimit = AttemptLimit {
    name: "exports_per_user",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

/// One statement, so that the document is a consistent snapshot.
pub(super) async fn export_user_data(state: &AppState, user_id: Uuid) -> ApiResult<Box<RawValue>> {
    let mut connection = state.pool.acquire().await?;
    EXPORTS_PER_USER
        .record_attempt(&mut connection, user_id.as_bytes(), state.now())
        .await?;
    let json = sqlx::query_file_scalar!("src/account/export.sql", user_id, state.now())
        .fetch_one(&mut *connection)
        .await?;
    RawValue::from_string(json).map_err(ApiError::internal)
}
