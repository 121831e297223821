//! The WebSocket endpoint. `docs/api.md` describes the protocol.

mod connection;
mod frames;

use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    http::{HeaderMap, header::SEC_WEBSOCKET_PROTOCOL},
    response::Response,
};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use self::{
    connection::{SocketConnection, authenticate_viewer},
    frames::{ClientFrame, ServerFrame},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const PROTOCOL_NAME: &str = "tonaseki.v1";
const TOKEN_PROTOCOL_PREFIX: &str = "bearer.";
/// Fits the longest message body with every character escaped.
const MAX_FRAME_BYTES: usize = 128 * 1024;
/// The default of 128 KiB is allocated per socket. The buffer grows for a larger frame.
const READ_BUFFER_BYTES: usize = 2 * 1024;

#[derive(OpenApi)]
#[openapi(components(schemas(ClientFrame, ServerFrame)))]
struct FrameSchemas;

pub(super) fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(FrameSchemas::openapi()).routes(routes!(open_socket))
}

/// Upgrades to a WebSocket that carries `ClientFrame` and `ServerFrame` as JSON text.
/// Offer the subprotocols `tonaseki.v1` and `bearer.<token>`.
#[utoipa::path(get, path = "/ws", tag = "chat", responses((status = 101)))]
async fn open_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = find_protocol_token(&headers).ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "Sec-WebSocket-Protocol must include bearer.<token>",
        )
    })?;
    let user_id = authenticate_viewer(&state, token).await?.user_id;
    state.rate_limits.requests.check_user(user_id)?;
    let upgrade = upgrade
        .map_err(|rejection| ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()))?
        .protocols([PROTOCOL_NAME]);
    if upgrade.selected_protocol().is_none() {
        let message = format!("Sec-WebSocket-Protocol must include {PROTOCOL_NAME}");
        return Err(ApiError::new(ErrorCode::MalformedRequest, message));
    }

    let subscription = state.events.subscribe_user(user_id).await?;
    let token = token.to_owned();
    let shutdown_guard = state.tasks.token();
    Ok(upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES)
        .on_upgrade(move |socket| async move {
            SocketConnection::new(state, socket, subscription, user_id, token)
                .serve()
                .await;
            drop(shutdown_guard);
        }))
}

/// The WebSocket API cannot set `Authorization`, and a URL would be logged by proxies.
fn find_protocol_token(headers: &HeaderMap) -> Option<&str> {
    headers
        .get_all(SEC_WEBSOCKET_PROTOCOL)
        .iter()
        .filter_map(|header| header.to_str().ok())
        .flat_map(|header| header.split(','))
        .find_map(|protocol| protocol.trim().strip_prefix(TOKEN_PROTOCOL_PREFIX))
}
