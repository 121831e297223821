use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(Default)]
pub struct ChatRuntime {}

pub async fn run_message_writers(_state: AppState) {}

pub async fn count_unread_messages(
    _connection: &mut sqlx::PgConnection,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<i64> {
    Ok(0)
}
