//! Jobs that a transaction enqueues.

use std::time::Duration;

use apalis::prelude::{BoxDynError, Data, TaskBuilder};
use apalis_postgres::{PgTask, queries::push_tasks};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use crate::{
    auth::{self, CodeMailJob, NoticeMailJob},
    error::{ApiError, ApiResult},
    notifications::{self, PushJob},
    photos,
    state::AppState,
};

pub(super) const QUEUE_NAME: &str = "tonaseki";
/// Retry delays double from 2 s, so the last retry runs about 2 hours after the first failure.
const MAX_RETRY_COUNT: u32 = 12;

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Job {
    SendCodeMail(CodeMailJob),
    SendNoticeMail(NoticeMailJob),
    SendPush(PushJob),
    PurgePhotos,
}

#[derive(Serialize, Deserialize)]
pub(super) struct QueuedJob {
    job: Job,
    retry_count: u32,
}

/// The job runs only if the caller's transaction commits.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> ApiResult<()> {
    enqueue_jobs(connection, vec![job]).await
}

/// Like [`enqueue_job`], in one statement however many jobs there are.
pub async fn enqueue_jobs(connection: &mut PgConnection, jobs: Vec<Job>) -> ApiResult<()> {
    if jobs.is_empty() {
        return Ok(());
    }
    let queued_jobs = jobs.into_iter().map(|job| QueuedJob {
        job,
        retry_count: 0,
    });
    push_jobs(connection, queued_jobs.collect()).await
}

async fn push_jobs(connection: &mut PgConnection, queued_jobs: Vec<QueuedJob>) -> ApiResult<()> {
    let tasks = queued_jobs
        .iter()
        .map(build_task)
        .collect::<ApiResult<_>>()?;
    push_tasks(connection, QUEUE_NAME, tasks)
        .await
        .map_err(|error| ApiError::unavailable("job queue", error))
}

fn build_task(queued: &QueuedJob) -> ApiResult<PgTask> {
    let payload = serde_json::to_vec(queued).map_err(ApiError::internal)?;
    // A user is waiting for a code, so it goes ahead of a backlog of pushes.
    let priority = usize::from(matches!(queued.job, Job::SendCodeMail(_)));
    let mut task = TaskBuilder::new(payload).priority(priority);
    if queued.retry_count > 0 {
        task = task.run_after(Duration::from_secs(1 << queued.retry_count));
    }
    Ok(task.build())
}

/// apalis refetches a failed task without a delay, so a failure enqueues a delayed copy instead.
pub(super) async fn handle_job(
    queued: QueuedJob,
    state: Data<AppState>,
) -> Result<(), BoxDynError> {
    let QueuedJob { job, retry_count } = queued;
    let Err(error) = run_job(&state, &job).await else {
        return Ok(());
    };
    metrics::counter!("job_failures_total").increment(1);
    if retry_count == MAX_RETRY_COUNT {
        tracing::error!(%error, retry_count, "job abandoned");
        return Ok(());
    }
    let retry = QueuedJob {
        job,
        retry_count: retry_count + 1,
    };
    Ok(push_jobs(&mut *state.pool.acquire().await?, vec![retry]).await?)
}

async fn run_job(state: &AppState, job: &Job) -> ApiResult<()> {
    match job {
        Job::SendCodeMail(job) => auth::send_code_mail(state, job).await,
        Job::SendNoticeMail(job) => auth::send_notice_mail(state, job).await,
        Job::SendPush(job) => notifications::send_push(state, job).await,
        Job::PurgePhotos => photos::purge_photos(state).await,
    }
}

/// Mail jobs hold an address, so finished rows are not kept.
pub(super) async fn purge_finished_jobs(state: &AppState) -> ApiResult<()> {
    // Unchecked: the apalis schema is not part of the migrations that queries are checked against.
    sqlx::query(
        "DELETE FROM apalis.jobs
         WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts)",
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
