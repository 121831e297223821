//! The staff console: server-rendered pages under `/staff`, with their own accounts and sessions.

mod accounts;
mod audit_log;
mod import_labels;
mod labels;
mod moderation;
mod page;
mod pages;
mod router;
mod schedule_uploads;
mod sessions;
mod suspension_messages;
mod undo;
mod user_lookup;
mod user_status;

pub use accounts::{CreateStaffArguments, create_staff_account, run_create_staff_command};
pub use router::build_router;
