mod codes;
mod passwords;
mod registration;

use chrono::TimeDelta;
use serde_json::json;

use crate::support::{ApiResponse, TestServer, find_code, wait_until};

const EMAIL: &str = "mio@example.jp";
const PASSWORD: &str = "外野で歌う 2027";

/// Advances the clock by the resend interval, requests a code and reads it from the mail.
async fn receive_code(server: &TestServer, email: &str) -> String {
    let list_codes = || -> Vec<String> {
        let mails = server.mail.list_mail(Some(email));
        mails
            .iter()
            .filter_map(|mail| find_code(&mail.body))
            .collect()
    };
    let previous_count = list_codes().len();
    server.clock.advance_time(TimeDelta::seconds(60));
    request_code(server, email).await.expect_success();
    wait_until("the code mail", async || {
        let codes = list_codes();
        (codes.len() > previous_count).then(|| codes[0].clone())
    })
    .await
}

async fn request_code(server: &TestServer, email: &str) -> ApiResponse {
    server
        .client
        .post("/auth/code/request", json!({"email": email}))
        .await
}

async fn verify_code(server: &TestServer, email: &str, code: &str) -> ApiResponse {
    server
        .client
        .post(
            "/auth/code/verify",
            json!({"email": email, "code": code, "is_adult_confirmed": true}),
        )
        .await
}

async fn log_in(server: &TestServer, email: &str, password: &str) -> ApiResponse {
    server
        .client
        .post("/auth/login", json!({"email": email, "password": password}))
        .await
}

fn build_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}
