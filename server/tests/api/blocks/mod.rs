mod effects;
mod visibility;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestServer, TestUser};

pub async fn block_user(blocker: &TestUser, blocked: &TestUser) {
    blocker
        .post("/blocks", json!({"user_id": blocked.id}))
        .await
        .expect_success();
}

pub async fn unblock_user(blocker: &TestUser, blocked: &TestUser) {
    blocker
        .delete(&format!("/blocks/{}", blocked.id))
        .await
        .expect_success();
}

async fn list_blocked_ids(user: &TestUser) -> Vec<Value> {
    user.list_items("/blocks")
        .await
        .into_iter()
        .map(|mut item| item["user_id"].take())
        .collect()
}

#[sqlx::test(migrations = false)]
async fn block_is_idempotent_and_listed_only_for_the_blocker(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (blocker, blocked) = (server.create_user().await, server.create_user().await);

    block_user(&blocker, &blocked).await;
    block_user(&blocker, &blocked).await;

    assert_eq!(list_blocked_ids(&blocker).await, [json!(blocked.id)]);
    assert!(list_blocked_ids(&blocked).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn blocked_user_cannot_remove_the_block(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (blocker, blocked) = (server.create_user().await, server.create_user().await);
    block_user(&blocker, &blocked).await;

    unblock_user(&blocked, &blocker).await;

    blocked
        .get(&format!("/users/{}", blocker.id))
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn block_rejects_the_caller_and_an_unknown_user(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    user.post("/blocks", json!({"user_id": user.id}))
        .await
        .expect_field_error("user_id", "invalid");
    user.post("/blocks", json!({"user_id": Uuid::new_v4()}))
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn block_list_pages_newest_first(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let blocker = server.create_user().await;
    let mut expected_ids = Vec::new();
    for _ in 0..22 {
        let blocked = server.create_user().await;
        block_user(&blocker, &blocked).await;
        expected_ids.insert(0, json!(blocked.id));
    }

    assert_eq!(list_blocked_ids(&blocker).await, expected_ids);
}
