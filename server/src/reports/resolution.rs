//! Closes and reopens reports, and purges their snapshots after the retention period.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ReportState, ReportTarget, ReportTargetType, snapshot_photos::unlink_photos};
use crate::{error::ApiResult, state::AppState};

const SNAPSHOT_RETENTION: TimeDelta = TimeDelta::days(90);
const PURGE_BATCH_SIZE: i64 = 1000;

/// The target and the author of a report, while that report is open.
pub async fn find_open_target(
    connection: &mut PgConnection,
    report_id: Uuid,
) -> ApiResult<Option<(ReportTarget, Uuid)>> {
    let report = sqlx::query!(
        r#"SELECT target_type AS "target_type: ReportTargetType", target_id, author_id
           FROM reports WHERE id = $1 AND state = 'open'"#,
        report_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(report.map(|report| {
        (
            ReportTarget {
                target_type: report.target_type,
                target_id: report.target_id,
            },
            report.author_id,
        )
    }))
}

/// Closes `latest_report_id` and the earlier open reports of its target. Later ones stay open,
/// because the moderator has not seen them.
pub async fn resolve_reports(
    connection: &mut PgConnection,
    latest_report_id: Uuid,
    state: ReportState,
    staff_action_id: i64,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE reports SET state = $2, staff_action_id = $3, resolved_at = $4
         WHERE target_id = (SELECT target_id FROM reports WHERE id = $1) AND id <= $1 AND state = 'open'",
        latest_report_id,
        state as ReportState,
        staff_action_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Reopens the reports that the action closed, except those whose snapshot was purged.
pub async fn reopen_reports(connection: &mut PgConnection, staff_action_id: i64) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE reports SET state = 'open', staff_action_id = NULL, resolved_at = NULL
         WHERE staff_action_id = $1 AND snapshot IS NOT NULL",
        staff_action_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Purges expired snapshots. The report's reason and outcome remain as the author's history.
pub async fn run_scheduled_job(state: &AppState) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    // One instance at a time: two purges could each leave a shared photo to the other.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('purge_report_snapshots'))")
        .execute(&mut *transaction)
        .await?;
    let report_ids = sqlx::query_scalar!(
        "UPDATE reports SET snapshot = NULL, note = NULL
         WHERE id IN (
             SELECT id FROM reports WHERE resolved_at <= $1 AND snapshot IS NOT NULL LIMIT $2 FOR UPDATE
         )
         RETURNING id",
        state.now() - SNAPSHOT_RETENTION,
        PURGE_BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    unlink_photos(&mut transaction, &report_ids).await?;
    Ok(transaction.commit().await?)
}
