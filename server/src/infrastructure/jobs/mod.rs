//! Background jobs on apalis. Every job is idempotent, because delivery is at least once.

mod queue;
mod scheduled;
mod workers;

pub use queue::{Job, enqueue_job, enqueue_jobs};
pub use scheduled::run_scheduled_jobs;
pub use workers::run_workers;
