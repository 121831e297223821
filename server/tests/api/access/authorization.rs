use serde_json::json;
use sqlx::PgPool;

use super::operations::{Operation, Sample, list_operations};
use crate::support::{ApiClient, ApiResponse, TestServer};

const PUBLIC_OPERATIONS: [&str; 10] = [
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/login",
    "POST /auth/password/reset",
    "POST /auth/register",
    "GET /health",
    "GET /legal/{document}",
    "GET /legal/{document}/content",
    "POST /membership/notifications",
    "GET /photos/{key}",
];

const OPERATIONS_OPEN_WHILE_SUSPENDED: [&str; 3] = ["GET /me", "DELETE /me", "POST /auth/logout"];

/// Operations on an id that any fan may call.
const SHARED_RESOURCE_OPERATIONS: [&str; 7] = [
    "GET /users/{user_id}",
    "DELETE /blocks/{user_id}",
    "GET /posts/{post_id}",
    "GET /posts/{post_id}/comments",
    "POST /posts/{post_id}/comments",
    "GET /recruitments/{recruitment_id}",
    "POST /recruitments/{recruitment_id}/applications",
];

/// `GET /ws` takes its token in a subprotocol header; the chat tests cover its handshake.
fn list_bearer_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public && operation.name != "GET /ws")
}

async fn call_operation(operation: &Operation, client: &ApiClient, sample: &Sample) -> ApiResponse {
    ApiResponse::fetch(operation.build_request(client, sample)).await
}

#[test]
fn only_the_listed_operations_are_public() {
    let operations = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public);

    assert_eq!(
        operations
            .map(|operation| operation.name)
            .collect::<Vec<_>>(),
        PUBLIC_OPERATIONS
    );
}

#[sqlx::test(migrations = false)]
async fn every_other_operation_refuses_a_missing_or_unknown_token(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sample = Sample::create(&server).await;

    for operation in list_bearer_operations() {
        for client in [&server.client, &server.client.with_token("unknown")] {
            let response = call_operation(&operation, client, &sample).await;
            assert_eq!(
                response.body["code"], "unauthenticated",
                "{}",
                operation.name
            );
        }
    }
}

#[sqlx::test(migrations = false)]
async fn suspended_user_is_refused_everywhere_else(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sample = Sample::create(&server).await;
    server.suspend_user(&sample.owner).await;

    for operation in list_bearer_operations()
        .filter(|operation| !OPERATIONS_OPEN_WHILE_SUSPENDED.contains(&&*operation.name))
    {
        let response = call_operation(&operation, &sample.owner, &sample).await;
        assert_eq!(
            response.body["code"], "account_suspended",
            "{}",
            operation.name
        );
    }
}

#[sqlx::test(migrations = false)]
async fn another_users_resources_are_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sample = Sample::create(&server).await;
    let stranger = server.create_user_with(json!({"like_balance": 3})).await;

    for operation in list_bearer_operations() {
        if operation.path_parameters.is_empty()
            || SHARED_RESOURCE_OPERATIONS.contains(&&*operation.name)
        {
            continue;
        }
        let response = call_operation(&operation, &stranger, &sample).await;
        assert!(
            matches!(response.status, 403 | 404),
            "{}: {response:?}",
            operation.name
        );
    }
}

#[sqlx::test(migrations = false)]
async fn request_rate_over_600_per_minute_is_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    while server.app.rate_limits.requests.check_user(user.id).is_ok() {}

    // The limiter frees one request every 100 ms, so the first few can still pass.
    let error = crate::support::wait_until("a refusal", async || {
        let responses =
            futures_util::future::join_all((0..20).map(|_| user.get("/me/ledger"))).await;
        responses
            .into_iter()
            .find(|response| !response.is_success())
    })
    .await
    .expect_error(429, "rate_limited");

    assert_eq!(error["retry_after_seconds"], 1);
}
