use serde_json::json;
use sqlx::PgPool;

use crate::support::TestUser;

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

/// Stores only the row, so that a test exercises the visibility predicate and not a block's cleanup.
pub async fn insert_block(pool: &PgPool, blocker: &TestUser, blocked: &TestUser) {
    sqlx::query("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, now())")
        .bind(blocker.id)
        .bind(blocked.id)
        .execute(pool)
        .await
        .unwrap();
}
