//! Reports of users and content, with a snapshot of what the reporter saw.

mod ended_conversations;
mod report;
mod resolution;
mod review;
mod routes;
mod snapshot;
mod snapshot_photos;
mod submission;

pub use ended_conversations::{
    can_report_user, delete_user_data, end_conversations, resume_conversation,
};
pub use report::{ReportReason, ReportState, ReportTarget, ReportTargetType};
pub use resolution::{find_open_target, reopen_reports, resolve_reports, run_scheduled_job};
pub use review::{
    QueueItem, QueueKey, Report, count_open_targets, list_author_reports, list_open_reports,
    list_queue_items,
};
pub use routes::build_router;
pub use snapshot::Snapshot;
pub use snapshot_photos::find_snapshot_photo;
pub use submission::{ReportDetails, submit_report};
