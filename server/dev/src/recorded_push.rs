use async_trait::async_trait;
use tonaseki::{infrastructure::push::PushService, notifications::Notification};
use uuid::Uuid;

#[derive(Default)]
pub struct RecordedPush {}

#[async_trait]
impl PushService for RecordedPush {
    async fn send(&self, _: Uuid, _: &str, _: &Notification) -> anyhow::Result<()> {
        Ok(())
    }
}
