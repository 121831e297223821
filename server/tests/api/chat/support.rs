use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiResponse, TestServer, TestUser};

/// Two users and their paid conversation, which has no message yet.
pub struct TestChat {
    pub id: String,
    pub opener: TestUser,
    pub recipient: TestUser,
}

pub async fn create_chat(server: &TestServer) -> TestChat {
    let opener = server.create_user_with(json!({"like_balance": 3})).await;
    let recipient = server.create_user().await;
    TestChat { id: open_conversation(&opener, &recipient).await, opener, recipient }
}

pub async fn request_conversation(opener: &TestUser, recipient: &TestUser, expected_cost: i32) -> ApiResponse {
    opener.post("/conversations", json!({"user_id": recipient.id, "expected_cost": expected_cost})).await
}

/// Returns the conversation's id. `opener` needs 3 likes unless the two are friends.
pub async fn open_conversation(opener: &TestUser, recipient: &TestUser) -> String {
    request_conversation(opener, recipient, 3).await.expect_success()["id"].as_str().unwrap().to_owned()
}

pub async fn request_message(sender: &TestUser, conversation_id: &str, body: &str) -> ApiResponse {
    let path = format!("/conversations/{conversation_id}/messages");
    sender.post(&path, json!({"client_id": Uuid::new_v4(), "body": body})).await
}

/// Returns the ack.
pub async fn post_message(sender: &TestUser, conversation_id: &str, body: &str) -> Value {
    request_message(sender, conversation_id, body).await.expect_success()
}

/// Oldest first.
pub async fn list_message_bodies(user: &TestUser, conversation_id: &str) -> Vec<Value> {
    let messages = user.list_items(&format!("/conversations/{conversation_id}/messages?after_sequence_number=0")).await;
    messages.into_iter().map(|mut message| message["body"].take()).collect()
}
