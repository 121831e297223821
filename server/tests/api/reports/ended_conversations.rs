use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{
    blocks::support::{block_user, unblock_user},
    chat::support::{TestChat, create_chat, post_message},
    staff::console::Console,
    support::{ApiResponse, TestServer, TestUser},
};

const LIST_PATH: &str = "/ended-conversations";

async fn create_abusive_chat(server: &TestServer) -> TestChat {
    let chat = create_chat(server).await;
    post_message(&chat.opener, &chat.id, "ひどい言葉").await;
    chat
}

async fn report_conversation(reporter: &TestUser, conversation_id: &str) -> ApiResponse {
    let request = json!({"reason": "harassment", "should_block": true});
    reporter
        .post(&format!("{LIST_PATH}/{conversation_id}/reports"), request)
        .await
}

#[sqlx::test(migrations = false)]
async fn list_names_neither_the_user_nor_the_cause(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_abusive_chat(&server).await;

    block_user(&chat.opener, &chat.recipient).await;

    let items = chat.recipient.list_items(LIST_PATH).await;
    let mut field_names: Vec<_> = items[0].as_object().unwrap().keys().collect();
    field_names.sort();
    assert_eq!(
        field_names,
        ["conversation_id", "ended_at", "message_count", "started_at"]
    );
}

#[sqlx::test(migrations = false)]
async fn conversation_can_be_reported_after_the_sender_blocks(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_abusive_chat(&server).await;
    block_user(&chat.opener, &chat.recipient).await;

    report_conversation(&chat.recipient, &chat.id)
        .await
        .expect_success();

    assert!(
        Console::sign_in(&server)
            .await
            .get_queue()
            .await
            .contains("ひどい言葉")
    );
}

#[sqlx::test(migrations = false)]
async fn conversation_can_be_reported_for_30_days_after_the_sender_is_deleted(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_abusive_chat(&server).await;
    chat.opener.delete("/me").await.expect_success();

    server.clock.advance_time(TimeDelta::days(29));
    server.run_scheduled_jobs().await;
    report_conversation(&chat.recipient, &chat.id)
        .await
        .expect_success();
    server.clock.advance_time(TimeDelta::days(1));
    server.run_scheduled_jobs().await;

    assert!(chat.recipient.list_items(LIST_PATH).await.is_empty());
    report_conversation(&chat.recipient, &chat.id)
        .await
        .expect_error(404, "not_found");
    assert!(
        Console::sign_in(&server)
            .await
            .get_queue()
            .await
            .contains("ひどい言葉")
    );
}

#[sqlx::test(migrations = false)]
async fn third_user_cannot_report_an_ended_conversation(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_abusive_chat(&server).await;
    block_user(&chat.opener, &chat.recipient).await;

    report_conversation(&server.create_user().await, &chat.id)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn unblock_removes_the_conversation_from_the_list(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_abusive_chat(&server).await;
    block_user(&chat.recipient, &chat.opener).await;

    unblock_user(&chat.recipient, &chat.opener).await;

    assert!(chat.opener.list_items(LIST_PATH).await.is_empty());
    assert!(chat.recipient.list_items(LIST_PATH).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn conversation_that_the_recipient_never_saw_is_not_listed(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;

    block_user(&chat.opener, &chat.recipient).await;

    assert!(chat.recipient.list_items(LIST_PATH).await.is_empty());
}
