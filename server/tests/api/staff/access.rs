use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use tonaseki_dev::test_users::TEST_PASSWORD;

use super::console::{Console, STAFF_PASSWORD, create_staff, get_header, post_login};
use crate::support::TestServer;

#[sqlx::test(migrations = false)]
async fn user_token_opens_no_staff_route(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let console = Console {
        client: user.client.clone(),
        cookie: format!("staff_session={}", user.token.as_ref().unwrap()),
    };
    let pages = [
        "reports",
        "photos/{id}",
        "actions",
        "users",
        "users/{id}",
        "fixtures",
        "imports",
        "imports/{id}",
    ];
    let forms = [
        "reports/{id}/hide",
        "reports/{id}/suspend",
        "reports/{id}/dismiss",
        "actions/1/undo",
        "users/{id}/suspend",
        "users/{id}/reinstate",
        "users/{id}/deletion",
        "fixtures/1/start-time",
        "fixtures/1/status",
        "imports",
        "imports/{id}",
    ];
    let routes = pages
        .map(|path| (Method::GET, path))
        .into_iter()
        .chain(forms.map(|path| (Method::POST, path)));

    for (method, path) in routes {
        let path = format!("/staff/{}", path.replace("{id}", &user.id.to_string()));
        let response = console.build_request(method, &path).send().await.unwrap();
        assert_eq!(get_header(&response, "location"), "/staff/login", "{path}");
    }
}

#[sqlx::test(migrations = false)]
async fn staff_and_user_credentials_are_not_interchangeable(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let staff_login = json!({"email": create_staff(&server).await, "password": STAFF_PASSWORD});

    assert_eq!(
        post_login(&server.client, &user.email, TEST_PASSWORD)
            .await
            .status(),
        401
    );
    server
        .client
        .post("/auth/login", staff_login)
        .await
        .expect_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
async fn session_cookie_is_http_only_secure_and_same_site(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let email = create_staff(&server).await;

    let response = post_login(
        &server.client,
        &format!(" {} ", email.to_uppercase()),
        STAFF_PASSWORD,
    )
    .await;

    let attributes: Vec<_> = get_header(&response, "set-cookie")
        .split("; ")
        .skip(1)
        .collect();
    assert_eq!(
        attributes,
        ["HttpOnly", "SameSite=Strict", "Secure", "Path=/staff"]
    );
}

#[sqlx::test(migrations = false)]
async fn five_wrong_passwords_lock_the_account_for_15_minutes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let email = create_staff(&server).await;
    for _ in 0..5 {
        assert_eq!(
            post_login(&server.client, &email, "wrong-password")
                .await
                .status(),
            401
        );
    }

    assert_eq!(
        post_login(&server.client, &email, STAFF_PASSWORD)
            .await
            .status(),
        429
    );
    server.clock.advance_time(TimeDelta::minutes(15));
    assert_eq!(
        post_login(&server.client, &email, STAFF_PASSWORD)
            .await
            .status(),
        303
    );
}

#[sqlx::test(migrations = false)]
async fn session_ends_at_sign_out_and_after_12_hours(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (signed_out, expiring) = (
        Console::sign_in(&server).await,
        Console::sign_in(&server).await,
    );

    signed_out
        .build_request(Method::POST, "/staff/logout")
        .send()
        .await
        .unwrap();
    assert_eq!(signed_out.get("/staff/reports").await.status(), 303);
    assert_eq!(expiring.get("/staff/reports").await.status(), 200);
    server.clock.advance_time(TimeDelta::hours(12));
    assert_eq!(expiring.get("/staff/reports").await.status(), 303);
}

#[sqlx::test(migrations = false)]
async fn cross_site_form_is_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let console = Console::sign_in(&server).await;

    for (name, value) in [
        ("sec-fetch-site", "cross-site"),
        ("origin", "https://other.example"),
    ] {
        let request =
            console.build_request(Method::POST, &format!("/staff/users/{}/suspend", user.id));
        let response = request
            .header(name, value)
            .form(&[("reason", "spam")])
            .send()
            .await
            .unwrap();
        assert_eq!(response.status(), 403, "{name}");
    }
    assert_eq!(user.get("/me").await.expect_success()["status"], "active");
}

#[sqlx::test(migrations = false)]
async fn pages_allow_no_script_and_are_not_cached(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = Console::sign_in(&server).await.get("/staff/reports").await;

    let policy = get_header(&response, "content-security-policy");
    assert!(
        policy.starts_with("default-src 'none'")
            && !policy.contains("script")
            && !policy.contains("unsafe")
    );
    assert_eq!(get_header(&response, "cache-control"), "no-store");
}

#[sqlx::test(migrations = false)]
async fn create_staff_command_prints_a_password_that_only_replace_changes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let run_command = async |extra_arguments: &[&str]| {
        let output = tokio::process::Command::new(env!("CARGO_BIN_EXE_tonaseki"))
            .args([
                "create-staff",
                "--email",
                "Mod@Staff.example",
                "--name",
                "担当者",
            ])
            .args(extra_arguments)
            .env(
                "DATABASE_URL",
                sqlx::ConnectOptions::to_url_lossy(&*pool.connect_options()).as_str(),
            )
            .output();
        let stdout = String::from_utf8(output.await.unwrap().stdout).unwrap();
        stdout
            .split_once("password: ")
            .map(|(_, password)| password.trim().to_owned())
    };
    let get_login_status = async |password: &str| {
        post_login(&server.client, "mod@staff.example", password)
            .await
            .status()
    };

    let first_password = run_command(&[]).await.unwrap();
    assert_eq!(run_command(&[]).await, None);
    assert_eq!(get_login_status(&first_password).await, 303);

    let second_password = run_command(&["--replace"]).await.unwrap();
    assert_eq!(get_login_status(&first_password).await, 401);
    assert_eq!(get_login_status(&second_password).await, 303);
}
