use askama::Template;
use axum::{
    Form,
    extract::{RawQuery, State},
    http::header::CONTENT_TYPE,
    response::{Html, IntoResponse, Redirect},
};
use serde::Deserialize;
use uuid::Uuid;

use crate::{
    auth::UserStatus,
    error::{ApiError, ApiResult},
    http::{Page, Pager, Path},
    reports::{self, QueueItem, QueueKey, Report, ReportReason, ReportTargetType},
    staff::{
        labels::{Label, Tone},
        moderation::{Decision, decide_reports},
        page::{Layout, format_form_value, render_page},
        sessions::Staff,
    },
    state::AppState,
};

#[derive(Template)]
#[template(path = "staff/queue.html")]
struct QueuePage {
    layout: Layout,
    page: Page<QueueCard>,
}

struct QueueCard {
    item: QueueItem,
    /// Reports with an identical snapshot are in one group, which shows it once.
    report_groups: Vec<Vec<Report>>,
    omitted_report_count: i64,
}

impl QueueCard {
    fn new(item: QueueItem, reports: Vec<Report>) -> Self {
        let omitted_report_count = item.report_count - reports.len() as i64;
        let mut report_groups: Vec<Vec<Report>> = Vec::new();
        for report in reports {
            match report_groups
                .iter_mut()
                .find(|group| group[0].snapshot == report.snapshot)
            {
                Some(group) => group.push(report),
                None => report_groups.push(vec![report]),
            }
        }
        Self {
            item,
            report_groups,
            omitted_report_count,
        }
    }
}

#[derive(Deserialize)]
pub struct SuspensionForm {
    pub reason: ReportReason,
}

pub async fn show_queue(
    State(state): State<AppState>,
    layout: Layout,
    pager: Pager,
) -> ApiResult<Html<String>> {
    let after = pager.decode_cursor()?.unwrap_or(QueueKey::MIN);
    let mut connection = state.pool.acquire().await?;
    let items = reports::list_queue_items(&mut connection, after).await?;
    let target_ids: Vec<Uuid> = items.iter().map(|item| item.target_id).collect();
    let mut reports = reports::list_open_reports(&mut connection, &target_ids).await?;
    let page = pager.build_page(
        items,
        |item| QueueKey {
            reason: item.reason,
            first_report_id: item.first_report_id,
        },
        |item| {
            let item_reports = reports
                .extract_if(.., |report| report.target_id == item.target_id)
                .collect();
            QueueCard::new(item, item_reports)
        },
    );
    render_page(&QueuePage { layout, page })
}

pub async fn hide_content(
    State(state): State<AppState>,
    staff: Staff,
    Path(report_id): Path<Uuid>,
    query: RawQuery,
) -> ApiResult<Redirect> {
    submit_decision(&state, &staff, report_id, Decision::Hide, query).await
}

pub async fn suspend_author(
    State(state): State<AppState>,
    staff: Staff,
    Path(report_id): Path<Uuid>,
    query: RawQuery,
    Form(form): Form<SuspensionForm>,
) -> ApiResult<Redirect> {
    submit_decision(
        &state,
        &staff,
        report_id,
        Decision::Suspend(form.reason),
        query,
    )
    .await
}

pub async fn dismiss_reports(
    State(state): State<AppState>,
    staff: Staff,
    Path(report_id): Path<Uuid>,
    query: RawQuery,
) -> ApiResult<Redirect> {
    submit_decision(&state, &staff, report_id, Decision::Dismiss, query).await
}

async fn submit_decision(
    state: &AppState,
    staff: &Staff,
    report_id: Uuid,
    decision: Decision,
    RawQuery(query): RawQuery,
) -> ApiResult<Redirect> {
    let outcome = decide_reports(state, staff.id, report_id, decision).await?;
    Ok(outcome.redirect_to("/staff/reports", query.as_deref()))
}

pub async fn download_snapshot_photo(
    State(state): State<AppState>,
    _: Staff,
    Path(photo_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = reports::find_snapshot_photo(&mut *state.pool.acquire().await?, photo_id).await?;
    Ok((
        [(CONTENT_TYPE, "image/jpeg")],
        jpeg.ok_or_else(|| ApiError::not_found("photo"))?,
    ))
}
