use serde_json::json;
use sqlx::PgPool;

use super::support::set_switch;
use crate::{
    chat::support::{create_chat, post_message},
    likes::support::send_like,
    support::{TestServer, socket::TestSocket},
};

#[sqlx::test(migrations = false)]
async fn switches_are_stored_per_type(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    set_switch(&user, "like", false).await;
    set_switch(&user, "comment", false).await;
    set_switch(&user, "like", true).await;

    let settings = user.get("/me/notification-settings").await.expect_success();
    assert_eq!(
        settings,
        json!({"is_push_available": true, "disabled_types": ["comment"]})
    );
}

#[sqlx::test(migrations = false)]
async fn like_sends_a_notification_frame(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sender = server.create_user_with(json!({"like_balance": 1})).await;
    let recipient = server.create_user().await;
    let mut socket = TestSocket::connect(&recipient).await;

    send_like(&sender, &recipient).await.expect_success();

    assert_eq!(
        socket.receive_frame_of_type("notification").await,
        json!({"type": "notification", "notification_type": "like", "actor_id": sender.id, "target_id": sender.id}),
    );
}

#[sqlx::test(migrations = false)]
async fn disabled_type_updates_badges_without_a_notification_frame(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let sender = server.create_user_with(json!({"like_balance": 1})).await;
    set_switch(&chat.recipient, "like", false).await;
    let mut socket = TestSocket::connect(&chat.recipient).await;

    send_like(&sender, &chat.recipient).await.expect_success();
    post_message(&chat.opener, &chat.id, "ends the sequence of frames").await;

    let mut frame = socket.receive_frame().await;
    assert_eq!(frame["type"], "state.changed");
    while frame["type"] == "state.changed" {
        frame = socket.receive_frame().await;
    }
    assert_eq!(frame["type"], "message.new");
}

#[sqlx::test(migrations = false)]
async fn message_switch_controls_should_notify(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut socket = TestSocket::connect(&chat.recipient).await;

    for is_enabled in [false, true] {
        set_switch(&chat.recipient, "message", is_enabled).await;
        post_message(&chat.opener, &chat.id, "hello").await;
        assert_eq!(
            socket.receive_frame_of_type("message.new").await["should_notify"],
            is_enabled
        );
    }
}
