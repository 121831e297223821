use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn count_pending_likes(
    _connection: &mut sqlx::PgConnection,
    _user_id: uuid::Uuid,
) -> crate::error::ApiResult<i64> {
    Ok(0)
}
