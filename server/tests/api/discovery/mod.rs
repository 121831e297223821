mod detail;
mod home;
mod search;

use sqlx::PgPool;
use uuid::Uuid;

use crate::support::TestUser;

pub async fn list_user_ids(viewer: &TestUser, path: &str) -> Vec<Uuid> {
    let items = viewer.list_items(path).await;
    items
        .iter()
        .map(|item| item["user_id"].as_str().unwrap().parse().unwrap())
        .collect()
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
