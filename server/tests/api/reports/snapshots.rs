use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::create_report;
use crate::{
    chat::support::{create_chat, post_message},
    profiles::support::{add_profile_photo, save_profile},
    staff::console::Console,
    support::{TestServer, get_id},
    timeline::support::create_post,
};

#[sqlx::test(migrations = false)]
async fn edited_bio_still_shows_as_reported(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server
        .create_user_with(json!({"bio": "チケット売ります"}))
        .await;
    create_report(&server.create_user().await, "user", author.id).await;

    save_profile(&author, json!({"bio": "野球が好きです"}))
        .await
        .expect_success();

    let queue = Console::sign_in(&server).await.get_queue().await;
    assert!(queue.contains("チケット売ります"));
    assert!(!queue.contains("野球が好きです"));
}

#[sqlx::test(migrations = false)]
async fn bio_and_photo_survive_the_deletion_of_their_author(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server
        .create_user_with(json!({"bio": "チケット売ります"}))
        .await;
    let photo_path = format!(
        "/staff/photos/{}",
        get_id(&add_profile_photo(&author).await)
    );
    create_report(&server.create_user().await, "user", author.id).await;

    author.delete("/me").await.expect_success();
    server.run_scheduled_jobs().await;

    let console = Console::sign_in(&server).await;
    let queue = console.get_queue().await;
    assert!(queue.contains("チケット売ります") && queue.contains(&photo_path));
    let jpeg = console.get(&photo_path).await.bytes().await.unwrap();
    assert_eq!(image::load_from_memory(&jpeg).unwrap().width(), 16);
}

#[sqlx::test(migrations = false)]
async fn deleted_post_still_shows_as_reported(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server.create_user().await;
    let post_id = create_post(&author, "すぐ消す悪口").await;
    create_report(&server.create_user().await, "post", post_id).await;

    author
        .delete(&format!("/posts/{post_id}"))
        .await
        .expect_success();

    assert!(
        Console::sign_in(&server)
            .await
            .get_queue()
            .await
            .contains("すぐ消す悪口")
    );
}

#[sqlx::test(migrations = false)]
async fn message_snapshot_holds_earlier_messages_and_no_later_one(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "前の発言").await;
    let reported = post_message(&chat.opener, &chat.id, "問題の発言").await;
    post_message(&chat.recipient, &chat.id, "あとの発言").await;

    create_report(&chat.recipient, "message", get_id(&reported)).await;

    let queue = Console::sign_in(&server).await.get_queue().await;
    assert_eq!(
        ["前の発言", "問題の発言", "あとの発言"].map(|text| queue.contains(text)),
        [true, true, false]
    );
}

#[sqlx::test(migrations = false)]
async fn snapshot_is_purged_90_days_after_resolution(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server.create_user().await;
    add_profile_photo(&author).await;
    let report_id = create_report(&server.create_user().await, "user", author.id).await;
    let count_stored_rows = async |day_count| -> (i64, i64) {
        server.clock.advance_time(TimeDelta::days(day_count));
        server.run_scheduled_jobs().await;
        let query = "SELECT count(snapshot), (SELECT count(*) FROM snapshot_photos) FROM reports";
        sqlx::query_as(query).fetch_one(&pool).await.unwrap()
    };
    assert_eq!(count_stored_rows(100).await, (1, 1));

    Console::sign_in(&server)
        .await
        .decide(report_id, "dismiss")
        .await;

    assert_eq!(count_stored_rows(89).await, (1, 1));
    assert_eq!(count_stored_rows(1).await, (0, 0));
}

#[sqlx::test(migrations = false)]
async fn purge_keeps_a_photo_that_an_open_report_shows(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);
    let photo_path = format!(
        "/staff/photos/{}",
        get_id(&add_profile_photo(&author).await)
    );
    let report_id = create_report(&reporter, "user", author.id).await;
    Console::sign_in(&server)
        .await
        .decide(report_id, "dismiss")
        .await;
    create_report(&reporter, "user", author.id).await;

    server.clock.advance_time(TimeDelta::days(90));
    server.run_scheduled_jobs().await;

    assert_eq!(
        Console::sign_in(&server)
            .await
            .get(&photo_path)
            .await
            .status(),
        200
    );
}
