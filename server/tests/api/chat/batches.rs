//! Group commit.

use futures_util::future::join_all;
use sqlx::PgPool;
use tonaseki::{
    chat::{NewMessage, store_messages},
    error::ErrorCode,
};
use uuid::Uuid;

use super::support::{
    TestChat, create_chat, get_conversation, get_unread_count, post_message, request_message,
};
use crate::support::{TestServer, TestUser};

fn build_message(chat: &TestChat, sender: &TestUser, body: &str) -> NewMessage {
    NewMessage {
        conversation_id: chat.id.parse().unwrap(),
        sender_id: sender.id,
        client_id: Uuid::new_v4(),
        body: body.to_owned(),
    }
}

/// Returns the sequence number or the error code of each message.
async fn store_batch(server: &TestServer, messages: &[NewMessage]) -> Vec<Result<i64, ErrorCode>> {
    let mut connection = server.app.pool.acquire().await.unwrap();
    let results = store_messages(&mut connection, messages, server.app.now())
        .await
        .unwrap();
    results
        .into_iter()
        .map(|result| {
            result
                .map(|ack| ack.sequence_number)
                .map_err(|error| error.code)
        })
        .collect()
}

#[sqlx::test(migrations = false)]
async fn batch_numbers_and_counts_each_conversation_separately(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = (create_chat(&server).await, create_chat(&server).await);
    post_message(&first.opener, &first.id, "a").await;
    let messages = [
        build_message(&first, &first.opener, "b"),
        build_message(&second, &second.opener, "x"),
        build_message(&first, &first.recipient, "c"),
        build_message(&first, &first.opener, "d"),
    ];

    assert_eq!(
        store_batch(&server, &messages).await,
        [Ok(2), Ok(1), Ok(3), Ok(4)]
    );

    let unread_counts =
        join_all([&first.recipient, &first.opener, &second.recipient].map(get_unread_count)).await;
    assert_eq!(unread_counts, [3, 1, 1]);
}

#[sqlx::test(migrations = false)]
async fn duplicate_within_a_batch_leaves_no_gap(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let original = build_message(&chat, &chat.opener, "a");
    let duplicate = NewMessage {
        body: "a".to_owned(),
        ..original
    };

    let results = store_batch(
        &server,
        &[original, duplicate, build_message(&chat, &chat.opener, "b")],
    )
    .await;

    assert_eq!(results, [Ok(1), Ok(1), Ok(2)]);
}

#[sqlx::test(migrations = false)]
async fn refusals_do_not_affect_the_rest_of_a_batch(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (chat, suspended_chat) = (create_chat(&server).await, create_chat(&server).await);
    server.suspend_user(&suspended_chat.opener).await;
    let messages = [
        build_message(&chat, &suspended_chat.recipient, "not a participant"),
        build_message(&suspended_chat, &suspended_chat.opener, "suspended"),
        build_message(&chat, &chat.opener, "accepted"),
    ];

    let results = store_batch(&server, &messages).await;

    assert_eq!(
        results,
        [
            Err(ErrorCode::NotFound),
            Err(ErrorCode::AccountSuspended),
            Ok(1)
        ]
    );
}

#[sqlx::test(migrations = false)]
async fn database_error_of_one_message_fails_no_other_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    sqlx::query("ALTER TABLE messages ADD CHECK (body <> 'invalid')")
        .execute(&pool)
        .await
        .unwrap();
    let bodies = ["valid", "invalid", "valid"].repeat(10);

    let responses = join_all(
        bodies
            .iter()
            .map(|body| request_message(&chat.opener, &chat.id, body)),
    )
    .await;

    let statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    assert_eq!(statuses, [200, 500, 200].repeat(10));
    assert_eq!(
        get_conversation(&chat.opener, &chat.id).await["last_sequence_number"],
        20
    );
}
