use serde_json::json;

use crate::support::{ApiResponse, TestUser};

pub async fn send_like(sender: &TestUser, recipient: &TestUser) -> ApiResponse {
    sender
        .post("/likes", json!({"user_id": recipient.id}))
        .await
}

/// Spends 1 like of each user.
pub async fn make_friends(first: &TestUser, second: &TestUser) {
    send_like(first, second).await.expect_success();
    send_like(second, first).await.expect_success();
}
