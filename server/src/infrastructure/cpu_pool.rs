//! Runs password hashing and image processing off the async runtime, with bounded concurrency.

use std::{sync::LazyLock, thread::available_parallelism};

use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Half of the cores, so that a burst of logins or uploads leaves the rest to chat.
static PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    Semaphore::new(available_parallelism().map_or(1, |cores| cores.get().div_ceil(2)))
});

pub async fn run_cpu_task<T: Send + 'static>(
    task: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    let permit = PERMITS.acquire().await.map_err(ApiError::internal)?;
    tokio::task::spawn_blocking(move || {
        // The permit moves in here because the task outlives a cancelled request.
        let _permit = permit;
        task()
    })
    .await
    .map_err(ApiError::internal)
}
