//! Jobs that every instance runs once a minute.

use super::queue::purge_finished_jobs;
use crate::{
    account, auth, error::ApiResult, membership, photos, recruitments, reports, state::AppState,
};

/// Runs every job even if an earlier one fails, and returns the first error.
pub async fn run_scheduled_jobs(state: &AppState) -> ApiResult<()> {
    state.rate_limits.evict_idle_users();
    let results = [
        membership::run_scheduled_job(state).await,
        recruitments::run_scheduled_job(state).await,
        auth::purge_expired_codes(state).await,
        account::run_scheduled_job(state).await,
        reports::run_scheduled_job(state).await,
        purge_finished_jobs(state).await,
        photos::purge_photos(state).await,
    ];
    results.into_iter().collect()
}
