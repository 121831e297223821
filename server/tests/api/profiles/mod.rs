pub mod support;

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use self::support::save_profile;
use crate::support::{TestServer, parse_time};

const FAMILY_EMOJI: &str = "👨‍👩‍👧‍👦";

#[sqlx::test(migrations = false)]
async fn nickname_of_20_family_emoji_is_accepted(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let nickname = FAMILY_EMOJI.repeat(20);

    let me = save_profile(&user, json!({"nickname": nickname}))
        .await
        .expect_success();

    assert_eq!(me["profile"]["nickname"], nickname);
}

#[sqlx::test(migrations = false)]
async fn nickname_of_21_family_emoji_is_rejected_and_stores_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let expected_profile = user.get("/me").await.expect_success()["profile"].clone();

    save_profile(&user, json!({"nickname": FAMILY_EMOJI.repeat(21)}))
        .await
        .expect_field_error("nickname", "too_long");

    assert_eq!(
        user.get("/me").await.expect_success()["profile"],
        expected_profile
    );
}

#[sqlx::test(migrations = false)]
async fn invalid_values_get_an_error_on_their_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let cases = [
        ("nickname", json!("あ"), "too_short"),
        ("nickname", json!("\u{200B}\u{200B}"), "required"),
        ("gender", json!("unknown"), "invalid"),
        ("prefecture_code", json!(48), "out_of_range"),
        ("club_id", json!(0), "out_of_range"),
        ("birth_year", json!(1800), "out_of_range"),
        ("favourite_player", json!("あ".repeat(41)), "too_long"),
        ("bio", json!("a\0b"), "invalid"),
        ("photo_ids", json!(vec![uuid::Uuid::nil(); 5]), "too_many"),
    ];

    for (field, value, expected_code) in cases {
        save_profile(&user, json!({field: value}))
            .await
            .expect_field_error(field, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn minimum_age_follows_the_jst_year(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    server.clock.freeze_time(parse_time("2027-12-31T14:59:59Z"));
    save_profile(&user, json!({"birth_year": 2010}))
        .await
        .expect_field_error("birth_year", "underage");

    server.clock.freeze_time(parse_time("2027-12-31T15:00:00Z"));
    save_profile(&user, json!({"birth_year": 2010}))
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn gender_changes_once_per_30_days(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    save_profile(&user, json!({"gender": "male"}))
        .await
        .expect_success();

    server.clock.advance_time(TimeDelta::days(29));
    save_profile(&user, json!({"gender": "female"}))
        .await
        .expect_field_error("gender", "gender_change_too_soon");

    server.clock.advance_time(TimeDelta::days(1));
    save_profile(&user, json!({"gender": "female"}))
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn photos_can_be_reordered(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let (first, second) = (
        user.upload_sample_photo().await,
        user.upload_sample_photo().await,
    );
    save_profile(&user, json!({"photo_ids": [first["id"], second["id"]]}))
        .await
        .expect_success();

    let me = save_profile(&user, json!({"photo_ids": [second["id"], first["id"]]}))
        .await
        .expect_success();

    assert_eq!(me["profile"]["photos"], json!([second, first]));
}

#[sqlx::test(migrations = false)]
async fn another_users_photo_cannot_be_attached(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let photo = server.create_user().await.upload_sample_photo().await;
    let user = server.create_user().await;

    save_profile(&user, json!({"photo_ids": [photo["id"]]}))
        .await
        .expect_field_error("photo_ids", "invalid");
}
