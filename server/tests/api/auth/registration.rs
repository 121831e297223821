use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use super::{EMAIL, PASSWORD, build_wrong_code, log_in, receive_code, verify_code};
use crate::support::{ApiResponse, TestServer};

async fn register_user(server: &TestServer, email: &str, code: &str) -> ApiResponse {
    let body =
        json!({"email": email, "code": code, "password": PASSWORD, "is_adult_confirmed": true});
    server.client.post("/auth/register", body).await
}

#[sqlx::test(migrations = false)]
async fn registered_user_logs_in_with_any_spelling_of_the_address(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;

    let registered = register_user(&server, EMAIL, &code).await.expect_success();

    let logged_in = log_in(&server, " Ｍｉｏ＠Example.jp", PASSWORD)
        .await
        .expect_success();
    assert_eq!(logged_in["user_id"], registered["user_id"]);
}

#[sqlx::test(migrations = false)]
async fn wrong_code_creates_no_user(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;

    register_user(&server, EMAIL, build_wrong_code(&code))
        .await
        .expect_field_error("code", "invalid_code");

    let user_count: i64 = sqlx::query_scalar("SELECT count(*) FROM users")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(user_count, 0);
}

#[sqlx::test(migrations = false)]
async fn registration_reports_every_invalid_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let body =
        json!({"email": "mio", "code": "12", "password": "short", "is_adult_confirmed": false});

    let error = server
        .client
        .post("/auth/register", body)
        .await
        .expect_error(422, "validation_failed");

    let expected_errors = json!({
        "email": "invalid_email",
        "code": "invalid_code",
        "password": "too_short",
        "is_adult_confirmed": "adult_confirmation_required",
    });
    assert_eq!(error["field_errors"], expected_errors);
}

#[sqlx::test(migrations = false)]
async fn registering_an_existing_address_returns_409(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let code = receive_code(&server, &user.email).await;

    register_user(&server, &user.email, &code)
        .await
        .expect_error(409, "email_already_registered");
}

#[sqlx::test(migrations = false)]
async fn missing_adult_confirmation_leaves_the_code_usable(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;

    let response = server
        .client
        .post("/auth/code/verify", json!({"email": EMAIL, "code": code}))
        .await;

    response.expect_field_error("is_adult_confirmed", "adult_confirmation_required");
    verify_code(&server, EMAIL, &code).await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn user_without_a_profile_cannot_list_users(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;
    let session = verify_code(&server, EMAIL, &code).await.expect_success();

    let response = server
        .client
        .with_token(session["token"].as_str().unwrap())
        .get("/users")
        .await;

    response.expect_error(403, "profile_required");
}

#[sqlx::test(migrations = false)]
async fn sign_out_revokes_the_token(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    user.post("/auth/logout", json!({})).await.expect_success();

    user.get("/me").await.expect_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn malformed_json_returns_400(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let request = server
        .client
        .build_request(Method::POST, "/auth/register")
        .body(r#"{"email": "#);

    ApiResponse::fetch(request)
        .await
        .expect_error(400, "malformed_request");
}

#[sqlx::test(migrations = false)]
async fn address_of_a_suspended_and_deleted_user_cannot_register_again(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    server.suspend_user(&user).await;
    user.delete("/me").await.expect_success();

    let code = receive_code(&server, &user.email).await;

    register_user(&server, &user.email, &code)
        .await
        .expect_error(403, "account_suspended");
}
