use serde_json::json;
use sqlx::PgPool;

use super::support::{block_user, unblock_user};
use crate::{
    chat::support::{create_chat, post_message, request_message},
    fixtures::support::start_server_with_fixtures,
    likes::support::{make_friends, send_like},
    notifications::support::register_device,
    recruitments::support::{add_companion, create_recruitment, get_state},
    support::{TestServer, socket::TestSocket, wait_until},
};

#[sqlx::test(migrations = false)]
async fn unblock_restores_neither_the_friendship_nor_the_likes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let first = server.create_user_with(json!({"like_balance": 1})).await;
    let second = server.create_user_with(json!({"like_balance": 1})).await;
    make_friends(&first, &second).await;

    block_user(&first, &second).await;
    unblock_user(&first, &second).await;

    let detail = first
        .get(&format!("/users/{}", second.id))
        .await
        .expect_success();
    assert_eq!(detail["is_friend"], false);
    assert_eq!(first.get_like_balance().await, 0);
}

#[sqlx::test(migrations = false)]
async fn block_frees_the_seat_of_an_accepted_companion(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, companion) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    add_companion(&owner, &companion, &recruitment_path).await;

    block_user(&companion, &owner).await;

    assert_eq!(get_state(&owner, &recruitment_path).await, "open");
}

#[sqlx::test(migrations = false)]
async fn block_concurrent_with_a_like_back_leaves_no_friendship(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    for _ in 0..10 {
        let first = server.create_user_with(json!({"like_balance": 1})).await;
        let second = server.create_user_with(json!({"like_balance": 1})).await;
        send_like(&first, &second).await.expect_success();

        let _ = tokio::join!(block_user(&first, &second), send_like(&second, &first));
    }

    let friendship_count: i64 = sqlx::query_scalar("SELECT count(*) FROM friendships")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(friendship_count, 0);
}

#[sqlx::test(migrations = false)]
async fn block_refreshes_the_blocked_users_conversations(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut socket = TestSocket::connect(&chat.opener).await;

    block_user(&chat.recipient, &chat.opener).await;

    socket.expect_state_change("conversations").await;
}

#[sqlx::test(migrations = false)]
async fn block_refuses_messages_on_an_open_socket(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut socket = TestSocket::connect(&chat.opener).await;

    block_user(&chat.recipient, &chat.opener).await;

    assert_eq!(
        socket.send_message(&chat.id, "返事して").await["code"],
        "not_found"
    );
}

#[sqlx::test(migrations = false)]
async fn blocked_user_causes_no_push(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let third_user = server.create_user_with(json!({"like_balance": 1})).await;
    register_device(&chat.recipient, "device-token").await;
    block_user(&chat.recipient, &chat.opener).await;

    request_message(&chat.opener, &chat.id, "返事して")
        .await
        .expect_error(404, "not_found");
    send_like(&third_user, &chat.recipient)
        .await
        .expect_success();

    let sends = wait_until("the third user's push", async || {
        Some(server.push.list_sends()).filter(|sends| !sends.is_empty())
    })
    .await;
    let actor_ids: Vec<_> = sends
        .iter()
        .map(|send| send.notification.actor_id)
        .collect();
    assert_eq!(actor_ids, [Some(third_user.id)]);
}

#[sqlx::test(migrations = false)]
async fn counter_block_outlasts_the_first_block(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "こんにちは").await;
    block_user(&chat.opener, &chat.recipient).await;
    block_user(&chat.recipient, &chat.opener).await;
    assert!(chat.recipient.list_items("/blocks").await.is_empty());

    unblock_user(&chat.opener, &chat.recipient).await;

    request_message(&chat.opener, &chat.id, "また来たよ")
        .await
        .expect_error(404, "not_found");
    assert_eq!(chat.recipient.list_items("/blocks").await.len(), 1);
}
