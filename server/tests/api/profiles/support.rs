use serde_json::{Value, json};

use crate::support::{ApiResponse, TestUser, merge_fields};

/// Replaces `fields` in the user's current profile.
pub async fn save_profile(user: &TestUser, fields: Value) -> ApiResponse {
    let profile = user.get("/me").await.expect_success()["profile"].take();
    user.put("/me/profile", merge_fields(profile, fields)).await
}

/// Makes a new photo the user's only one, and returns `{id, url, thumbnail_url}`.
pub async fn add_profile_photo(user: &TestUser) -> Value {
    let photo = user.upload_sample_photo().await;
    save_profile(user, json!({"photo_ids": [photo["id"]]}))
        .await
        .expect_success();
    photo
}
