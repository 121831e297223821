//! The boundary between membership rules and a store's signed data.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::MembershipPlan;

/// One paid period, as signed by the store.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoreTransaction {
    pub transaction_id: String,
    /// Shared by a purchase and all of its renewals.
    pub subscription_id: String,
    /// The account that the app named when it started the purchase.
    pub user_id: Option<Uuid>,
    pub plan: MembershipPlan,
    pub is_renewal: bool,
    pub period_start: DateTime<Utc>,
    pub period_end: DateTime<Utc>,
    pub is_refunded: bool,
    pub signed_at: DateTime<Utc>,
}

/// What the store reports about the renewal that follows a period.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type)]
#[sqlx(type_name = "renewal_state", rename_all = "snake_case")]
pub enum RenewalState {
    Active,
    Cancelled,
    Grace,
    Expired,
}

/// A change to a subscription, sent by the store's server.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoreNotification {
    pub id: Uuid,
    pub transaction: StoreTransaction,
    pub renewal_state: RenewalState,
    pub grace_period_end: Option<DateTime<Utc>>,
    pub signed_at: DateTime<Utc>,
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum VerificationError {
    #[error("no store is configured")]
    Unconfigured,
    /// The reason never contains any part of the token.
    #[error("store data is invalid: {0}")]
    Invalid(&'static str),
}

/// Authenticates data that claims to come from a store.
pub trait PurchaseVerifier: Send + Sync {
    fn verify_transaction(
        &self,
        purchase_token: &str,
    ) -> Result<StoreTransaction, VerificationError>;

    /// Returns `None` for an authentic notification that concerns no subscription.
    fn verify_notification(
        &self,
        signed_payload: &str,
    ) -> Result<Option<StoreNotification>, VerificationError>;
}

/// Refuses all input. Used when no store is configured.
pub struct UnconfiguredVerifier;

impl PurchaseVerifier for UnconfiguredVerifier {
    fn verify_transaction(&self, _: &str) -> Result<StoreTransaction, VerificationError> {
        Err(VerificationError::Unconfigured)
    }

    fn verify_notification(&self, _: &str) -> Result<Option<StoreNotification>, VerificationError> {
        Err(VerificationError::Unconfigured)
    }
}
