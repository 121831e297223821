//! What all console pages share: the layout's data, the result banner and the error page.

use askama::Template;
use axum::{
    extract::{FromRequest, FromRequestParts, multipart::MultipartError, rejection::FormRejection},
    http::{StatusCode, request::Parts},
    response::{Html, IntoResponse, Redirect, Response},
};
use serde::{Deserialize, Serialize};

use super::{labels::Label, sessions::Staff};
use crate::{
    error::{ApiError, ErrorCode},
    http::Query,
    reports,
    state::AppState,
};

pub type PageResult<T = Html<String>> = Result<T, PageError>;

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
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> PageResult<Self> {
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

/// `axum::Form`, rejecting with the error page.
#[derive(FromRequest)]
#[from_request(via(axum::Form), rejection(PageError))]
pub struct Form<T>(pub T);

/// The serde name of a unit variant, which is what a form or a query string carries.
pub fn format_form_value(variant: &impl Serialize) -> String {
    serde_json::json!(variant)
        .as_str()
        .unwrap_or_default()
        .to_owned()
}

pub fn render_page(template: &impl Template) -> PageResult {
    Ok(Html(template.render().map_err(ApiError::internal)?))
}

/// Responds with the error page, or with a redirect to sign-in when there is no session.
pub struct PageError(ErrorCode);

#[derive(Template)]
#[template(path = "staff/error.html")]
struct ErrorPage {
    code: ErrorCode,
}

impl From<ApiError> for PageError {
    fn from(error: ApiError) -> Self {
        Self(error.code)
    }
}

impl From<sqlx::Error> for PageError {
    fn from(error: sqlx::Error) -> Self {
        ApiError::from(error).into()
    }
}

impl From<FormRejection> for PageError {
    fn from(rejection: FormRejection) -> Self {
        Self::from_rejection_status(rejection.status())
    }
}

impl From<MultipartError> for PageError {
    fn from(error: MultipartError) -> Self {
        Self::from_rejection_status(error.status())
    }
}

impl PageError {
    fn from_rejection_status(status: StatusCode) -> Self {
        Self(match status {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            _ => ErrorCode::ValidationFailed,
        })
    }
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        let Self(code) = self;
        if code == ErrorCode::Unauthenticated {
            return Redirect::to("/staff/login").into_response();
        }
        let page = ErrorPage { code }
            .render()
            .map(Html)
            .map_err(ApiError::internal);
        (code.get_http_status(), page).into_response()
    }
}
