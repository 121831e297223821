use axum::{Router, extract::State, routing::post};
use tonaseki::{error::ApiResult, http::Json, state::AppState};

use crate::test_users::{TestLogin, TestUserOptions, create_test_user};

pub fn build_router() -> Router<AppState> {
    Router::new().route("/dev/users", post(create_user))
}

async fn create_user(
    State(state): State<AppState>,
    Json(options): Json<TestUserOptions>,
) -> ApiResult<Json<TestLogin>> {
    create_test_user(&state, options).await.map(Json)
}
