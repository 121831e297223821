use serde_json::json;
use sqlx::PgPool;
use tonaseki::reports::{
    ReportDetails, ReportReason, ReportTarget, ReportTargetType, submit_report,
};

use super::console::{Console, find_attribute_values, list_card_ids};
use crate::{
    chat::support::{create_chat, post_message},
    reports::support::{create_report, post_report},
    support::{TestServer, get_id},
    timeline::support::create_post,
};

#[sqlx::test(migrations = false)]
async fn queue_groups_by_target_and_sorts_by_severity_then_age(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (reporter, author) = (server.create_user().await, server.create_user().await);
    let mut report_ids = Vec::new();
    for body in ["古い宣伝", "新しい宣伝", "脅迫"] {
        let post_id = create_post(&author, body).await;
        report_ids.push((post_id, create_report(&reporter, "post", post_id).await));
    }
    let threat = post_report(
        &reporter,
        "post",
        report_ids[2].0,
        json!({"reason": "threat"}),
    )
    .await
    .expect_success();

    let queue = Console::sign_in(&server).await.get_queue().await;

    assert_eq!(
        list_card_ids(&queue),
        [get_id(&threat), report_ids[0].1, report_ids[1].1]
    );
    assert!(queue.contains("投稿への通報 2件"));
}

#[sqlx::test(migrations = false)]
async fn queue_pages_through_200_open_reports(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let reporter = server.create_user().await;
    let mut expected_ids = Vec::new();
    for _ in 0..200 {
        let target = ReportTarget {
            target_type: ReportTargetType::User,
            target_id: server.create_user().await.id,
        };
        let details = ReportDetails {
            reason: ReportReason::Spam,
            note: None,
            should_block: false,
        };
        expected_ids.push(
            submit_report(&server.app, reporter.id, target, details)
                .await
                .unwrap(),
        );
    }
    let console = Console::sign_in(&server).await;

    let mut html = console.get_queue().await;
    let mut card_ids = list_card_ids(&html);
    while let Some(cursor) = find_attribute_values(&html, "href=\"?cursor=").pop() {
        html = console
            .get_html(&format!("/staff/reports?cursor={cursor}"))
            .await;
        card_ids.extend(list_card_ids(&html));
    }

    assert_eq!(card_ids, expected_ids);
}

#[sqlx::test(migrations = false)]
async fn markup_in_a_nickname_post_or_report_is_text(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let markup = "<script>1</script>";
    let options = json!({"nickname": markup, "bio": markup});
    let (reporter, author) = (
        server.create_user_with(options.clone()).await,
        server.create_user_with(options).await,
    );
    let post_id = create_post(&author, markup).await;
    post_report(&reporter, "post", post_id, json!({"note": markup}))
        .await
        .expect_success();
    let console = Console::sign_in(&server).await;
    console.suspend_user(author.id).await;

    for path in [
        "/staff/reports",
        "/staff/actions",
        &format!("/staff/users/{}", author.id),
        &format!("/staff/users?search={markup}"),
    ] {
        let html = console.get_html(path).await;
        assert!(
            html.contains("&#60;script&#62;") && !html.contains("<script"),
            "{path}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn user_lookup_matches_id_address_and_nickname_as_typed(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server
        .create_user_with(json!({"nickname": "トラKing", "email": "tora@fan.example"}))
        .await;
    let other_user = server.create_user().await;
    let console = Console::sign_in(&server).await;

    for search in [&user.id.to_string(), "Ｔｏｒａ＠fan.example", "ﾄﾗking"] {
        let html = console
            .get_html(&format!("/staff/users?search={search}"))
            .await;
        assert!(
            html.contains(&user.email) && !html.contains(&other_user.email),
            "{search}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn user_page_shows_no_unreported_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    post_message(&chat.opener, &chat.id, "ふたりだけの話").await;
    create_report(&server.create_user().await, "user", chat.opener.id).await;

    let html = Console::sign_in(&server)
        .await
        .get_html(&format!("/staff/users/{}", chat.opener.id))
        .await;

    assert!(html.contains("ユーザーへの通報") && !html.contains("ふたりだけの話"));
}
