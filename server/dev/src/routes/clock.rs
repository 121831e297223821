use axum::{Extension, Router, routing::get};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tonaseki::{
    error::ApiResult, http::Json, infrastructure::jobs::run_scheduled_jobs, state::AppState,
};

use crate::DevState;

pub fn build_router() -> Router<AppState> {
    Router::new().route("/dev/clock", get(get_clock).put(set_clock))
}

#[derive(Serialize, Deserialize)]
struct ClockTime {
    now: DateTime<Utc>,
}

async fn get_clock(Extension(dev): Extension<DevState>) -> Json<ClockTime> {
    Json(ClockTime { now: dev.app.now() })
}

/// Also runs the jobs that are due at the new time.
async fn set_clock(
    Extension(dev): Extension<DevState>,
    Json(time): Json<ClockTime>,
) -> ApiResult<Json<ClockTime>> {
    if time.now < dev.app.now() {
        discard_future_activity(&dev.app.pool, time.now).await?;
    }
    dev.clock.set_time(time.now);
    dev.clock.save(&dev.app.pool).await?;
    run_scheduled_jobs(&dev.app).await?;
    Ok(Json(time))
}

/// After a move backward, stored times would keep users at the top of Home, and sign-in limits in
/// force, until the clock reached them again.
async fn discard_future_activity(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query("UPDATE profiles SET last_login_at = $1 WHERE last_login_at > $1")
        .bind(now)
        .execute(pool)
        .await?;
    sqlx::query("DELETE FROM attempt_counters")
        .execute(pool)
        .await?;
    Ok(())
}
