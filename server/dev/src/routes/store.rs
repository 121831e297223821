use axum::{Router, extract::State, routing::post};
use serde::Deserialize;
use serde_json::{Value, json};
use tonaseki::{
    auth::Viewer,
    error::{ApiError, ApiResult},
    http::Json,
    membership::{self, MembershipPlan, MembershipStatus},
    state::AppState,
};

use crate::fake_store::{
    encode_token,
    simulation::{StoreEvent, build_notification, build_purchase, find_latest_transaction},
};

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(
            "/dev/store/purchases",
            post(create_purchase).get(list_purchases),
        )
        .route("/dev/store/events", post(send_event))
}

#[derive(Deserialize)]
struct PurchaseRequest {
    plan: MembershipPlan,
}

#[derive(Deserialize)]
struct EventRequest {
    event: StoreEvent,
}

/// Returns a token and changes nothing; the app submits it to `/membership/purchases`.
async fn create_purchase(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<PurchaseRequest>,
) -> Json<Value> {
    let purchase = build_purchase(viewer.user_id, request.plan, state.now());
    Json(json!({"purchase_token": encode_token(&purchase)}))
}

/// Returns the tokens that a restore finds.
async fn list_purchases(State(state): State<AppState>, viewer: Viewer) -> ApiResult<Json<Value>> {
    let latest = find_latest_transaction(&state.pool, viewer.user_id, state.now()).await?;
    let tokens: Vec<String> = latest.iter().map(encode_token).collect();
    Ok(Json(json!({"purchase_tokens": tokens})))
}

async fn send_event(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<EventRequest>,
) -> ApiResult<Json<MembershipStatus>> {
    let now = state.now();
    let latest = find_latest_transaction(&state.pool, viewer.user_id, now)
        .await?
        .ok_or_else(|| ApiError::not_found("subscription"))?;
    let notification = build_notification(latest, request.event, now);
    membership::record_notification(&state.pool, &notification, now).await?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        membership::get_status(&mut connection, viewer.user_id, now).await?,
    ))
}
