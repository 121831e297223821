//! The handshake, invalid frames and limits.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use tonaseki::infrastructure::events::MAX_SOCKETS_PER_USER;

use super::support::create_chat;
use crate::support::{
    TestServer,
    socket::{TestSocket, build_send_frame},
    wait_until,
};

#[sqlx::test(migrations = false)]
async fn handshake_refuses_a_missing_or_unknown_token(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_eq!(
        TestSocket::try_connect(&server.client).await.err(),
        Some(401)
    );
    assert_eq!(
        TestSocket::try_connect(&server.client.with_token("unknown"))
            .await
            .err(),
        Some(401)
    );
}

#[sqlx::test(migrations = false)]
async fn malformed_frame_gets_an_error_and_the_socket_stays_open(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut socket = TestSocket::connect(&server.create_user().await.client).await;

    for text in [
        "",
        "{",
        "[]",
        "null",
        r#"{"type":"unknown"}"#,
        r#"{"type":"message.send"}"#,
    ] {
        socket.send_raw(text).await;
        assert_eq!(
            socket.receive_reply().await["code"],
            "malformed_request",
            "frame: {text}"
        );
    }

    socket.send_frame(&json!({"type": "ping"})).await;
    assert_eq!(socket.receive_frame().await, json!({"type": "pong"}));
}

#[sqlx::test(migrations = false)]
async fn error_of_a_malformed_send_carries_its_client_id(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut socket = TestSocket::connect(&server.create_user().await.client).await;
    let frame = build_send_frame("not-a-uuid", "hello");

    socket.send_frame(&frame).await;

    assert_eq!(
        socket.receive_reply().await["client_id"],
        frame["client_id"]
    );
}

#[sqlx::test(migrations = false)]
async fn blank_body_gets_a_field_error_frame(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;

    let reply = TestSocket::connect(&chat.opener)
        .await
        .send_message(&chat.id, " ")
        .await;

    assert_eq!(
        (&reply["code"], &reply["field_errors"]),
        (&json!("validation_failed"), &json!({"body": "required"}))
    );
}

#[sqlx::test(migrations = false)]
async fn binary_frame_closes_the_socket(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut socket = TestSocket::connect(&server.create_user().await.client).await;

    socket.send_raw(vec![0_u8; 4]).await;

    socket.expect_close(1008).await;
}

#[sqlx::test(migrations = false)]
async fn frame_over_128_kib_closes_the_socket(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut socket = TestSocket::connect(&server.create_user().await.client).await;

    socket.send_raw("x".repeat(128 * 1024 + 1)).await;

    socket.expect_close(1008).await;
}

#[sqlx::test(migrations = false)]
async fn socket_over_the_per_user_limit_is_refused_until_one_closes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let mut sockets = join_all((0..MAX_SOCKETS_PER_USER).map(|_| TestSocket::connect(&user))).await;
    assert_eq!(TestSocket::try_connect(&user).await.err(), Some(429));

    sockets.pop();

    wait_until("a handshake to succeed", async || {
        TestSocket::try_connect(&user).await.ok()
    })
    .await;
}

#[sqlx::test(migrations = false)]
async fn send_over_the_message_rate_limit_gets_a_retry_delay(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut socket = TestSocket::connect(&chat.opener).await;

    let mut ack_count = 0;
    let error = loop {
        let reply = socket.send_message(&chat.id, "flood").await;
        if reply["type"] == "error" {
            break reply;
        }
        ack_count += 1;
    };

    assert!(ack_count >= 120, "refused after {ack_count} messages");
    assert_eq!(
        (&error["code"], &error["retry_after_seconds"]),
        (&json!("rate_limited"), &json!(1))
    );
}
