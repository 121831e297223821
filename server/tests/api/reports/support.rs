use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiResponse, TestUser, get_id, merge_fields};

/// Reports for spam unless `fields` say otherwise.
pub async fn post_report(
    reporter: &TestUser,
    target_type: &str,
    target_id: Uuid,
    fields: Value,
) -> ApiResponse {
    let request = merge_fields(
        json!({"target_type": target_type, "target_id": target_id, "reason": "spam"}),
        fields,
    );
    reporter.post("/reports", request).await
}

pub async fn create_report(reporter: &TestUser, target_type: &str, target_id: Uuid) -> Uuid {
    get_id(
        &post_report(reporter, target_type, target_id, json!({}))
            .await
            .expect_success(),
    )
}
