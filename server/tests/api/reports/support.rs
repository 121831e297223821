use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiResponse, TestUser};

pub fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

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

/// Replaces `fields` in the user's profile.
pub async fn update_profile(user: &TestUser, fields: Value) {
    let mut profile = user.get("/me").await.expect_success()["profile"].take();
    profile
        .as_object_mut()
        .unwrap()
        .extend(fields.as_object().unwrap().clone());
    user.put("/me/profile", profile).await.expect_success();
}

/// Makes a new photo the user's only one, and returns `{id, url, thumbnail_url}`.
pub async fn add_profile_photo(user: &TestUser) -> Value {
    let photo = user.upload_sample_photo().await;
    update_profile(user, json!({"photo_ids": [photo["id"]]})).await;
    photo
}

/// Reports for spam unless `fields` say otherwise.
pub async fn post_report(
    reporter: &TestUser,
    target_type: &str,
    target_id: Uuid,
    fields: Value,
) -> ApiResponse {
    let mut request = json!({"target_type": target_type, "target_id": target_id, "reason": "spam"});
    request
        .as_object_mut()
        .unwrap()
        .extend(fields.as_object().unwrap().clone());
    reporter.post("/reports", request).await
}

pub async fn create_report(reporter: &TestUser, target_type: &str, target_id: Uuid) -> Uuid {
    get_id(
        &post_report(reporter, target_type, target_id, json!({}))
            .await
            .expect_success(),
    )
}
