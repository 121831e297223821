use serde_json::json;

use crate::support::ApiClient;

pub async fn register_device(client: &ApiClient, token: &str) {
    client.put("/me/device-token", json!({"token": token, "platform": "ios"})).await.expect_success();
}
