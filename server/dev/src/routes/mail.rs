use axum::{Extension, Router, routing::get};
use serde::Deserialize;
use serde_json::{Value, json};
use tonaseki::{
    http::{Json, Query},
    state::AppState,
    text::build_lookup_key,
};

use crate::DevState;

pub fn build_router() -> Router<AppState> {
    Router::new().route("/dev/mail", get(list_mail))
}

#[derive(Deserialize)]
struct MailQuery {
    to: Option<String>,
}

async fn list_mail(
    Extension(dev): Extension<DevState>,
    Query(query): Query<MailQuery>,
) -> Json<Value> {
    let to = query.to.as_deref().map(build_lookup_key);
    Json(json!({ "items": dev.mail.list_mail(to.as_deref()) }))
}
