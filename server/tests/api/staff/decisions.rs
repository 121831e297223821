use serde_json::{Value, json};
use sqlx::PgPool;

use super::console::{Console, list_card_ids};
use crate::{
    chat::support::{create_chat, post_message},
    fixtures::support::start_server_with_fixtures,
    profiles::support::{add_profile_photo, save_profile},
    recruitments::support::post_recruitment,
    reports::support::create_report,
    support::{TestServer, get_id},
    timeline::support::{create_comment, create_post},
};

#[sqlx::test(migrations = false)]
async fn hide_removes_each_kind_of_content_and_undo_restores_it(pool: PgPool) {
    const TEXT: &str = "問題の内容";
    let server = start_server_with_fixtures(&pool).await;
    let chat = create_chat(&server).await;
    let (author, reporter) = (&chat.opener, &chat.recipient);
    let parent_id = create_post(reporter, "今日は現地です").await;
    save_profile(author, json!({"bio": TEXT}))
        .await
        .expect_success();
    let cases = [
        ("post", create_post(author, TEXT).await, "/posts".to_owned()),
        (
            "comment",
            create_comment(author, parent_id, TEXT).await,
            format!("/posts/{parent_id}/comments"),
        ),
        (
            "message",
            get_id(&post_message(author, &chat.id, TEXT).await),
            format!("/conversations/{}/messages", chat.id),
        ),
        (
            "recruitment",
            get_id(
                &post_recruitment(author, json!({"note": TEXT}))
                    .await
                    .expect_success(),
            ),
            "/recruitments".to_owned(),
        ),
        ("user", author.id, format!("/users/{}", author.id)),
    ];
    let console = Console::sign_in(&server).await;

    for (action_id, (target_type, target_id, path)) in (1..).zip(cases) {
        let is_shown = async || {
            reporter
                .get(&path)
                .await
                .expect_success()
                .to_string()
                .contains(TEXT)
        };
        let report_id = create_report(reporter, target_type, target_id).await;

        assert_eq!(console.decide(report_id, "hide").await, "hidden");
        assert!(!is_shown().await, "{target_type} must be hidden");
        assert_eq!(console.undo(action_id).await, "undone");
        assert!(is_shown().await, "{target_type} must be restored");
    }
    assert_eq!(list_card_ids(&console.get_queue().await).len(), 5);
}

#[sqlx::test(migrations = false)]
async fn undo_of_a_profile_hide_restores_the_photo_and_keeps_a_newer_bio(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server
        .create_user_with(json!({"bio": "古い自己紹介"}))
        .await;
    let photo = add_profile_photo(&author).await;
    let photo_url = photo["url"].as_str().unwrap();
    let console = Console::sign_in(&server).await;
    console
        .decide(
            create_report(&server.create_user().await, "user", author.id).await,
            "hide",
        )
        .await;
    assert_eq!(server.client.get(photo_url).await.status, 404);
    save_profile(&author, json!({"bio": "新しい自己紹介"}))
        .await
        .expect_success();

    console.undo(1).await;

    let profile = author.get("/me").await.expect_success()["profile"].take();
    assert_eq!(
        (&profile["bio"], &profile["photos"]),
        (&json!("新しい自己紹介"), &Value::from(vec![photo.clone()]))
    );
    assert_eq!(server.client.get(photo_url).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn dismiss_closes_the_report_and_keeps_the_content(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let reporter = server.create_user().await;
    let post_id = create_post(&server.create_user().await, "ふつうの投稿").await;
    let report_id = create_report(&reporter, "post", post_id).await;
    let console = Console::sign_in(&server).await;

    assert_eq!(console.decide(report_id, "dismiss").await, "dismissed");

    assert!(list_card_ids(&console.get_queue().await).is_empty());
    reporter
        .get(&format!("/posts/{post_id}"))
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn only_one_of_two_concurrent_moderators_acts(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = (
        Console::sign_in(&server).await,
        Console::sign_in(&server).await,
    );
    let (reporter, author) = (server.create_user().await, server.create_user().await);

    for _ in 0..8 {
        let post_id = create_post(&author, "宣伝です").await;
        let report_id = create_report(&reporter, "post", post_id).await;

        let (hide, dismiss) = tokio::join!(
            first.decide(report_id, "hide"),
            second.decide(report_id, "dismiss")
        );

        let post_status = reporter.get(&format!("/posts/{post_id}")).await.status;
        let result = (hide.as_str(), dismiss.as_str(), post_status);
        assert!(
            matches!(
                result,
                ("hidden", "already_handled", 404) | ("already_handled", "dismissed", 200)
            ),
            "{result:?}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn report_that_arrived_after_the_page_loaded_stays_open(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let author = server.create_user().await;
    let seen_id = create_report(&server.create_user().await, "user", author.id).await;
    let unseen_id = create_report(&server.create_user().await, "user", author.id).await;
    let console = Console::sign_in(&server).await;

    console.decide(seen_id, "dismiss").await;

    assert_eq!(list_card_ids(&console.get_queue().await), [unseen_id]);
}

#[sqlx::test(migrations = false)]
async fn second_undo_changes_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let report_id = create_report(
        &server.create_user().await,
        "user",
        server.create_user().await.id,
    )
    .await;
    let console = Console::sign_in(&server).await;
    console.decide(report_id, "dismiss").await;

    assert_eq!(
        [console.undo(1).await, console.undo(1).await],
        ["undone", "already_handled"]
    );
}
