mod ended_conversations;
mod snapshots;
mod submission;
pub mod support;
