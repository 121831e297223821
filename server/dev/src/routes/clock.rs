use axum::{Extension, Router, routing::get};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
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
    dev.clock.set_time(time.now);
    dev.clock.save(&dev.app.pool).await?;
    run_scheduled_jobs(&dev.app).await?;
    Ok(Json(time))
}
