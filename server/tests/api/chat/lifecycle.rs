//! The reasons for which the server closes a socket.

use serde_json::json;
use sqlx::PgPool;

use super::support::{create_chat, create_second_session, post_message};
use crate::support::{TestServer, socket::TestSocket, wait_until};

#[sqlx::test(migrations = false)]
async fn sign_out_closes_only_that_sessions_socket(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut signed_out_socket = TestSocket::connect(&chat.opener).await;
    let mut other_socket =
        TestSocket::connect(&create_second_session(&server, &chat.opener).await.client).await;

    chat.opener
        .post("/auth/logout", json!({}))
        .await
        .expect_success();

    signed_out_socket.expect_close(4401).await;
    assert_eq!(
        other_socket.send_message(&chat.id, "still here").await["type"],
        "message.ack"
    );
}

#[sqlx::test(migrations = false)]
async fn suspension_closes_the_socket_on_another_instance(pool: PgPool) {
    let (first_server, second_server) = (
        TestServer::start(&pool).await,
        TestServer::start(&pool).await,
    );
    let user = first_server.create_user().await;
    let mut socket = TestSocket::connect(&user).await;

    second_server.suspend_user(&user).await;

    socket.expect_close(4403).await;
    assert_eq!(TestSocket::try_connect(&user).await.err(), Some(403));
}

#[sqlx::test(migrations = false)]
async fn lost_listener_connection_resynchronizes_sockets_and_recovers(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut socket = TestSocket::connect(&chat.recipient).await;

    sqlx::query(
        r#"SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND query = 'LISTEN "events"'"#,
    )
    .execute(&pool)
    .await
    .unwrap();

    socket.expect_close(4409).await;
    let mut socket = TestSocket::connect(&chat.recipient).await;
    post_message(&chat.opener, &chat.id, "after the outage").await;
    assert_eq!(
        socket.receive_frame_of_type("message.new").await["body"],
        "after the outage"
    );
}

#[sqlx::test(migrations = false)]
async fn shutdown_closes_sockets_and_ends_every_task(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut socket = TestSocket::connect(&server.create_user().await.client).await;

    server.app.shutdown.cancel();

    socket.expect_close(1001).await;
    wait_until("all tasks to end", async || {
        server.app.tasks.is_empty().then_some(())
    })
    .await;
}
