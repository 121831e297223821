use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn run_scheduled_job(_state: &AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
