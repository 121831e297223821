mod comments;
mod posts;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestServer, TestUser};

fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

async fn create_post(author: &TestUser) -> Uuid {
    get_id(
        &author
            .post("/posts", json!({"body": "今日は現地です"}))
            .await
            .expect_success(),
    )
}

async fn create_comment(author: &TestUser, post_id: Uuid) -> Uuid {
    get_id(
        &author
            .post(
                &format!("/posts/{post_id}/comments"),
                json!({"body": "いいですね"}),
            )
            .await
            .expect_success(),
    )
}

async fn list_ids(viewer: &TestUser, path: &str) -> Vec<Uuid> {
    viewer.list_items(path).await.iter().map(get_id).collect()
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_10_timeline(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server.create_user_with(json!({"club_id": 4})).await;
    let reader = server.create_user().await;

    let post_id = create_post(&author).await;
    assert_eq!(list_ids(&reader, "/posts?club_id=4").await, [post_id]);
    assert!(list_ids(&reader, "/posts?club_id=2").await.is_empty());

    create_comment(&reader, post_id).await;
    assert_eq!(reader.list_items("/posts").await[0]["comment_count"], 1);

    author
        .delete(&format!("/posts/{post_id}"))
        .await
        .expect_success();
    assert!(list_ids(&reader, "/posts").await.is_empty());
    reader
        .get(&format!("/posts/{post_id}"))
        .await
        .expect_error(404, "not_found");
}
