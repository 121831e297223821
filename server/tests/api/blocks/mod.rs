mod effects;
pub mod support;
mod visibility;

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use self::support::{block_user, unblock_user};
use crate::support::TestServer;

#[sqlx::test(migrations = false)]
async fn block_is_idempotent_and_listed_only_for_the_blocker(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (blocker, blocked) = (server.create_user().await, server.create_user().await);

    block_user(&blocker, &blocked).await;
    block_user(&blocker, &blocked).await;

    assert_eq!(blocker.list_user_ids("/blocks").await, [blocked.id]);
    assert!(blocked.list_user_ids("/blocks").await.is_empty());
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
        expected_ids.insert(0, blocked.id);
    }

    assert_eq!(blocker.list_user_ids("/blocks").await, expected_ids);
}
