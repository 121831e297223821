//! Paid membership: store verification, periods, like grants and the entitlement.

mod plan;
mod status;
mod verifier;

use std::sync::Arc;

use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

pub use plan::{MembershipPlan, add_months};
pub use status::{MembershipState, MembershipStatus, get_status};
pub use verifier::{
    PurchaseVerifier, RenewalState, StoreNotification, StoreTransaction, UnconfiguredVerifier,
    VerificationError,
};

use crate::{error::ApiResult, state::AppState};

#[derive(Clone, Debug, clap::Args)]
pub struct StoreConfig {}

pub fn build_purchase_verifier(_: &StoreConfig) -> anyhow::Result<Arc<dyn PurchaseVerifier>> {
    Ok(Arc::new(UnconfiguredVerifier))
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub async fn run_scheduled_job(_: &AppState) -> ApiResult<()> {
    Ok(())
}

/// Detaches the user's subscriptions and keeps their grant history.
pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE store_subscriptions SET user_id = NULL WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
