//! Recruitments for the tests of any feature. Use them with `start_server_with_fixtures`.

use serde_json::{Value, json};

use crate::{
    fixtures::support::build_game_request,
    support::{ApiResponse, TestUser, merge_fields},
};

/// Posts a recruitment for two companions unless `fields` say otherwise. Returns its path.
pub async fn create_recruitment(owner: &TestUser, fields: Value) -> String {
    let recruitment = post_recruitment(owner, fields).await.expect_success();
    format!("/recruitments/{}", recruitment["id"].as_str().unwrap())
}

pub async fn post_recruitment(owner: &TestUser, fields: Value) -> ApiResponse {
    let request = merge_fields(build_game_request(json!({"capacity": 2})), fields);
    owner.post("/recruitments", request).await
}

pub async fn post_application(applicant: &TestUser, recruitment_path: &str) -> ApiResponse {
    applicant
        .post(&format!("{recruitment_path}/applications"), json!({}))
        .await
}

/// Returns the application's path.
pub async fn apply_to(applicant: &TestUser, recruitment_path: &str) -> String {
    let application = post_application(applicant, recruitment_path)
        .await
        .expect_success();
    format!("/applications/{}", application["id"].as_str().unwrap())
}

/// `action` is `accept`, `decline`, `withdraw` or `close`.
pub async fn post_action(user: &TestUser, path: &str, action: &str) -> ApiResponse {
    user.post(&format!("{path}/{action}"), json!({})).await
}

/// Applies and accepts. Returns the application's path.
pub async fn add_companion(
    owner: &TestUser,
    applicant: &TestUser,
    recruitment_path: &str,
) -> String {
    let application_path = apply_to(applicant, recruitment_path).await;
    post_action(owner, &application_path, "accept")
        .await
        .expect_success();
    application_path
}

pub async fn get_state(viewer: &TestUser, recruitment_path: &str) -> Value {
    viewer.get(recruitment_path).await.expect_success()["state"].take()
}

/// The paths of the recruitments in a list.
pub async fn list_recruitment_paths(viewer: &TestUser, list_path: &str) -> Vec<String> {
    let recruitments = viewer.list_items(list_path).await;
    recruitments
        .iter()
        .map(|item| format!("/recruitments/{}", item["id"].as_str().unwrap()))
        .collect()
}
