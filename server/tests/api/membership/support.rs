use serde_json::{Value, json};

use crate::support::{ApiResponse, TestServer, TestUser, parse_time};

/// Makes `user` a paid member, which grants 30 likes. Returns the purchase token.
pub async fn purchase_plan(user: &TestUser, plan: &str) -> String {
    let token = create_purchase_token(user, plan).await;
    submit_token(user, &token).await.expect_success();
    token
}

pub async fn create_purchase_token(user: &TestUser, plan: &str) -> String {
    let body = user
        .post("/dev/store/purchases", json!({"plan": plan}))
        .await
        .expect_success();
    body["purchase_token"].as_str().unwrap().to_owned()
}

pub async fn submit_token(user: &TestUser, token: &str) -> ApiResponse {
    user.post("/membership/purchases", json!({"purchase_token": token}))
        .await
}

pub async fn restore_purchase(user: &TestUser) -> Value {
    let body = user.get("/dev/store/purchases").await.expect_success();
    submit_token(user, body["purchase_tokens"][0].as_str().unwrap())
        .await
        .expect_success()
}

/// `event` is `grace`, `cancel`, `renew`, `expire` or `refund`. Returns the membership.
pub async fn send_store_event(user: &TestUser, event: &str) -> Value {
    user.post("/dev/store/events", json!({"event": event}))
        .await
        .expect_success()
}

pub async fn get_membership(user: &TestUser) -> Value {
    user.get("/me").await.expect_success()["membership"].take()
}

pub async fn run_jobs_at(server: &TestServer, time: &str) {
    server.clock.set_time(parse_time(time));
    server.run_scheduled_jobs().await;
}

/// Returns the delta of each ledger entry with `reason`, newest first.
pub async fn list_deltas(user: &TestUser, reason: &str) -> Vec<i64> {
    let entries = user.list_items("/me/ledger").await;
    let matching_entries = entries.iter().filter(|entry| entry["reason"] == reason);
    matching_entries
        .map(|entry| entry["delta"].as_i64().unwrap())
        .collect()
}

/// Sums the join and monthly grants, which excludes daily likes.
pub async fn sum_granted_likes(user: &TestUser) -> i64 {
    let join_grants = list_deltas(user, "join_grant").await;
    join_grants
        .iter()
        .chain(&list_deltas(user, "monthly_grant").await)
        .sum()
}

pub async fn reduce_balance_to(server: &TestServer, user: &TestUser, balance: i64) {
    let excess_count = (user.get_like_balance().await - balance)
        .try_into()
        .unwrap();
    let mut connection = server.app.pool.acquire().await.unwrap();
    tonaseki::ledger::reclaim_likes(&mut connection, user.id, excess_count, server.app.now())
        .await
        .unwrap();
}
