use std::time::Duration;

use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick, builder::schedule};
use apalis_postgres::{Config, PostgresStorage};
use chrono::Utc;
use uuid::Uuid;

use super::{
    queue::{QUEUE_NAME, QueuedJob, handle_job},
    run_scheduled_jobs,
};
use crate::state::AppState;

/// NOTIFY starts new jobs; polling starts delayed ones.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEATS_BEFORE_REQUEUE: usize = 6;
const JOB_CONCURRENCY: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// Runs the queue worker and the scheduler until shutdown.
pub async fn run_workers(state: AppState) {
    tokio::join!(
        supervise_worker(&state, || run_queue_worker(&state)),
        supervise_worker(&state, || run_scheduler(&state)),
    );
}

/// An apalis worker exits when a poll fails, as it does whenever the database connection drops.
async fn supervise_worker<F>(state: &AppState, run_worker: impl Fn() -> F)
where
    F: Future<Output = Result<(), WorkerError>>,
{
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_worker().await {
            tracing::warn!(%error, "job worker stopped; restarting");
            state
                .shutdown
                .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
                .await;
        }
    }
}

async fn run_queue_worker(state: &AppState) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEATS_BEFORE_REQUEUE);
    let storage = PostgresStorage::<QueuedJob>::new(&state.pool)
        .with_config(config)
        .with_pubsub()
        .poll_with_interval(POLL_INTERVAL);
    // The name is unique per start, so that the jobs of a failed start are requeued.
    WorkerBuilder::new(format!("queue-{}", Uuid::new_v4()))
        .backend(storage)
        .concurrency(JOB_CONCURRENCY)
        .data(state.clone())
        .build(handle_job)
        .run_until(wait_for_shutdown(state.clone()))
        .await
}

async fn run_scheduler(state: &AppState) -> Result<(), WorkerError> {
    let every_minute = schedule().each().minute().build();
    WorkerBuilder::new("scheduler")
        .backend(CronScheduler::new(every_minute).with_timezone(Utc))
        .concurrency(1)
        .data(state.clone())
        .build(handle_tick)
        .run_until(wait_for_shutdown(state.clone()))
        .await
}

async fn handle_tick(_: Tick<Utc>, state: Data<AppState>) -> Result<(), BoxDynError> {
    Ok(run_scheduled_jobs(&state).await?)
}

async fn wait_for_shutdown(state: AppState) -> Result<(), WorkerError> {
    state.shutdown.cancelled().await;
    Ok(())
}
