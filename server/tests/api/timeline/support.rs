use serde_json::json;
use uuid::Uuid;

use crate::support::{TestUser, get_id};

pub async fn create_post(author: &TestUser, body: &str) -> Uuid {
    get_id(
        &author
            .post("/posts", json!({"body": body}))
            .await
            .expect_success(),
    )
}

pub async fn create_comment(author: &TestUser, post_id: Uuid, body: &str) -> Uuid {
    get_id(
        &author
            .post(&format!("/posts/{post_id}/comments"), json!({"body": body}))
            .await
            .expect_success(),
    )
}
