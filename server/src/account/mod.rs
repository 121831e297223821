//! Operations on everything that one user has stored: deletion and export.

mod deletion;
mod export;
mod routes;
mod scheduled_deletions;

pub use routes::build_router;
pub use scheduled_deletions::{cancel_deletion, run_scheduled_job, schedule_deletion};
