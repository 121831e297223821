//! A store whose tokens are unsigned JSON. It keeps no state, so tokens survive a restart.

pub mod simulation;

use serde::{Serialize, de::DeserializeOwned};
use tonaseki::membership::{
    PurchaseVerifier, StoreNotification, StoreTransaction, VerificationError,
};

const TOKEN_PREFIX: &str = "dev.";

pub struct FakeStore;

/// Encodes a transaction or a notification in the form that `FakeStore` accepts.
pub fn encode_token(payload: &impl Serialize) -> String {
    let json = serde_json::to_string(payload).expect("store payloads serialize to JSON");
    format!("{TOKEN_PREFIX}{json}")
}

fn decode_token<T: DeserializeOwned>(token: &str) -> Result<T, VerificationError> {
    token
        .strip_prefix(TOKEN_PREFIX)
        .and_then(|json| serde_json::from_str(json).ok())
        .ok_or(VerificationError::Invalid("not a dev store token"))
}

impl PurchaseVerifier for FakeStore {
    fn verify_transaction(
        &self,
        purchase_token: &str,
    ) -> Result<StoreTransaction, VerificationError> {
        decode_token(purchase_token)
    }

    fn verify_notification(
        &self,
        signed_payload: &str,
    ) -> Result<Option<StoreNotification>, VerificationError> {
        decode_token(signed_payload).map(Some)
    }
}
