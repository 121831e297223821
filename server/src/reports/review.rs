//! What the staff console reads.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{ReportReason, ReportState, ReportTargetType, Snapshot};
use crate::{auth::UserStatus, error::ApiResult, http::PAGE_QUERY_LIMIT};

const MAX_REPORTS_PER_TARGET: i64 = 5;

/// The queue's order: the most severe reason of a target, then its oldest report.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct QueueKey {
    pub reason: ReportReason,
    pub first_report_id: Uuid,
}

impl QueueKey {
    pub const MIN: Self = Self {
        reason: ReportReason::Minor,
        first_report_id: Uuid::nil(),
    };
}

/// The open reports of one target, with the history of its author.
pub struct QueueItem {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub reason: ReportReason,
    pub report_count: i64,
    pub first_report_id: Uuid,
    pub latest_report_id: Uuid,
    pub first_reported_at: DateTime<Utc>,
    pub author_id: Uuid,
    /// `None` after deletion.
    pub author_nickname: Option<String>,
    pub author_status: UserStatus,
    pub author_created_at: DateTime<Utc>,
    pub author_report_count: i64,
    pub author_actioned_count: i64,
    pub author_blocked_count: i64,
}

pub struct Report {
    pub id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub reporter_id: Uuid,
    /// `None` after deletion.
    pub reporter_nickname: Option<String>,
    pub reason: ReportReason,
    pub note: Option<String>,
    /// `None` after the purge.
    pub snapshot: Option<Json<Snapshot>>,
    pub state: ReportState,
    pub created_at: DateTime<Utc>,
}

pub async fn count_open_targets(connection: &mut PgConnection) -> ApiResult<i64> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(DISTINCT target_id) AS "count!" FROM reports WHERE state = 'open'"#
    );
    Ok(count.fetch_one(connection).await?)
}

pub async fn list_queue_items(
    connection: &mut PgConnection,
    after: QueueKey,
) -> ApiResult<Vec<QueueItem>> {
    let items = sqlx::query_as!(
        QueueItem,
        r#"WITH targets AS (
               SELECT target_type, target_id, author_id, min(reason) AS reason, count(*) AS report_count,
                      (array_agg(id ORDER BY id))[1] AS first_report_id,
                      (array_agg(id ORDER BY id DESC))[1] AS latest_report_id,
                      min(created_at) AS first_reported_at
               FROM reports WHERE state = 'open'
               GROUP BY target_type, target_id, author_id
           ), page AS (
               SELECT * FROM targets WHERE (reason, first_report_id) > ($1, $2)
               ORDER BY reason, first_report_id LIMIT $3
           )
           SELECT target_type AS "target_type!: ReportTargetType", target_id AS "target_id!",
                  reason AS "reason!: ReportReason", report_count AS "report_count!",
                  first_report_id AS "first_report_id!", latest_report_id AS "latest_report_id!",
                  first_reported_at AS "first_reported_at!", author_id AS "author_id!",
                  (SELECT nickname FROM profiles WHERE user_id = author_id) AS author_nickname,
                  users.status AS "author_status!: UserStatus", users.created_at AS "author_created_at!",
                  (SELECT count(*) FROM reports WHERE author_id = users.id) AS "author_report_count!",
                  (SELECT count(*) FROM reports WHERE author_id = users.id AND state = 'actioned')
                      AS "author_actioned_count!",
                  (SELECT count(*) FROM blocks WHERE blocked_id = users.id) AS "author_blocked_count!"
           FROM page JOIN users ON users.id = author_id
           ORDER BY reason, first_report_id"#,
        after.reason as ReportReason,
        after.first_report_id,
        PAGE_QUERY_LIMIT,
    );
    Ok(items.fetch_all(connection).await?)
}

/// The most severe open reports of each target, at most [`MAX_REPORTS_PER_TARGET`].
pub async fn list_open_reports(
    connection: &mut PgConnection,
    target_ids: &[Uuid],
) -> ApiResult<Vec<Report>> {
    let reports = sqlx::query_as!(
        Report,
        r#"SELECT id, target_type AS "target_type: _", target_id, reporter_id,
                  (SELECT nickname FROM profiles WHERE user_id = reporter_id) AS reporter_nickname,
                  reason AS "reason: _", note, snapshot AS "snapshot: _", state AS "state: _", created_at
           FROM unnest($1::uuid[]) requested_id, LATERAL (
               SELECT * FROM reports WHERE target_id = requested_id AND state = 'open'
               ORDER BY reason, id LIMIT $2
           ) report
           ORDER BY reason, id"#,
        target_ids,
        MAX_REPORTS_PER_TARGET,
    );
    Ok(reports.fetch_all(connection).await?)
}

/// Reports of a user and of their content in any state, newest first.
pub async fn list_author_reports(
    connection: &mut PgConnection,
    author_id: Uuid,
    before_id: Uuid,
) -> ApiResult<Vec<Report>> {
    let reports = sqlx::query_as!(
        Report,
        r#"SELECT id, target_type AS "target_type: _", target_id, reporter_id,
                  (SELECT nickname FROM profiles WHERE user_id = reporter_id) AS reporter_nickname,
                  reason AS "reason: _", note, snapshot AS "snapshot: _", state AS "state: _", created_at
           FROM reports WHERE author_id = $1 AND id < $2
           ORDER BY id DESC LIMIT $3"#,
        author_id,
        before_id,
        PAGE_QUERY_LIMIT,
    );
    Ok(reports.fetch_all(connection).await?)
}
