use reqwest::{
    Method, Response,
    multipart::{Form, Part},
};
use serde_json::Value;
use sqlx::PgPool;

use super::console::{Console, find_attribute_values, get_header};
use crate::{
    fixtures::support::{FIXTURE_ID, start_server_with_fixtures},
    support::TestServer,
};

/// Moves the start of [`FIXTURE_ID`] from 14:00 to 13:00.
const SCHEDULE: &str = "日付,開始,ホーム,ビジター,球場\n2027/4/17,13:00,阪神,巨人,甲子園";

async fn get_fixture_field(server: &TestServer, field: &str) -> Value {
    server
        .create_user()
        .await
        .get(&format!("/fixtures/{FIXTURE_ID}"))
        .await
        .expect_success()[field]
        .take()
}

async fn save_start_time(console: &Console, input: &str) -> String {
    console
        .submit(
            &format!("/staff/fixtures/{FIXTURE_ID}/start-time"),
            &[("start_time", input)],
        )
        .await
}

async fn upload_schedule(console: &Console, content: impl Into<Vec<u8>>) -> Response {
    let form = Form::new()
        .part(
            "file",
            Part::bytes(content.into()).file_name("schedule.csv"),
        )
        .text("season", "２０２７年");
    console
        .build_request(Method::POST, "/staff/imports")
        .multipart(form)
        .send()
        .await
        .unwrap()
}

/// Returns the preview's path and its `change_digest`.
async fn preview_schedule(console: &Console) -> (String, String) {
    let path = get_header(&upload_schedule(console, SCHEDULE).await, "location").to_owned();
    let html = console.get_html(&path).await;
    assert!(html.contains("14:00・阪神甲子園球場 → 13:00・阪神甲子園球場"));
    (
        path,
        find_attribute_values(&html, "name=\"change_digest\" value=\"")[0].to_owned(),
    )
}

#[sqlx::test(migrations = false)]
async fn start_time_is_read_as_typed_and_can_be_undone(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let console = Console::sign_in(&server).await;

    assert_eq!(
        save_start_time(&console, "25:00").await,
        "invalid_start_time"
    );
    assert_eq!(
        save_start_time(&console, "１８：３０").await,
        "fixture_saved"
    );
    assert_eq!(get_fixture_field(&server, "start_time").await, "18:30");

    console.undo(1).await;
    assert_eq!(get_fixture_field(&server, "start_time").await, "14:00");
}

#[sqlx::test(migrations = false)]
async fn postponement_cannot_be_undone_before_a_later_edit(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let console = Console::sign_in(&server).await;
    console
        .submit(
            &format!("/staff/fixtures/{FIXTURE_ID}/status"),
            &[("status", "postponed")],
        )
        .await;
    save_start_time(&console, "").await;

    assert_eq!(console.undo(1).await, "superseded");
    assert_eq!(get_fixture_field(&server, "status").await, "postponed");

    assert_eq!(
        [console.undo(2).await, console.undo(1).await],
        ["undone"; 2]
    );
    assert_eq!(get_fixture_field(&server, "status").await, "scheduled");
}

#[sqlx::test(migrations = false)]
async fn import_writes_only_on_confirmation_and_can_be_undone(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let console = Console::sign_in(&server).await;

    let (path, digest) = preview_schedule(&console).await;
    assert_eq!(get_fixture_field(&server, "start_time").await, "14:00");

    assert_eq!(
        console.submit(&path, &[("change_digest", &digest)]).await,
        "imported"
    );
    assert_eq!(
        console.submit(&path, &[("change_digest", &digest)]).await,
        "already_handled"
    );
    assert_eq!(get_fixture_field(&server, "start_time").await, "13:00");

    console.undo(1).await;
    assert_eq!(get_fixture_field(&server, "start_time").await, "14:00");
}

#[sqlx::test(migrations = false)]
async fn import_is_refused_when_a_fixture_changed_after_the_preview(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let console = Console::sign_in(&server).await;
    let (path, digest) = preview_schedule(&console).await;

    save_start_time(&console, "18:00").await;

    assert_eq!(
        console.submit(&path, &[("change_digest", &digest)]).await,
        "preview_outdated"
    );
    assert_eq!(get_fixture_field(&server, "start_time").await, "18:00");
}

#[sqlx::test(migrations = false)]
async fn rejected_file_gets_a_message_that_names_the_cause(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let console = Console::sign_in(&server).await;

    for (content, expected_text) in [
        (
            SCHEDULE.replace("巨人", "不明球団"),
            "2行目・列4 (ビジター)：「不明球団」は球団名として読めません",
        ),
        ("a".repeat(3 << 20), "2 MB 以下にしてください"),
    ] {
        let response = upload_schedule(&console, content).await;
        assert_eq!(response.status(), 422);
        assert!(
            response.text().await.unwrap().contains(expected_text),
            "{expected_text}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn preview_words_its_warnings_in_japanese(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let console = Console::sign_in(&server).await;

    let response = upload_schedule(&console, SCHEDULE.replace("甲子園", "新球場")).await;

    let page = console.get_html(get_header(&response, "location")).await;
    assert!(page.contains("「新球場」は球場の一覧にないため"), "{page}");
}
