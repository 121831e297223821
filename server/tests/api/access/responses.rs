use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::TestServer;

#[sqlx::test(migrations = false)]
async fn api_response_forbids_caching(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    let response = user.build_request(Method::GET, "/me").send().await.unwrap();

    assert_eq!(response.headers()["cache-control"], "no-store");
}

#[sqlx::test(migrations = false)]
async fn missing_field_gets_a_required_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    let response = user.post("/posts", json!({})).await;

    assert_eq!(response.body["field_errors"], json!({"body": "required"}));
}

#[sqlx::test(migrations = false)]
async fn type_error_omits_the_submitted_value(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    let response = user.post("/posts", json!({"body": 123456})).await;

    assert_eq!(response.body["field_errors"], json!({"body": "invalid"}));
    assert!(!response.body.to_string().contains("123456"));
}
