//! The interface to a push provider.

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::notifications::Notification;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "device_platform", rename_all = "snake_case")]
pub enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct DeviceToken {
    /// The provider's address of one installation of the app.
    pub token: String,
    pub platform: DevicePlatform,
}

#[derive(Debug, PartialEq, Eq)]
pub enum PushOutcome {
    Accepted,
    /// The provider no longer knows the token, so the server deletes it.
    TokenExpired,
}

#[async_trait]
pub trait PushService: Send + Sync {
    /// Sends to one device. An error is retried with backoff and logged, so it must not
    /// contain the token.
    async fn send(
        &self,
        user_id: Uuid,
        device: &DeviceToken,
        notification: &Notification,
    ) -> anyhow::Result<PushOutcome>;
}
