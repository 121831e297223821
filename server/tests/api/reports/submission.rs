use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{create_report, post_report};
use crate::{
    blocks::support::block_user,
    chat::support::{create_chat, post_message},
    fixtures::support::start_server_with_fixtures,
    recruitments::support::post_recruitment,
    support::{TestServer, get_id},
    timeline::support::create_post,
};

#[sqlx::test(migrations = false)]
async fn report_with_should_block_also_blocks_the_author(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);
    let post_id = create_post(&author, "宣伝です").await;

    post_report(&reporter, "post", post_id, json!({"should_block": true}))
        .await
        .expect_success();

    assert_eq!(
        reporter.list_items("/blocks").await[0]["user_id"],
        json!(author.id)
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_identical_reports_create_one_report(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);

    let report_ids = join_all((0..5).map(|_| create_report(&reporter, "user", author.id))).await;

    assert_eq!(report_ids, [report_ids[0]; 5]);
}

#[sqlx::test(migrations = false)]
async fn blocker_can_still_report_the_blocked_user(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (blocker, blocked) = (server.create_user().await, server.create_user().await);

    block_user(&blocker, &blocked).await;

    post_report(&blocker, "user", blocked.id, json!({}))
        .await
        .expect_success();
    post_report(&blocked, "user", blocker.id, json!({}))
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn report_of_an_unknown_own_or_invisible_target_returns_404(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let reporter = server.create_user_with(json!({"gender": "male"})).await;
    let chat = create_chat(&server).await;
    let women_only = post_recruitment(&chat.opener, json!({"conditions": ["women_only"]}))
        .await
        .expect_success();
    let targets = [
        ("user", Uuid::new_v4()),
        ("user", reporter.id),
        ("post", create_post(&reporter, "自分の投稿").await),
        ("comment", Uuid::new_v4()),
        (
            "message",
            get_id(&post_message(&chat.opener, &chat.id, "ほかの人どうしの会話").await),
        ),
        ("recruitment", get_id(&women_only)),
    ];

    for (target_type, target_id) in targets {
        assert_eq!(
            post_report(&reporter, target_type, target_id, json!({}))
                .await
                .status,
            404,
            "{target_type}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn report_names_the_invalid_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);

    post_report(
        &reporter,
        "user",
        author.id,
        json!({"note": "あ".repeat(501)}),
    )
    .await
    .expect_field_error("note", "too_long");
    post_report(&reporter, "user", author.id, json!({"reason": "unknown"}))
        .await
        .expect_field_error("reason", "invalid");
}

#[sqlx::test(migrations = false)]
async fn burst_of_reports_is_rate_limited(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);

    let responses =
        join_all((0..20).map(|_| post_report(&reporter, "user", author.id, json!({})))).await;

    assert!(responses.iter().any(|response| response.status == 429));
    assert!(
        responses
            .iter()
            .filter(|response| response.is_success())
            .count()
            >= 10
    );
}
