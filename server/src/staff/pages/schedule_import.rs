use askama::Template;
use axum::{
    Form,
    extract::{Multipart, State, multipart::MultipartError},
    http::StatusCode,
    response::{Html, IntoResponse, Redirect, Response},
};
use chrono::NaiveDate;
use serde::Deserialize;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    fixtures::{ImportReport, check_supported_date},
    http::Path,
    staff::{
        import_labels::list_error_lines,
        labels::{Label, format_matchup},
        page::{Layout, Outcome, render_page},
        schedule_uploads::{
            ScheduleUpload, compute_change_digest, import_upload, preview_upload, store_upload,
        },
        sessions::Staff,
    },
    state::AppState,
    text::{build_lookup_key, parse_text},
};

const MAX_FILE_NAME_LENGTH: usize = 255;

#[derive(Template)]
#[template(path = "staff/import_form.html")]
struct ImportFormPage {
    layout: Layout,
    form: UploadForm,
    problems: Vec<String>,
}

#[derive(Template)]
#[template(path = "staff/import_preview.html")]
struct ImportPreviewPage {
    layout: Layout,
    upload_id: Uuid,
    file_name: String,
    change_digest: String,
    report: ImportReport,
}

#[derive(Default)]
struct UploadForm {
    upload: ScheduleUpload,
    season_input: String,
}

#[derive(Deserialize)]
pub struct ApplyForm {
    change_digest: String,
}

pub async fn show_form(layout: Layout) -> ApiResult<Html<String>> {
    render_page(&ImportFormPage {
        layout,
        form: UploadForm::default(),
        problems: Vec::new(),
    })
}

/// Redirects to the preview, or shows the form again with every problem of the file.
pub async fn upload_schedule(
    State(state): State<AppState>,
    layout: Layout,
    multipart: Multipart,
) -> ApiResult<Response> {
    let form = match read_upload_form(multipart).await {
        Ok(form) => form,
        Err(error) => return Ok(error.into_response()),
    };
    let problems = if !form.season_input.is_empty() && form.upload.season.is_none() {
        vec!["シーズンは 2027 のように西暦4桁で入力してください。".to_owned()]
    } else if let Err(error) = form.upload.parse_schedule().await? {
        list_error_lines(&error)
    } else {
        let upload_id = store_upload(&state, &form.upload).await?;
        return Ok(Redirect::to(&format!("/staff/imports/{upload_id}")).into_response());
    };
    let page = render_page(&ImportFormPage {
        layout,
        form,
        problems,
    })?;
    Ok((StatusCode::UNPROCESSABLE_ENTITY, page).into_response())
}

pub async fn show_preview(
    State(state): State<AppState>,
    layout: Layout,
    Path(upload_id): Path<Uuid>,
) -> ApiResult<Html<String>> {
    let (file_name, report) = preview_upload(&state, upload_id).await?;
    let change_digest = compute_change_digest(&report);
    render_page(&ImportPreviewPage {
        layout,
        upload_id,
        file_name,
        change_digest,
        report,
    })
}

pub async fn apply_upload(
    State(state): State<AppState>,
    staff: Staff,
    Path(upload_id): Path<Uuid>,
    Form(form): Form<ApplyForm>,
) -> ApiResult<Redirect> {
    let outcome = import_upload(&state, staff.id, upload_id, &form.change_digest).await?;
    Ok(match outcome {
        Outcome::PreviewOutdated => {
            outcome.redirect_to(&format!("/staff/imports/{upload_id}"), None)
        }
        _ => outcome.redirect_to("/staff/fixtures", None),
    })
}

async fn read_upload_form(mut multipart: Multipart) -> Result<UploadForm, MultipartError> {
    let mut form = UploadForm::default();
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("file") => {
                let file_name = parse_text(
                    field.file_name().unwrap_or_default(),
                    0..=MAX_FILE_NAME_LENGTH,
                );
                form.upload.file_name = file_name.unwrap_or_default();
                form.upload.content = field.bytes().await?.into();
            }
            Some("season") => {
                form.season_input = build_lookup_key(&field.text().await?);
                let year = form.season_input.trim_end_matches('年').parse().ok();
                form.upload.season = year.filter(|&year| is_supported_year(year));
            }
            Some("should_remove_missing") => form.upload.should_remove_missing = true,
            _ => {}
        }
    }
    Ok(form)
}

fn is_supported_year(year: i32) -> bool {
    NaiveDate::from_yo_opt(year, 1).is_some_and(|date| check_supported_date(date).is_ok())
}
