use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target_type", rename_all = "snake_case")]
pub enum ReportTargetType {
    User,
    Post,
    Comment,
    Message,
    Recruitment,
}

/// Most severe first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Minor,
    Threat,
    Sexual,
    Harassment,
    Impersonation,
    TicketResale,
    Spam,
    Other,
}

impl ReportReason {
    pub const ALL: [Self; 8] = [
        Self::Minor,
        Self::Threat,
        Self::Sexual,
        Self::Harassment,
        Self::Impersonation,
        Self::TicketResale,
        Self::Spam,
        Self::Other,
    ];
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "report_state", rename_all = "snake_case")]
pub enum ReportState {
    Open,
    Actioned,
    Dismissed,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct ReportTarget {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
}
