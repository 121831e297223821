use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{
    blocks::support::insert_block,
    membership::support::purchase_plan,
    support::{TestServer, TestUser},
};

async fn create_member(server: &TestServer) -> TestUser {
    let member = server.create_user().await;
    purchase_plan(&member, "m1").await;
    member
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_07_detailed_search_lock(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    server.create_user_with(json!({"club_id": 7})).await;
    server.clock.advance_time(TimeDelta::hours(2));
    let recent_fan = server.create_user_with(json!({"club_id": 7})).await;
    server.clock.advance_time(TimeDelta::hours(23));
    let free_user = server.create_user_with(json!({"club_id": 8})).await;
    let member = create_member(&server).await;
    let path = "/users/search?last_login_within_hours=24&club_ids=7";

    free_user
        .get(path)
        .await
        .expect_error(402, "membership_required");
    assert_eq!(member.list_user_ids(path).await, [recent_fan.id]);
}

#[sqlx::test(migrations = false)]
async fn search_requires_every_filter_to_match(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let member = create_member(&server).await;
    let matching =
        json!({"prefecture_code": 14, "club_id": 3, "gender": "male", "fan_level": "devoted"});
    let expected_user = server.create_user_with(matching.clone()).await;
    for (field, value) in [
        ("prefecture_code", json!(1)),
        ("club_id", json!(4)),
        ("gender", json!("other")),
        ("fan_level", json!("regular")),
    ] {
        let mut options = matching.clone();
        options[field] = value;
        server.create_user_with(options).await;
    }

    let path = "/users/search?prefecture_codes=13,14&club_ids=3,5&gender=male&fan_level=devoted";

    assert_eq!(member.list_user_ids(path).await, [expected_user.id]);
}

#[sqlx::test(migrations = false)]
async fn search_with_empty_filters_lists_every_visible_user(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let member = create_member(&server).await;
    let visible = server.create_user().await;
    insert_block(&pool, &server.create_user().await, &member).await;

    assert_eq!(
        member
            .list_user_ids("/users/search?club_ids=&prefecture_codes=")
            .await,
        [visible.id]
    );
}

#[sqlx::test(migrations = false)]
async fn search_names_the_invalid_filter(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let member = create_member(&server).await;

    for (field, value, expected_code) in [
        ("last_login_within_hours", "2", "invalid"),
        ("prefecture_codes", "13,48", "out_of_range"),
        ("club_ids", "2,T", "invalid"),
    ] {
        member
            .get(&format!("/users/search?{field}={value}"))
            .await
            .expect_field_error(field, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn search_locks_after_expiry(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let member = create_member(&server).await;

    server.clock.advance_time(TimeDelta::days(40));

    member
        .get("/users/search")
        .await
        .expect_error(402, "membership_required");
}
