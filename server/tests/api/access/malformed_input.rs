use serde_json::{Value, json};
use sqlx::PgPool;

use super::operations::{Sample, list_operations};
use crate::support::{ApiResponse, TestServer};

const NUL_TEXT: &str = "a\0b";

/// Values that some field accepts and another cannot store or compute with.
fn list_extreme_values() -> [Value; 9] {
    [
        json!(""),
        json!("2027-02-30"),
        json!("-9999-01-01"),
        json!("+262142-12-31"),
        json!(-1),
        json!(i32::MAX),
        json!(i64::MAX),
        json!(i64::MIN),
        json!("あ".repeat(3000)),
    ]
}

#[track_caller]
fn assert_client_error(response: &ApiResponse, description: &str) {
    let is_api_error = (400..500).contains(&response.status) && response.body["code"].is_string();
    assert!(is_api_error, "{description}: {response:?}");
}

#[sqlx::test(migrations = false)]
async fn malformed_path_parameters_get_a_client_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sample = Sample::create(&server).await;

    for operation in list_operations() {
        for name in &operation.path_parameters {
            for value in ["not-an-id", "%00", "%FF", "..%2F..%2Fetc"] {
                let request =
                    operation.build_request(&sample.owner, &sample.with_value(name, json!(value)));
                assert_client_error(
                    &ApiResponse::fetch(request).await,
                    &format!("{} with {value}", operation.name),
                );
            }
        }
    }
}

#[sqlx::test(migrations = false)]
async fn nul_in_a_parameter_or_field_gets_a_client_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for operation in list_operations() {
        // A password is hashed as typed, so any character is valid in it.
        for name in operation
            .list_input_names()
            .filter(|name| !name.ends_with("password"))
        {
            let sample = Sample::create(&server).await;
            let response =
                ApiResponse::fetch(operation.build_request_with(&sample, name, json!(NUL_TEXT)))
                    .await;
            assert_client_error(&response, &format!("{} with NUL in {name}", operation.name));
        }
    }
}

#[sqlx::test(migrations = false)]
async fn extreme_values_never_cause_a_server_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for operation in list_operations() {
        for name in operation.list_input_names() {
            let sample = Sample::create(&server).await;
            for value in list_extreme_values() {
                let description =
                    format!("{} with {name} = {:.20}", operation.name, value.to_string());
                let response =
                    ApiResponse::fetch(operation.build_request_with(&sample, name, value)).await;
                assert!(response.status < 500, "{description}: {response:?}");
            }
        }
    }
}

#[sqlx::test(migrations = false)]
async fn json_body_over_128_kib_is_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sample = Sample::create(&server).await;

    for operation in list_operations()
        .iter()
        .filter(|operation| !operation.body_fields.is_empty())
    {
        let request = operation
            .build_request(&sample.owner, &sample)
            .body(" ".repeat(128 * 1024 + 1));
        assert_eq!(
            ApiResponse::fetch(request).await.body["code"],
            "payload_too_large",
            "{}",
            operation.name
        );
    }
}
