use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use tonaseki_dev::test_users::TEST_PASSWORD;

use super::{EMAIL, PASSWORD, log_in, receive_code, verify_code};
use crate::support::{ApiResponse, TestServer, TestUser, wait_until};

async fn lock_out_password(server: &TestServer, email: &str) {
    for _ in 0..10 {
        log_in(server, email, "wrong password")
            .await
            .expect_error(401, "invalid_credentials");
    }
}

async fn change_password(user: &TestUser, current_password: &str) -> ApiResponse {
    user.put(
        "/me/password",
        json!({"current_password": current_password, "password": PASSWORD}),
    )
    .await
}

#[sqlx::test(migrations = false)]
async fn wrong_password_and_unknown_address_give_the_same_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    let known = log_in(&server, &user.email, PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");
    let unknown = log_in(&server, EMAIL, PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");

    assert_eq!(known, unknown);
}

#[sqlx::test(migrations = false)]
async fn ten_failures_lock_the_password_for_15_minutes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    lock_out_password(&server, &user.email).await;

    log_in(&server, &user.email, TEST_PASSWORD)
        .await
        .expect_error(429, "rate_limited");

    server.clock.advance_time(TimeDelta::minutes(15));
    log_in(&server, &user.email, TEST_PASSWORD)
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn password_lockout_leaves_code_sign_in_available(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    lock_out_password(&server, &user.email).await;

    let code = receive_code(&server, &user.email).await;

    verify_code(&server, &user.email, &code)
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn password_change_revokes_only_the_other_sessions(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let other_session = log_in(&server, &user.email, TEST_PASSWORD)
        .await
        .expect_success();

    change_password(&user, TEST_PASSWORD).await.expect_success();

    user.get("/me").await.expect_success();
    let other_device = server
        .client
        .with_token(other_session["token"].as_str().unwrap());
    other_device
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn password_change_requires_the_current_password(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    change_password(&user, "wrong password")
        .await
        .expect_field_error("current_password", "incorrect_password");
}

#[sqlx::test(migrations = false)]
async fn password_change_mails_a_notice_in_the_users_language(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    user.put("/me/preferences", json!({"language": "en"}))
        .await
        .expect_success();

    change_password(&user, TEST_PASSWORD).await.expect_success();

    let mail = wait_until("the notice", async || {
        server.mail.list_mail(Some(&user.email)).pop()
    })
    .await;
    assert_eq!(mail.subject, "Your Tonaseki password was changed");
}

#[sqlx::test(migrations = false)]
async fn user_without_a_password_can_set_one(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;
    let session = verify_code(&server, EMAIL, &code).await.expect_success();
    let client = server.client.with_token(session["token"].as_str().unwrap());

    client
        .put("/me/password", json!({"password": PASSWORD}))
        .await
        .expect_success();

    log_in(&server, EMAIL, PASSWORD).await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn password_reset_invalidates_the_old_password_and_sessions(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let code = receive_code(&server, &user.email).await;

    let body = json!({"email": user.email, "code": code, "password": PASSWORD});
    server
        .client
        .post("/auth/password/reset", body)
        .await
        .expect_success();

    user.get("/me").await.expect_error(401, "unauthenticated");
    log_in(&server, &user.email, TEST_PASSWORD)
        .await
        .expect_error(401, "invalid_credentials");
    log_in(&server, &user.email, PASSWORD)
        .await
        .expect_success();
}
