use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ReportReason, ReportTarget, ReportTargetType, Snapshot,
    snapshot::capture_snapshot,
    snapshot_photos::{copy_photos, link_photos},
};
use crate::{
    blocks, error::ApiResult, ledger, state::AppState, text::parse_optional_text,
    validation::validate_field,
};

const MAX_NOTE_LENGTH: usize = 500;

#[derive(Deserialize, ToSchema)]
pub struct ReportDetails {
    pub reason: ReportReason,
    /// At most 500 graphemes.
    pub note: Option<String>,
    /// Blocks the author in the same transaction.
    #[serde(default)]
    pub should_block: bool,
}

struct NewReport {
    reporter_id: Uuid,
    target: ReportTarget,
    reason: ReportReason,
    note: Option<String>,
    snapshot: Snapshot,
}

/// Returns the report's id. Repeating an open report with the same content returns the original.
pub async fn submit_report(
    state: &AppState,
    reporter_id: Uuid,
    target: ReportTarget,
    details: ReportDetails,
) -> ApiResult<Uuid> {
    let note = validate_field(
        "note",
        parse_optional_text(details.note.as_deref(), MAX_NOTE_LENGTH),
    )?;
    let now = state.now();

    let mut transaction = state.pool.begin().await?;
    let (author_id, mut snapshot) =
        capture_snapshot(&mut transaction, reporter_id, target, now).await?;
    let storage = state.services.photo_storage.as_ref();
    snapshot.photo_ids = copy_photos(&mut transaction, storage, &snapshot.photo_ids).await?;
    // Locked after the copy, so that slow photo storage blocks neither user's writes.
    ledger::lock_users(&mut transaction, &[reporter_id, author_id]).await?;

    let report = NewReport {
        reporter_id,
        target,
        reason: details.reason,
        note,
        snapshot,
    };
    let report_id = match find_duplicate(&mut transaction, &report).await? {
        Some(report_id) => report_id,
        None => insert_report(&mut transaction, &report, author_id, now).await?,
    };
    if details.should_block {
        blocks::block_user(&mut transaction, reporter_id, author_id, now).await?;
    }
    transaction.commit().await?;
    Ok(report_id)
}

async fn find_duplicate(
    connection: &mut PgConnection,
    report: &NewReport,
) -> ApiResult<Option<Uuid>> {
    let report_id = sqlx::query_scalar!(
        "SELECT id FROM reports
         WHERE reporter_id = $1 AND target_id = $2 AND state = 'open'
             AND reason = $3 AND note IS NOT DISTINCT FROM $4 AND snapshot = $5",
        report.reporter_id,
        report.target.target_id,
        report.reason as ReportReason,
        report.note,
        Json(&report.snapshot) as _,
    );
    Ok(report_id.fetch_optional(connection).await?)
}

async fn insert_report(
    connection: &mut PgConnection,
    report: &NewReport,
    author_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let report_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO reports (id, reporter_id, target_type, target_id, author_id, reason, note, snapshot, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        report_id,
        report.reporter_id,
        report.target.target_type as ReportTargetType,
        report.target.target_id,
        author_id,
        report.reason as ReportReason,
        report.note,
        Json(&report.snapshot) as _,
        now,
    )
    .execute(&mut *connection)
    .await?;
    link_photos(connection, report_id, &report.snapshot.photo_ids).await?;
    Ok(report_id)
}
