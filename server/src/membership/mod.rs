//! Paid membership: store verification, periods, like grants and the entitlement.

mod app_store;
mod config;
mod grant_schedule;
mod grants;
mod job;
mod plan;
mod routes;
mod status;
mod subscriptions;
mod verifier;

pub use config::{StoreConfig, build_purchase_verifier};
pub use job::run_scheduled_job;
pub use plan::{MembershipPlan, add_months};
pub use routes::build_router;
pub use status::{MembershipStatus, get_status};
pub use subscriptions::{delete_user_data, record_notification, record_purchase};
pub use verifier::{
    PurchaseVerifier, RenewalState, StoreNotification, StoreTransaction, VerificationError,
};
