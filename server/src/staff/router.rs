use axum::{
    Router,
    extract::DefaultBodyLimit,
    http::header::{CACHE_CONTROL, CONTENT_SECURITY_POLICY, CONTENT_TYPE, REFERRER_POLICY},
    middleware::map_response,
    response::{IntoResponse, Redirect, Response},
    routing::{MethodRouter, get, post},
};
use tower_http::csrf::CsrfLayer;

use super::{
    page::render_error_response,
    pages::{audit_log, fixtures, login, queue, schedule_import, users},
};
use crate::{fixtures::MAX_SCHEDULE_FILE_BYTES, state::AppState};

/// No script at all, and nothing from another origin.
const CONTENT_POLICY: &str = "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; \
                              form-action 'self'; base-uri 'none'; frame-ancestors 'none'";
/// Leaves room for the multipart framing, so that the importer reports an oversized file.
const MAX_UPLOAD_BYTES: usize = 2 * MAX_SCHEDULE_FILE_BYTES;

pub fn build_router() -> Router<AppState> {
    let redirect_to_queue = get(async || Redirect::to("/staff/reports"));
    Router::new()
        .route("/staff", redirect_to_queue.clone())
        .route("/staff/", redirect_to_queue)
        .route("/staff/login", get(login::show_form).post(login::sign_in))
        .route("/staff/logout", post(login::sign_out))
        .route("/staff/reports", get(queue::show_queue))
        .route("/staff/reports/{report_id}/hide", post(queue::hide_content))
        .route(
            "/staff/reports/{report_id}/suspend",
            post(queue::suspend_author),
        )
        .route(
            "/staff/reports/{report_id}/dismiss",
            post(queue::dismiss_reports),
        )
        .route(
            "/staff/photos/{photo_id}",
            get(queue::download_snapshot_photo),
        )
        .route("/staff/actions", get(audit_log::show_audit_log))
        .route(
            "/staff/actions/{action_id}/undo",
            post(audit_log::undo_action),
        )
        .route("/staff/users", get(users::search_users))
        .route("/staff/users/{user_id}", get(users::show_user))
        .route("/staff/users/{user_id}/suspend", post(users::suspend_user))
        .route(
            "/staff/users/{user_id}/reinstate",
            post(users::reinstate_user),
        )
        .route(
            "/staff/users/{user_id}/deletion",
            post(users::schedule_deletion),
        )
        .route("/staff/fixtures", get(fixtures::show_week))
        .route(
            "/staff/fixtures/{fixture_id}/start-time",
            post(fixtures::save_start_time),
        )
        .route(
            "/staff/fixtures/{fixture_id}/status",
            post(fixtures::save_status),
        )
        .route(
            "/staff/imports",
            get(schedule_import::show_form)
                .post(schedule_import::upload_schedule)
                .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES)),
        )
        .route(
            "/staff/imports/{upload_id}",
            get(schedule_import::show_preview).post(schedule_import::apply_upload),
        )
        .layer(CsrfLayer::new())
        .layer(map_response(render_error_response))
        .layer(map_response(add_security_headers))
        .merge(build_asset_router())
}

async fn add_security_headers(response: Response) -> impl IntoResponse {
    let headers = [
        (CONTENT_SECURITY_POLICY, CONTENT_POLICY),
        (CACHE_CONTROL, "no-store"),
        (REFERRER_POLICY, "same-origin"),
    ];
    (headers, response)
}

fn build_asset_router() -> Router<AppState> {
    Router::new()
        .route(
            "/staff/assets/theme.css",
            serve_asset("text/css", include_bytes!("../../assets/staff/theme.css")),
        )
        .route(
            "/staff/assets/console.css",
            serve_asset("text/css", include_bytes!("../../assets/staff/console.css")),
        )
        .route(
            "/staff/assets/logo.svg",
            serve_asset(
                "image/svg+xml",
                include_bytes!("../../assets/staff/logo.svg"),
            ),
        )
        .route(
            "/staff/assets/poppins-regular.woff2",
            serve_asset(
                "font/woff2",
                include_bytes!("../../assets/staff/poppins-regular.woff2"),
            ),
        )
        .route(
            "/staff/assets/poppins-bold.woff2",
            serve_asset(
                "font/woff2",
                include_bytes!("../../assets/staff/poppins-bold.woff2"),
            ),
        )
}

fn serve_asset(content_type: &'static str, content: &'static [u8]) -> MethodRouter<AppState> {
    get(async move || {
        (
            [(CONTENT_TYPE, content_type), (CACHE_CONTROL, "max-age=300")],
            content,
        )
    })
}
