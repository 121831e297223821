use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{
    TestChat, create_chat, list_message_bodies, open_conversation, post_message, request_message,
};
use crate::support::TestServer;

async fn create_chat_with_60_messages(server: &TestServer) -> TestChat {
    let chat = create_chat(server).await;
    for number in 1..=60 {
        post_message(&chat.opener, &chat.id, &number.to_string()).await;
    }
    chat
}

async fn list_sequence_numbers(chat: &TestChat, query: &str) -> Vec<i64> {
    let messages = chat
        .recipient
        .list_items(&format!("/conversations/{}/messages{query}", chat.id))
        .await;
    messages
        .iter()
        .map(|message| message["sequence_number"].as_i64().unwrap())
        .collect()
}

#[sqlx::test(migrations = false)]
async fn catch_up_returns_missed_messages_oldest_first(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_60_messages(&server).await;

    assert_eq!(
        list_sequence_numbers(&chat, "?after_sequence_number=0").await,
        Vec::from_iter(1..=60)
    );
    assert_eq!(
        list_sequence_numbers(&chat, "?after_sequence_number=58").await,
        [59, 60]
    );
}

#[sqlx::test(migrations = false)]
async fn history_pages_newest_first(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_60_messages(&server).await;

    assert_eq!(
        list_sequence_numbers(&chat, "").await,
        Vec::from_iter((1..=60).rev())
    );
    assert_eq!(
        list_sequence_numbers(&chat, "?before_sequence_number=56").await,
        Vec::from_iter((1..=55).rev())
    );
}

#[sqlx::test(migrations = false)]
async fn list_item_has_the_partner_the_last_message_and_the_unread_count(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "first").await;
    post_message(&chat.opener, &chat.id, "second").await;

    let item = &chat.recipient.list_items("/conversations").await[0];

    assert_eq!(item["partner"]["user_id"], json!(chat.opener.id));
    assert_eq!(item["last_message"]["body"], "second");
    assert_eq!(item["unread_count"], 2);
}

#[sqlx::test(migrations = false)]
async fn list_pages_by_latest_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user_with(json!({"like_balance": 66})).await;
    let mut expected_ids = Vec::new();
    for _ in 0..22 {
        server.clock.advance_time(TimeDelta::seconds(1));
        expected_ids.insert(
            0,
            open_conversation(&user, &server.create_user().await).await,
        );
    }

    expected_ids.rotate_right(1);
    post_message(&user, &expected_ids[0], "moves to the top").await;

    let ids: Vec<Value> = user
        .list_items("/conversations")
        .await
        .iter()
        .map(|item| item["id"].clone())
        .collect();
    assert_eq!(ids, expected_ids);
}

#[sqlx::test(migrations = false)]
async fn invalid_body_gets_a_field_error_and_is_not_stored(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;

    for (body, expected_code) in [
        (" \u{200B}\n", "required"),
        (&"あ".repeat(1001), "too_long"),
        ("a\0b", "invalid"),
    ] {
        request_message(&chat.opener, &chat.id, body)
            .await
            .expect_field_error("body", expected_code);
    }

    assert!(list_message_bodies(&chat.opener, &chat.id).await.is_empty());
}
