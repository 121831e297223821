//! Request id, timeout, access log, metrics and default response headers.

use std::time::{Duration, Instant};

use axum::{
    extract::{MatchedPath, Request},
    http::{
        HeaderValue,
        header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS},
    },
    middleware::Next,
    response::{IntoResponse, Response},
};
use tracing::Instrument;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};

/// Long enough for a photo upload over a congested mobile network.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

/// Logs the route template, never the URI: paths and queries carry photo keys and user text.
pub async fn trace_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let route = matched_path
        .as_ref()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::error_span!("request", request_id, method = %request.method(), route);

    let mut response = run_with_timeout(request, next)
        .instrument(span.clone())
        .await;

    let (status, elapsed) = (response.status(), started_at.elapsed());
    tracing::info!(parent: &span, status = status.as_u16(), elapsed_ms = elapsed.as_millis() as u64, "completed");
    metrics::histogram!("http_request_duration_seconds", "route" => route.to_owned(), "status" => status.as_str().to_owned())
        .record(elapsed);
    let headers = response.headers_mut();
    headers.insert(
        "x-request-id",
        HeaderValue::try_from(request_id).expect("a UUID is ASCII"),
    );
    headers.insert(X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff"));
    // A phone's HTTP cache would otherwise keep private responses on disk after sign-out.
    headers
        .entry(CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    response
}

async fn run_with_timeout(request: Request, next: Next) -> Response {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .unwrap_or_else(|_| {
            let message = format!("request did not complete within {REQUEST_TIMEOUT:?}");
            ApiError::new(ErrorCode::RequestTimeout, message).into_response()
        })
}
