use crate::state::AppState;

pub fn build_router(_state: &AppState) -> axum::Router<AppState> {
    axum::Router::new()
}

#[derive(clap::Args)]
pub struct CreateStaffArguments {}

pub async fn run_create_staff_command(
    _pool: &sqlx::PgPool,
    _now: chrono::DateTime<chrono::Utc>,
    _arguments: CreateStaffArguments,
) -> anyhow::Result<()> {
    Ok(())
}
