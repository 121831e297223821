use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use super::{EMAIL, build_wrong_code, receive_code, request_code, verify_code};
use crate::support::{ApiResponse, TestServer, wait_until};

#[sqlx::test(migrations = false)]
async fn code_request_answers_identically_for_known_and_unknown_addresses(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    let known = request_code(&server, &user.email).await;
    let unknown = request_code(&server, EMAIL).await;

    assert_eq!(known.status, 202);
    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[sqlx::test(migrations = false)]
async fn code_mail_follows_accept_language(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let request = server
        .client
        .build_request(Method::POST, "/auth/code/request")
        .header("accept-language", "en-US");

    ApiResponse::fetch(request.json(&json!({"email": EMAIL})))
        .await
        .expect_success();

    let mail = wait_until("the code mail", async || {
        server.mail.list_mail(Some(EMAIL)).pop()
    })
    .await;
    assert_eq!(mail.subject, "Your Tonaseki verification code");
}

#[sqlx::test(migrations = false)]
async fn full_width_code_with_a_space_is_accepted(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;
    let full_width: String = code
        .chars()
        .map(|digit| char::from_u32(digit as u32 + 0xFEE0).unwrap())
        .collect();

    verify_code(&server, EMAIL, &format!("{full_width} "))
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn concurrent_uses_of_one_code_succeed_once(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;

    let responses = join_all((0..4).map(|_| verify_code(&server, EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.is_success())
            .count(),
        1
    );
}

#[sqlx::test(migrations = false)]
async fn code_expires_after_10_minutes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;

    server.clock.advance_time(TimeDelta::minutes(10));

    verify_code(&server, EMAIL, &code)
        .await
        .expect_field_error("code", "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn code_is_rejected_after_5_wrong_attempts(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let code = receive_code(&server, EMAIL).await;
    for _ in 0..5 {
        verify_code(&server, EMAIL, build_wrong_code(&code))
            .await
            .expect_field_error("code", "invalid_code");
    }

    verify_code(&server, EMAIL, &code)
        .await
        .expect_field_error("code", "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn address_is_rate_limited_after_10_wrong_codes_in_a_day(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    for _ in 0..2 {
        let code = receive_code(&server, EMAIL).await;
        join_all((0..5).map(|_| verify_code(&server, EMAIL, build_wrong_code(&code)))).await;
    }
    let code = receive_code(&server, EMAIL).await;

    verify_code(&server, EMAIL, &code)
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn resend_within_60_seconds_reports_the_remaining_time(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    server.clock.freeze_time(server.app.now());
    request_code(&server, EMAIL).await.expect_success();
    server.clock.advance_time(TimeDelta::seconds(45));

    let error = request_code(&server, EMAIL)
        .await
        .expect_error(429, "rate_limited");

    assert_eq!(error["retry_after_seconds"], 15);
}

#[sqlx::test(migrations = false)]
async fn eleventh_send_to_an_address_in_a_day_is_rate_limited(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    for _ in 0..10 {
        request_code(&server, EMAIL).await.expect_success();
        server.clock.advance_time(TimeDelta::seconds(60));
    }

    request_code(&server, EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn per_ip_send_limit_ignores_an_unconfigured_proxy_header(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    request_code(&server, "first@example.jp")
        .await
        .expect_success();
    sqlx::query("UPDATE attempt_counters SET attempt_count = 200 WHERE name = 'code_sends_per_ip'")
        .execute(&pool)
        .await
        .unwrap();
    let request = server
        .client
        .build_request(Method::POST, "/auth/code/request")
        .header("x-forwarded-for", "203.0.113.7");

    ApiResponse::fetch(request.json(&json!({"email": EMAIL})))
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn scheduled_job_purges_expired_codes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    receive_code(&server, EMAIL).await;
    server.clock.advance_time(TimeDelta::minutes(10));

    server.run_scheduled_jobs().await;

    let row_count: i64 = sqlx::query_scalar("SELECT count(*) FROM one_time_codes")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(row_count, 0);
}
