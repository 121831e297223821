use serde_json::{Value, json};
use sqlx::PgPool;

use super::console::Console;
use crate::{
    chat::support::{create_chat, list_message_bodies, post_message, request_message},
    reports::support::create_report,
    support::{TestServer, TestUser, socket::TestSocket, wait_until},
    timeline::support::create_post,
};

async fn get_status(user: &TestUser) -> Value {
    user.get("/me").await.expect_success()["status"].take()
}

#[sqlx::test(migrations = false)]
async fn suspension_closes_a_socket_on_another_instance_and_stores_no_further_message(
    pool: PgPool,
) {
    let (chat_instance, console_instance) = (
        TestServer::start(&pool).await,
        TestServer::start(&pool).await,
    );
    let chat = create_chat(&chat_instance).await;
    post_message(&chat.opener, &chat.id, "停止の前").await;
    let mut socket = TestSocket::connect(&chat.opener).await;
    let console = Console::sign_in(&console_instance).await;

    assert_eq!(console.suspend_user(chat.opener.id).await, "suspended");

    socket.expect_close(4403).await;
    assert_eq!(TestSocket::try_connect(&chat.opener).await.err(), Some(403));
    request_message(&chat.opener, &chat.id, "停止のあと")
        .await
        .expect_error(403, "account_suspended");
    console.undo(1).await;
    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        ["停止の前"]
    );
}

#[sqlx::test(migrations = false)]
async fn suspended_user_gets_a_mail_and_reads_the_reason_in_their_language(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);
    author
        .put("/me/preferences", json!({"language": "en"}))
        .await
        .expect_success();
    let report_id = create_report(&reporter, "user", author.id).await;

    Console::sign_in(&server)
        .await
        .decide(report_id, "suspend")
        .await;

    assert_eq!(
        author.get("/me").await.expect_success()["suspension_reason"],
        "Spam or solicitation"
    );
    reporter
        .get(&format!("/users/{}", author.id))
        .await
        .expect_error(404, "not_found");
    let mail = wait_until("the suspension notice", async || {
        server.mail.list_mail(Some(&author.email)).pop()
    })
    .await;
    assert!(mail.subject.contains("suspended"), "{}", mail.subject);
}

#[sqlx::test(migrations = false)]
async fn undo_of_a_report_closed_after_the_suspension_keeps_the_suspension(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);
    let first_id = create_report(&reporter, "user", author.id).await;
    let second_id = create_report(&reporter, "post", create_post(&author, "宣伝です").await).await;
    let console = Console::sign_in(&server).await;
    console.decide(first_id, "suspend").await;
    assert_eq!(console.decide(second_id, "suspend").await, "closed");

    console.undo(2).await;

    assert_eq!(get_status(&author).await, "suspended");
}

#[sqlx::test(migrations = false)]
async fn status_changes_are_undone_newest_first(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let console = Console::sign_in(&server).await;
    console.suspend_user(user.id).await;
    console
        .submit(&format!("/staff/users/{}/reinstate", user.id), &[])
        .await;
    console.suspend_user(user.id).await;

    assert_eq!(console.undo(1).await, "superseded");
    for (action_id, expected_status) in [(3, "active"), (2, "suspended"), (1, "active")] {
        assert_eq!(console.undo(action_id).await, "undone");
        assert_eq!(get_status(&user).await, expected_status);
    }
}

#[sqlx::test(migrations = false)]
async fn suspension_and_its_undo_refresh_a_connected_partner(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "未読のメッセージ").await;
    let mut socket = TestSocket::connect(&chat.recipient).await;
    let console = Console::sign_in(&server).await;

    console.suspend_user(chat.opener.id).await;
    socket.expect_state_change("users").await;

    console.undo(1).await;
    socket.expect_state_change("users").await;
}
