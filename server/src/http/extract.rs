//! Replacements for axum's extractors that reject with an [`ApiError`].

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request, rejection::BytesRejection},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};

use crate::error::{ApiError, ErrorCode, FieldErrorCode};

pub struct Json<T>(pub T);
pub struct Query<T>(pub T);
pub struct Path<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(map_body_rejection)?;
        let mut deserializer = serde_json::Deserializer::from_slice(&body);
        let value = serde_path_to_error::deserialize(&mut deserializer).map_err(map_json_error)?;
        deserializer.end().map_err(build_malformed_error)?;
        Ok(Self(value))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, ApiError> {
        axum::extract::Query::try_from_uri(&parts.uri)
            .map(|query| Self(query.0))
            .map_err(|rejection| ApiError::new(ErrorCode::ValidationFailed, rejection.body_text()))
    }
}

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self, ApiError> {
        axum::extract::Path::from_request_parts(parts, state)
            .await
            .map(|path| Self(path.0))
            .map_err(|rejection| ApiError::new(ErrorCode::NotFound, rejection.body_text()))
    }
}

pub fn map_body_rejection(rejection: BytesRejection) -> ApiError {
    let code = match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        _ => ErrorCode::MalformedRequest,
    };
    ApiError::new(code, rejection.body_text())
}

fn map_json_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    if !error.inner().is_data() {
        return build_malformed_error(error.into_inner());
    }
    // serde's message can quote the submitted value, so only a missing field's name is taken from it.
    let cause = error.inner().to_string();
    let missing_field = cause
        .strip_prefix("missing field `")
        .and_then(|remainder| remainder.split('`').next());
    match (error.path().iter().next(), missing_field) {
        (Some(field), _) => ApiError::invalid_field(
            &field.to_string(),
            FieldErrorCode::Invalid,
            format!("{} has the wrong type or an unknown value", error.path()),
        ),
        (None, Some(field)) => ApiError::invalid_field(
            field,
            FieldErrorCode::Required,
            format!("{field} is required"),
        ),
        (None, None) => ApiError::new(
            ErrorCode::ValidationFailed,
            "body does not match the request schema",
        ),
    }
}

fn build_malformed_error(error: serde_json::Error) -> ApiError {
    ApiError::new(
        ErrorCode::MalformedRequest,
        format!("body is not valid JSON: {error}"),
    )
}
