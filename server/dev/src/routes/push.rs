use axum::{Extension, Router, routing::get};
use serde::Deserialize;
use serde_json::{Value, json};
use tonaseki::{
    http::{Json, Query},
    state::AppState,
};
use uuid::Uuid;

use crate::DevState;

pub fn build_router() -> Router<AppState> {
    Router::new().route("/dev/push", get(list_pushes))
}

#[derive(Deserialize)]
struct PushQuery {
    user_id: Option<Uuid>,
}

async fn list_pushes(
    Extension(dev): Extension<DevState>,
    Query(query): Query<PushQuery>,
) -> Json<Value> {
    let mut sends = dev.push.list_sends();
    sends.retain(|send| query.user_id.is_none_or(|user_id| send.user_id == user_id));
    Json(json!({ "items": sends }))
}
