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
    TestChat {
        id: open_conversation(&opener, &recipient).await,
        opener,
        recipient,
    }
}

pub async fn request_conversation(
    opener: &TestUser,
    recipient: &TestUser,
    expected_cost: i32,
) -> ApiResponse {
    opener
        .post(
            "/conversations",
            json!({"user_id": recipient.id, "expected_cost": expected_cost}),
        )
        .await
}

/// Returns the conversation's id. `opener` needs 3 likes unless the two are friends.
pub async fn open_conversation(opener: &TestUser, recipient: &TestUser) -> String {
    request_conversation(opener, recipient, 3)
        .await
        .expect_success()["id"]
        .as_str()
        .unwrap()
        .to_owned()
}

pub async fn request_message(sender: &TestUser, conversation_id: &str, body: &str) -> ApiResponse {
    let path = format!("/conversations/{conversation_id}/messages");
    sender
        .post(&path, json!({"client_id": Uuid::new_v4(), "body": body}))
        .await
}

/// Returns the ack.
pub async fn post_message(sender: &TestUser, conversation_id: &str, body: &str) -> Value {
    request_message(sender, conversation_id, body)
        .await
        .expect_success()
}

/// Oldest first.
pub async fn list_message_bodies(user: &TestUser, conversation_id: &str) -> Vec<Value> {
    let messages = user
        .list_items(&format!(
            "/conversations/{conversation_id}/messages?after_sequence_number=0"
        ))
        .await;
    messages
        .into_iter()
        .map(|mut message| message["body"].take())
        .collect()
}

pub async fn get_conversation(user: &TestUser, conversation_id: &str) -> Value {
    user.get(&format!("/conversations/{conversation_id}"))
        .await
        .expect_success()
}

/// Returns the read marker.
pub async fn mark_read(user: &TestUser, conversation_id: &str, sequence_number: i64) -> Value {
    let path = format!("/conversations/{conversation_id}/read");
    user.post(&path, json!({"sequence_number": sequence_number}))
        .await
        .expect_success()
}

pub async fn get_unread_count(user: &TestUser) -> i64 {
    user.get("/me").await.expect_success()["unread_message_count"]
        .as_i64()
        .unwrap()
}

/// The same user with a second session, served by `server`.
pub async fn create_second_session(server: &TestServer, user: &TestUser) -> TestUser {
    let mut connection = server.app.pool.acquire().await.unwrap();
    let session = tonaseki::auth::create_session(&mut connection, user.id, server.app.now())
        .await
        .unwrap();
    TestUser {
        client: server.client.with_token(&session.token),
        ..user.clone()
    }
}
