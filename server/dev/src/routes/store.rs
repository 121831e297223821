use axum::Router;
use tonaseki::state::AppState;

pub fn build_router() -> Router<AppState> {
    Router::new()
}
