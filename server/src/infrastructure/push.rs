use async_trait::async_trait;
use uuid::Uuid;

use crate::notifications::Notification;

#[async_trait]
pub trait PushService: Send + Sync {
    async fn send(
        &self,
        user_id: Uuid,
        device_token: &str,
        notification: &Notification,
    ) -> anyhow::Result<()>;
}
