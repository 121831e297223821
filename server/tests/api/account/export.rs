use serde_json::json;
use sqlx::PgPool;

use super::{FRIEND_TEXT, MESSAGE_BODY, NICKNAME, create_user_with_history};
use crate::{fixtures::support::start_server_with_fixtures, support::TestServer};

#[sqlx::test(migrations = false)]
async fn export_holds_the_data_of_every_feature(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, _) = create_user_with_history(&server).await;
    user.put(
        "/me/notification-settings",
        json!({"notification_type": "like", "is_enabled": false}),
    )
    .await
    .expect_success();

    let export = user.get("/me/export").await.expect_success();

    assert_eq!(export["account"]["email"], user.email);
    assert_eq!(export["profile"]["nickname"], NICKNAME);
    assert_eq!(export["messages_sent"][0]["body"], MESSAGE_BODY);
    for (section_name, section) in export.as_object().unwrap() {
        assert_ne!(*section, json!([]), "{section_name} must not be empty");
    }
}

#[sqlx::test(migrations = false)]
async fn export_holds_no_credential_and_no_text_of_another_user(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, friend) = create_user_with_history(&server).await;

    let export = user.get("/me/export").await.expect_success().to_string();

    for excluded_text in [FRIEND_TEXT, &friend.email, "argon2", "device-token-of-user"] {
        assert!(!export.contains(excluded_text), "{excluded_text}");
    }
}

#[sqlx::test(migrations = false)]
async fn sixth_export_in_an_hour_is_rate_limited(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    for _ in 0..5 {
        user.get("/me/export").await.expect_success();
    }

    user.get("/me/export")
        .await
        .expect_error(429, "rate_limited");
}
