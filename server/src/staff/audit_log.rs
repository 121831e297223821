//! The record of every change that staff make.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    fixtures::FixtureChange,
    http::PAGE_QUERY_LIMIT,
    reports::{ReportReason, ReportTarget},
};

/// Each variant holds what its undo needs.
#[derive(Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Action {
    HideContent {
        target: ReportTarget,
    },
    HideProfile {
        content_id: Uuid,
    },
    SuspendUser {
        user_id: Uuid,
        reason: ReportReason,
    },
    ReinstateUser {
        user_id: Uuid,
        suspension_reason: String,
    },
    ScheduleDeletion {
        user_id: Uuid,
    },
    DismissReports {
        target: ReportTarget,
    },
    /// The content was already hidden, or its author already suspended or deleted.
    CloseReports {
        target: ReportTarget,
    },
    EditFixture {
        changes: Vec<FixtureChange>,
    },
    ImportSchedule {
        file_name: String,
        changes: Vec<FixtureChange>,
    },
}

impl Action {
    /// `None` when the order of undos does not matter, or the undo detects conflicts itself.
    pub fn build_state_key(&self) -> Option<String> {
        match self {
            Self::HideContent { target } => Some(format!("hidden:{}", target.target_id)),
            Self::SuspendUser { user_id, .. } | Self::ReinstateUser { user_id, .. } => {
                Some(format!("status:{user_id}"))
            }
            _ => None,
        }
    }
}

pub struct AuditEntry {
    pub id: i64,
    pub action: Json<Action>,
    pub staff_name: String,
    pub user_id: Option<Uuid>,
    pub user_nickname: Option<String>,
    pub created_at: DateTime<Utc>,
    pub undone_by_name: Option<String>,
    pub undone_at: Option<DateTime<Utc>>,
}

/// Returns the entry's id. `user_id` is the affected user.
pub async fn record_action(
    connection: &mut PgConnection,
    staff_id: Uuid,
    user_id: Option<Uuid>,
    action: &Action,
    now: DateTime<Utc>,
) -> ApiResult<i64> {
    let action_id = sqlx::query_scalar!(
        "INSERT INTO staff_actions (staff_id, action, user_id, state_key, created_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING id",
        staff_id,
        Json(action) as _,
        user_id,
        action.build_state_key(),
        now,
    );
    Ok(action_id.fetch_one(connection).await?)
}

/// The id of the newest entry that changed the same state as `action` and is not undone.
pub async fn find_effective_action(
    connection: &mut PgConnection,
    action: &Action,
) -> ApiResult<Option<i64>> {
    let action_id = sqlx::query_scalar!(
        "SELECT max(id) FROM staff_actions WHERE state_key = $1 AND undone_at IS NULL",
        action.build_state_key(),
    );
    Ok(action_id.fetch_one(connection).await?)
}

/// Newest first, optionally only the entries that affect one user.
pub async fn list_entries(
    connection: &mut PgConnection,
    user_id: Option<Uuid>,
    before_id: i64,
) -> ApiResult<Vec<AuditEntry>> {
    // Exactly one branch of the UNION runs, and each has its own index.
    let entries = sqlx::query_as!(
        AuditEntry,
        r#"SELECT entry.id AS "id!", action AS "action!: _", staff.name AS "staff_name!", user_id AS "user_id?",
                  (SELECT nickname FROM profiles WHERE user_id = entry.user_id) AS user_nickname,
                  entry.created_at AS "created_at!", undone_at AS "undone_at?",
                  (SELECT name FROM staff_accounts WHERE id = undone_by) AS undone_by_name
           FROM (
               (SELECT * FROM staff_actions WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3)
               UNION ALL
               (SELECT * FROM staff_actions WHERE $1 IS NULL AND id < $2 ORDER BY id DESC LIMIT $3)
           ) entry JOIN staff_accounts staff ON staff.id = staff_id
           ORDER BY entry.id DESC"#,
        user_id,
        before_id,
        PAGE_QUERY_LIMIT,
    );
    Ok(entries.fetch_all(connection).await?)
}
