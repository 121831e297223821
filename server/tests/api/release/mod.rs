//! The release binary, run outside the checkout against real services.

use serde_json::json;
use sqlx::PgPool;
use tonaseki_dev::{seed::DEMO_EMAIL, test_users::TEST_PASSWORD};

use crate::{
    chat::support::open_conversation,
    support::{
        TestUser,
        deployment::{Deployment, Instance, build_release_command},
        external_services::{generate_address, wait_for_code},
        socket::TestSocket,
    },
};

const MESSAGE_BODY: &str = "meet-at-gate-22";

/// The values that registering, uploading a photo and chatting produced.
struct Scenario {
    user: TestUser,
    code: String,
    photo_url: String,
    received_body: String,
}

async fn run_scenario(deployment: &Deployment, instance: &Instance) -> Scenario {
    let email = generate_address("mio");
    instance
        .client
        .post("/auth/code/request", json!({"email": email}))
        .await
        .expect_success();
    let code = wait_for_code(&email).await;
    let registration = json!({"email": email, "code": code, "password": TEST_PASSWORD, "is_adult_confirmed": true});
    let session = instance
        .client
        .post("/auth/register", registration)
        .await
        .expect_success();
    let user = TestUser {
        id: session["user_id"].as_str().unwrap().parse().unwrap(),
        client: instance
            .client
            .with_token(session["token"].as_str().unwrap()),
        email,
    };
    let photo = user.upload_sample_photo().await;
    let profile = json!({
        "nickname": "みお", "gender": "female", "prefecture_code": 28, "birth_year": 2000,
        "club_id": 2, "fan_level": "beginner", "photo_ids": [photo["id"]],
    });
    user.put("/me/profile", profile).await.expect_success();

    let partner = deployment.create_user(instance).await;
    let conversation_id = open_conversation(&partner, &user).await;
    let mut user_socket = TestSocket::connect(&user).await;
    TestSocket::connect(&partner)
        .await
        .send_message(&conversation_id, MESSAGE_BODY)
        .await;
    let message = user_socket.receive_frame_of_type("message.new").await;
    Scenario {
        user,
        code,
        photo_url: photo["url"].as_str().unwrap().to_owned(),
        received_body: message["body"].as_str().unwrap().to_owned(),
    }
}

#[sqlx::test(migrations = false)]
#[ignore = "needs MinIO and Mailpit"]
async fn release_completes_registration_photo_upload_and_chat(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;

    let scenario = run_scenario(&deployment, &instance).await;

    instance
        .client
        .get(&scenario.photo_url)
        .await
        .expect_success();
    assert_eq!(scenario.received_body, MESSAGE_BODY);
}

#[sqlx::test(migrations = false)]
#[ignore = "needs MinIO and Mailpit"]
async fn logs_hold_no_token_code_address_or_message_text(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;
    let scenario = run_scenario(&deployment, &instance).await;

    let log = instance.read_log();

    assert!(log.contains("/auth/register"));
    // Word boundaries keep the code from matching inside a request id; a dot precedes microseconds.
    let code_pattern = regex::Regex::new(&format!(r"[^.\w]{}\b", scenario.code)).unwrap();
    assert!(!code_pattern.is_match(&log));
    let token = scenario.user.token.as_deref().unwrap();
    for secret in [token, &scenario.user.email, TEST_PASSWORD, MESSAGE_BODY] {
        assert!(!log.contains(secret), "log contains {secret}");
    }
}

#[sqlx::test(migrations = false)]
#[ignore = "needs MinIO and Mailpit"]
async fn release_has_no_dev_route_and_no_test_login(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;

    instance
        .client
        .get("/dev/mail")
        .await
        .expect_error(404, "not_found");
    instance
        .client
        .post("/dev/users", json!({}))
        .await
        .expect_error(404, "not_found");
    let login = json!({"email": DEMO_EMAIL, "password": TEST_PASSWORD});
    instance
        .client
        .post("/auth/login", login)
        .await
        .expect_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
#[ignore = "needs MinIO and Mailpit"]
async fn metrics_are_served_only_on_their_own_port(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;

    instance
        .client
        .get("/metrics")
        .await
        .expect_error(404, "not_found");

    let request = instance
        .get_metrics_client()
        .build_request(reqwest::Method::GET, "/metrics");
    let metrics = request.send().await.unwrap().text().await.unwrap();
    assert!(
        metrics
            .contains(r#"http_request_duration_seconds_count{route="unmatched",status="404"} 1"#),
        "{metrics}"
    );
}

#[sqlx::test(migrations = false)]
#[ignore = "needs MinIO and Mailpit"]
async fn sigterm_closes_sockets_and_exits_with_success(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let mut instance = deployment.start_instance().await;
    let mut socket = TestSocket::connect(&deployment.create_user(&instance).await.client).await;

    let command = format!("kill -TERM {}", instance.process.id().unwrap());
    tokio::process::Command::new("sh")
        .args(["-c", &command])
        .status()
        .await
        .unwrap();

    socket.expect_close(1001).await;
    drop(socket);
    assert!(instance.process.wait().await.unwrap().success());
    assert!(!instance.read_log().contains("graceful shutdown timed out"));
}

#[tokio::test]
async fn serve_names_the_missing_configuration() {
    let output = build_release_command().arg("serve").output().await.unwrap();

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success());
    for variable in ["DATABASE_URL", "SECRET_KEY", "SMTP_URL", "S3_BUCKET"] {
        assert!(
            message.contains(variable),
            "{variable} is not named in: {message}"
        );
    }
}
