//! The error type shared by HTTP responses and WebSocket frames.

use std::{collections::BTreeMap, time::Duration};

use axum::{
    Json,
    http::{StatusCode, header::RETRY_AFTER},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Stable error identifier. The app translates by this value.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthenticated,
    InvalidCredentials,
    InsufficientLikes,
    MembershipRequired,
    AccountSuspended,
    ProfileRequired,
    Forbidden,
    WomenOnly,
    RecipientRestricted,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    EmailAlreadyRegistered,
    AlreadyLiked,
    CostChanged,
    PlanAlreadyExists,
    PlanReadOnly,
    FixturePostponed,
    OwnRecruitment,
    AlreadyApplied,
    RecruitmentFull,
    RecruitmentClosed,
    ApplicationNotPending,
    PurchaseOwnedByAnotherAccount,
    Conflict,
    PayloadTooLarge,
    ValidationFailed,
    InvalidPhoto,
    InvalidPurchase,
    RateLimited,
    InternalError,
    PurchasesUnavailable,
    ServiceUnavailable,
}

impl ErrorCode {
    pub fn get_http_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            MalformedRequest => StatusCode::BAD_REQUEST,
            Unauthenticated | InvalidCredentials => StatusCode::UNAUTHORIZED,
            InsufficientLikes | MembershipRequired => StatusCode::PAYMENT_REQUIRED,
            AccountSuspended | ProfileRequired | Forbidden | WomenOnly | RecipientRestricted => {
                StatusCode::FORBIDDEN
            }
            NotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            EmailAlreadyRegistered
            | AlreadyLiked
            | CostChanged
            | PlanAlreadyExists
            | PlanReadOnly
            | FixturePostponed
            | OwnRecruitment
            | AlreadyApplied
            | RecruitmentFull
            | RecruitmentClosed
            | ApplicationNotPending
            | PurchaseOwnedByAnotherAccount
            | Conflict => StatusCode::CONFLICT,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            ValidationFailed | InvalidPhoto | InvalidPurchase => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            PurchasesUnavailable | ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// Why one request field was rejected.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooShort,
    TooLong,
    TooMany,
    Invalid,
    OutOfRange,
    InvalidEmail,
    InvalidCode,
    IncorrectPassword,
    AdultConfirmationRequired,
    Underage,
    GenderChangeTooSoon,
    PastDate,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[error("{code:?}: {message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical description for developers; never shown to users.
    pub message: String,
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, FieldErrorCode>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub retry_after_seconds: Option<u64>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field_errors: BTreeMap::new(),
            retry_after_seconds: None,
        }
    }

    /// The same error for a missing resource and for one the viewer may not see.
    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_field(field: &str, code: FieldErrorCode, message: impl Into<String>) -> Self {
        Self {
            field_errors: BTreeMap::from([(field.to_owned(), code)]),
            ..Self::new(ErrorCode::ValidationFailed, message)
        }
    }

    pub fn rate_limited(limit_name: &str, retry_after: Duration) -> Self {
        let seconds = retry_after.as_secs_f64().ceil().max(1.0) as u64;
        let message = format!("{limit_name} limit exceeded; retry after {seconds} s");
        Self {
            retry_after_seconds: Some(seconds),
            ..Self::new(ErrorCode::RateLimited, message)
        }
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!(cause = format!("{cause:#}"), "internal error");
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    /// Logs `cause` and reports that the dependency is temporarily unavailable.
    pub fn unavailable(dependency_name: &str, cause: impl std::fmt::Display) -> Self {
        let message = format!("{dependency_name} is unavailable");
        tracing::warn!(cause = format!("{cause:#}"), "{message}");
        Self::new(ErrorCode::ServiceUnavailable, message)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code());
        let sql_state_class = sql_state.as_deref().and_then(|code| code.get(..2));
        match (&error, sql_state_class) {
            // 08: connection exception, 40: transaction rollback, 53: insufficient resources,
            // 57: operator intervention.
            (sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed, _)
            | (_, Some("08" | "40" | "53" | "57")) => Self::unavailable("database", &error),
            _ => Self::internal(&error),
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(RETRY_AFTER, seconds)]);
        (self.code.get_http_status(), retry_after, Json(self)).into_response()
    }
}
