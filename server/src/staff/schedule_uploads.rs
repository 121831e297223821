//! Keeps an uploaded schedule between its preview and its import.

use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    audit_log::{Action, record_action},
    page::Outcome,
};
use crate::{
    error::{ApiError, ApiResult},
    fixtures::{self, ImportOptions, ImportReport, ParsedSchedule, ScheduleFileError},
    infrastructure::cpu_pool::run_cpu_task,
    state::AppState,
};

const UPLOAD_LIFETIME: TimeDelta = TimeDelta::days(1);

#[derive(Default)]
pub struct ScheduleUpload {
    pub file_name: String,
    pub content: Vec<u8>,
    pub season: Option<i32>,
    pub should_remove_missing: bool,
}

impl ScheduleUpload {
    pub async fn parse_schedule(&self) -> ApiResult<Result<ParsedSchedule, ScheduleFileError>> {
        let (content, season) = (self.content.clone(), self.season);
        run_cpu_task(move || fixtures::parse_schedule(&content, season)).await
    }
}

/// Also deletes expired uploads.
pub async fn store_upload(state: &AppState, upload: &ScheduleUpload) -> ApiResult<Uuid> {
    let upload_id = Uuid::new_v4();
    sqlx::query!(
        "WITH expired AS (DELETE FROM schedule_uploads WHERE created_at <= $7)
         INSERT INTO schedule_uploads (id, file_name, content, season, should_remove_missing, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        upload_id,
        upload.file_name,
        upload.content,
        upload.season,
        upload.should_remove_missing,
        state.now(),
        state.now() - UPLOAD_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(upload_id)
}

/// Returns the file's name and what importing it now would change.
pub async fn preview_upload(
    state: &AppState,
    upload_id: Uuid,
) -> ApiResult<(String, ImportReport)> {
    let mut connection = state.pool.acquire().await?;
    let upload = sqlx::query_as!(
        ScheduleUpload,
        "SELECT file_name, content, season, should_remove_missing FROM schedule_uploads WHERE id = $1",
        upload_id,
    );
    let upload = upload
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| ApiError::not_found("upload"))?;
    let report = run_import(state, &mut connection, &upload, true).await?;
    Ok((upload.file_name, report))
}

/// Imports the file only if it makes exactly the changes that `previewed_digest` was computed from.
pub async fn import_upload(
    state: &AppState,
    staff_id: Uuid,
    upload_id: Uuid,
    previewed_digest: &str,
) -> ApiResult<Outcome> {
    let mut transaction = state.pool.begin().await?;
    let upload = sqlx::query_as!(
        ScheduleUpload,
        "DELETE FROM schedule_uploads WHERE id = $1 RETURNING file_name, content, season, should_remove_missing",
        upload_id,
    );
    let Some(upload) = upload.fetch_optional(&mut *transaction).await? else {
        return Ok(Outcome::AlreadyHandled);
    };
    let report = run_import(state, &mut transaction, &upload, false).await?;
    if compute_change_digest(&report) != previewed_digest {
        return Ok(Outcome::PreviewOutdated);
    }
    let action = Action::ImportSchedule {
        file_name: upload.file_name,
        changes: report.changes,
    };
    record_action(&mut transaction, staff_id, None, &action, state.now()).await?;
    transaction.commit().await?;
    Ok(Outcome::Imported)
}

pub fn compute_change_digest(report: &ImportReport) -> String {
    let changes = serde_json::json!(report.changes).to_string();
    BASE64_URL_SAFE_NO_PAD.encode(digest(&SHA256, changes.as_bytes()))
}

async fn run_import(
    state: &AppState,
    connection: &mut PgConnection,
    upload: &ScheduleUpload,
    is_dry_run: bool,
) -> ApiResult<ImportReport> {
    // Only a file that parsed is stored.
    let schedule = upload.parse_schedule().await?.map_err(ApiError::internal)?;
    let options = ImportOptions {
        is_dry_run,
        should_remove_missing: upload.should_remove_missing,
    };
    fixtures::import_schedule(connection, &schedule, options, state.now()).await
}
