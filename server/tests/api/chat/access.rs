use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use tonaseki::chat::set_message_hidden;

use super::support::{
    create_chat, get_conversation, get_unread_count, list_message_bodies, post_message,
    request_conversation, request_message,
};
use crate::{
    blocks::support::block_user,
    support::{TestServer, TestUser, get_id, socket::TestSocket},
};

async fn expect_no_access(user: &TestUser, conversation_id: &str) {
    let path = format!("/conversations/{conversation_id}");
    user.get(&path).await.expect_error(404, "not_found");
    user.get(&format!("{path}/messages"))
        .await
        .expect_error(404, "not_found");
    user.post(&format!("{path}/read"), json!({"sequence_number": 1}))
        .await
        .expect_error(404, "not_found");
    request_message(user, conversation_id, "refused")
        .await
        .expect_error(404, "not_found");
    let reply = TestSocket::connect(user)
        .await
        .send_message(conversation_id, "refused")
        .await;
    assert_eq!(reply["code"], "not_found");
    assert!(user.list_items("/conversations").await.is_empty());
    assert_eq!(get_unread_count(user).await, 0);
}

async fn list_stored_bodies(pool: &PgPool) -> Vec<Option<String>> {
    sqlx::query_scalar("SELECT body FROM messages ORDER BY sequence_number")
        .fetch_all(pool)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn user_cannot_read_or_write_another_pairs_conversation(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "private").await;

    expect_no_access(&server.create_user().await, &chat.id).await;

    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        ["private"]
    );
}

#[sqlx::test(migrations = false)]
async fn socket_receives_nothing_of_another_pairs_conversation(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (other_chat, own_chat) = (create_chat(&server).await, create_chat(&server).await);
    let mut socket = TestSocket::connect(&own_chat.recipient).await;

    post_message(&other_chat.opener, &other_chat.id, "private").await;
    post_message(&own_chat.opener, &own_chat.id, "own").await;

    assert_eq!(
        socket.receive_frame_of_type("message.new").await["body"],
        "own"
    );
}

#[sqlx::test(migrations = false)]
async fn block_removes_the_conversation_for_both_users(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "hello").await;
    post_message(&chat.recipient, &chat.id, "goodbye").await;

    block_user(&chat.recipient, &chat.opener).await;

    expect_no_access(&chat.opener, &chat.id).await;
    expect_no_access(&chat.recipient, &chat.id).await;
    request_conversation(&chat.opener, &chat.recipient, 3)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn suspension_removes_the_conversation_for_the_partner(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "hello").await;

    server.suspend_user(&chat.opener).await;

    expect_no_access(&chat.recipient, &chat.id).await;
}

#[sqlx::test(migrations = false)]
async fn hidden_message_loses_its_body_live_and_in_history(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let ack = post_message(&chat.opener, &chat.id, "abusive").await;
    let mut socket = TestSocket::connect(&chat.recipient).await;

    let message_id = get_id(&ack);
    set_message_hidden(&mut pool.acquire().await.unwrap(), message_id, true)
        .await
        .unwrap();

    let frame = socket.receive_frame_of_type("message.updated").await;
    assert_eq!((&frame["id"], &frame["body"]), (&ack["id"], &json!(null)));
    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        [json!(null)]
    );
    assert_eq!(
        get_conversation(&chat.recipient, &chat.id).await["last_message"]["body"],
        json!(null)
    );
}

#[sqlx::test(migrations = false)]
async fn deleted_users_message_bodies_are_erased_after_30_days(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "erased").await;
    post_message(&chat.recipient, &chat.id, "kept").await;
    chat.opener.delete("/me").await.expect_success();

    server.clock.advance_time(TimeDelta::days(29));
    server.run_scheduled_jobs().await;
    assert_eq!(
        list_stored_bodies(&pool).await,
        [Some("erased".to_owned()), Some("kept".to_owned())]
    );

    server.clock.advance_time(TimeDelta::days(1));
    server.run_scheduled_jobs().await;
    assert_eq!(
        list_stored_bodies(&pool).await,
        [None, Some("kept".to_owned())]
    );
}
