use std::{collections::HashSet, sync::Mutex};

use async_trait::async_trait;
use serde::Serialize;
use tonaseki::{
    infrastructure::push::{DeviceToken, PushOutcome, PushService},
    notifications::Notification,
};
use uuid::Uuid;

#[derive(Clone, Debug, Serialize)]
pub struct PushRecord {
    pub user_id: Uuid,
    #[serde(flatten)]
    pub device: DeviceToken,
    #[serde(flatten)]
    pub notification: Notification,
}

/// Keeps pushes in memory instead of sending them.
#[derive(Default)]
pub struct RecordedPush {
    sends: Mutex<Vec<PushRecord>>,
    expired_tokens: Mutex<HashSet<String>>,
}

impl RecordedPush {
    /// Newest first.
    pub fn list_sends(&self) -> Vec<PushRecord> {
        self.sends.lock().unwrap().iter().rev().cloned().collect()
    }

    /// Simulates the removal of the app from the device that has `token`.
    pub fn expire_token(&self, token: &str) {
        self.expired_tokens.lock().unwrap().insert(token.to_owned());
    }
}

#[async_trait]
impl PushService for RecordedPush {
    async fn send(
        &self,
        user_id: Uuid,
        device: &DeviceToken,
        notification: &Notification,
    ) -> anyhow::Result<PushOutcome> {
        if self.expired_tokens.lock().unwrap().contains(&device.token) {
            return Ok(PushOutcome::TokenExpired);
        }
        let record = PushRecord {
            user_id,
            device: device.clone(),
            notification: notification.clone(),
        };
        self.sends.lock().unwrap().push(record);
        Ok(PushOutcome::Accepted)
    }
}
