//! The fields that the server reads from App Store payloads.

use chrono::{
    DateTime, Utc,
    serde::{ts_milliseconds, ts_milliseconds_option},
};
use serde::Deserialize;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, clap::ValueEnum)]
pub enum AppStoreEnvironment {
    Production,
    Sandbox,
}

/// `JWSTransactionDecodedPayload`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TransactionPayload {
    pub transaction_id: String,
    pub original_transaction_id: String,
    pub bundle_id: String,
    pub environment: AppStoreEnvironment,
    pub product_id: String,
    pub app_account_token: Option<Uuid>,
    /// `PURCHASE` or `RENEWAL`.
    pub transaction_reason: Option<String>,
    #[serde(with = "ts_milliseconds")]
    pub purchase_date: DateTime<Utc>,
    #[serde(with = "ts_milliseconds")]
    pub expires_date: DateTime<Utc>,
    #[serde(default, with = "ts_milliseconds_option")]
    pub revocation_date: Option<DateTime<Utc>>,
}

/// `JWSRenewalInfoDecodedPayload`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RenewalPayload {
    /// 0 is off, 1 is on.
    pub auto_renew_status: u8,
    #[serde(default, with = "ts_milliseconds_option")]
    pub grace_period_expires_date: Option<DateTime<Utc>>,
}

/// `responseBodyV2DecodedPayload`.
#[derive(Deserialize)]
pub struct NotificationPayload {
    #[serde(rename = "notificationUUID")]
    pub notification_uuid: Uuid,
    /// Absent from summary notifications.
    pub data: Option<NotificationData>,
}

/// The optional fields are absent from `TEST` notifications.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct NotificationData {
    pub bundle_id: String,
    pub environment: AppStoreEnvironment,
    /// 1 active, 2 expired, 3 billing retry, 4 billing grace period, 5 revoked.
    pub status: Option<u8>,
    pub signed_transaction_info: Option<String>,
    pub signed_renewal_info: Option<String>,
}
