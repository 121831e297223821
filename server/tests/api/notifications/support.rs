use serde_json::{Value, json};
use tonaseki_dev::recorded_push::PushRecord;

use crate::support::{ApiClient, TestServer, wait_until};

pub async fn register_device(client: &ApiClient, token: &str) {
    client
        .put(
            "/me/device-token",
            json!({"token": token, "platform": "ios"}),
        )
        .await
        .expect_success();
}

/// Returns the settings.
pub async fn set_switch(client: &ApiClient, notification_type: &str, is_enabled: bool) -> Value {
    let switch = json!({"notification_type": notification_type, "is_enabled": is_enabled});
    client
        .put("/me/notification-settings", switch)
        .await
        .expect_success()
}

/// Waits until every queued job has run, then returns the recorded pushes, newest first.
pub async fn wait_for_pushes(server: &TestServer) -> Vec<PushRecord> {
    wait_until("the job queue to drain", async || {
        let query = sqlx::query_scalar("SELECT count(*) FROM apalis.jobs WHERE status <> 'Done'");
        let unfinished_count: i64 = query.fetch_one(&server.app.pool).await.unwrap();
        (unfinished_count == 0).then_some(())
    })
    .await;
    server.push.list_sends()
}
