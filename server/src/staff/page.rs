//! What all console pages share: the layout's data, the result banner and the error page.

use askama::Template;
use axum::{
    extract::FromRequestParts,
    http::{StatusCode, header::CONTENT_TYPE, request::Parts},
    response::{Html, IntoResponse, Redirect, Response},
};
use serde::{Deserialize, Serialize};

use super::{labels::Label, sessions::Staff};
use crate::{
    error::{ApiError, ApiResult},
    http::Query,
    reports,
    state::AppState,
};

/// The result of a form submission. It reaches the next page as `?outcome=`.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Outcome {
    Hidden,
    Suspended,
    Reinstated,
    DeletionScheduled,
    Dismissed,
    Closed,
    Undone,
    FixtureSaved,
    Imported,
    Unchanged,
    AlreadyHandled,
    Superseded,
    InvalidStartTime,
    PreviewOutdated,
}

impl Outcome {
    pub fn is_refusal(self) -> bool {
        matches!(
            self,
            Self::AlreadyHandled
                | Self::Superseded
                | Self::InvalidStartTime
                | Self::PreviewOutdated
        )
    }

    /// `query` is the page's other parameters, already percent-encoded.
    pub fn redirect_to(self, path: &str, query: Option<&str>) -> Redirect {
        let separator = if query.is_some() { "&" } else { "" };
        Redirect::to(&format!(
            "{path}?outcome={}{separator}{}",
            format_form_value(&self),
            query.unwrap_or_default()
        ))
    }
}

/// The data of `layout.html`. Extracting it requires a staff session.
pub struct Layout {
    pub staff_name: String,
    pub open_target_count: i64,
    pub outcome: Option<Outcome>,
    /// The page's own `?cursor=`, as the query string of its forms, so that they return to it.
    pub cursor_query: String,
}

#[derive(Deserialize)]
struct LayoutQuery {
    outcome: Option<Outcome>,
    cursor: Option<String>,
}

impl FromRequestParts<AppState> for Layout {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let staff = Staff::from_request_parts(parts, state).await?;
        let Query(LayoutQuery { outcome, cursor }) =
            Query::from_request_parts(parts, state).await?;
        Ok(Self {
            staff_name: staff.name,
            open_target_count: reports::count_open_targets(&mut *state.pool.acquire().await?)
                .await?,
            outcome,
            cursor_query: cursor
                .map(|cursor| format!("?cursor={cursor}"))
                .unwrap_or_default(),
        })
    }
}

/// The serde name of a unit variant, which is what a form or a query string carries.
pub fn format_form_value(variant: &impl Serialize) -> String {
    serde_json::json!(variant)
        .as_str()
        .unwrap_or_default()
        .to_owned()
}

pub fn render_page(template: &impl Template) -> ApiResult<Html<String>> {
    Ok(Html(template.render().map_err(ApiError::internal)?))
}

#[derive(Template)]
#[template(path = "staff/error.html")]
struct ErrorPage {
    status: StatusCode,
}

/// Replaces the JSON or plain-text error of a handler, an extractor or the CSRF check with the
/// error page, or with a redirect to sign-in when there is no session.
pub async fn render_error_response(response: Response) -> Response {
    let status = response.status();
    let content_type = response.headers().get(CONTENT_TYPE);
    let is_page = content_type.is_some_and(|value| value.as_bytes().starts_with(b"text/html"));
    if is_page || status < StatusCode::BAD_REQUEST {
        response
    } else if status == StatusCode::UNAUTHORIZED {
        Redirect::to("/staff/login").into_response()
    } else {
        (status, render_page(&ErrorPage { status })).into_response()
    }
}
