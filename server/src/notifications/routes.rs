use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    devices,
    settings::{self, NotificationSettings, NotificationSwitch},
};
use crate::{
    auth::Viewer, error::ApiResult, http::Json, infrastructure::push::DeviceToken, state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_notification_settings, save_notification_switch))
        .routes(routes!(register_device, unregister_device))
}

#[utoipa::path(
    get, path = "/me/notification-settings", tag = "notifications",
    responses((status = 200, body = NotificationSettings)),
)]
async fn get_notification_settings(
    State(state): State<AppState>,
    viewer: Viewer,
) -> ApiResult<Json<NotificationSettings>> {
    settings::load_settings(&state, viewer.user_id)
        .await
        .map(Json)
}

/// Sets one switch, which controls both the in-app notification and the push.
#[utoipa::path(
    put, path = "/me/notification-settings", tag = "notifications",
    responses((status = 200, body = NotificationSettings)),
)]
async fn save_notification_switch(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(switch): Json<NotificationSwitch>,
) -> ApiResult<Json<NotificationSettings>> {
    settings::save_switch(&state.pool, viewer.user_id, switch).await?;
    settings::load_settings(&state, viewer.user_id)
        .await
        .map(Json)
}

/// Sends this session's pushes to the device. Fails with 503 when `is_push_available` is false.
#[utoipa::path(put, path = "/me/device-token", tag = "notifications", responses((status = 204)))]
async fn register_device(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(device): Json<DeviceToken>,
) -> ApiResult<StatusCode> {
    devices::register_device(&state, &viewer, device).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/me/device-token", tag = "notifications", responses((status = 204)))]
async fn unregister_device(State(state): State<AppState>, viewer: Viewer) -> ApiResult<StatusCode> {
    devices::unregister_device(&state.pool, viewer.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
