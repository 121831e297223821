mod comments;
mod posts;
pub mod support;

use serde_json::json;
use sqlx::PgPool;

use self::support::{create_comment, create_post};
use crate::support::TestServer;

const POST_BODY: &str = "今日は現地です";
const COMMENT_BODY: &str = "いいですね";

#[sqlx::test(migrations = false)]
async fn acceptance_check_10_timeline(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server.create_user_with(json!({"club_id": 4})).await;
    let reader = server.create_user().await;

    let post_id = create_post(&author, POST_BODY).await;
    assert_eq!(reader.list_ids("/posts?club_id=4").await, [post_id]);
    assert!(reader.list_ids("/posts?club_id=2").await.is_empty());

    create_comment(&reader, post_id, COMMENT_BODY).await;
    assert_eq!(reader.list_items("/posts").await[0]["comment_count"], 1);

    author
        .delete(&format!("/posts/{post_id}"))
        .await
        .expect_success();
    assert!(reader.list_ids("/posts").await.is_empty());
    reader
        .get(&format!("/posts/{post_id}"))
        .await
        .expect_error(404, "not_found");
}
