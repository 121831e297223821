use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    fixtures::support::{
        GAME_DATE, OTHER_FIXTURE_ID, build_game_request, create_plan, get_first_plan,
        start_server_with_fixtures,
    },
    support::{TestServer, parse_time},
};

/// 00:30 JST on 13 April, when UTC and Los Angeles are still on 12 April.
const HALF_PAST_MIDNIGHT: &str = "2027-04-13T00:30:00+09:00";

fn build_typed_request(date: &str) -> Value {
    json!({"date": date, "venue": "甲子園"})
}

#[sqlx::test(migrations = false)]
async fn plan_is_visible_to_everyone_by_default(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;

    create_plan(&user, json!({})).await;

    assert_eq!(get_first_plan(&user).await["visibility"], "everyone");
}

#[sqlx::test(migrations = false)]
async fn second_plan_on_one_date_is_rejected(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;
    create_plan(&user, json!({})).await;

    let response = user
        .post("/attendance-plans", build_typed_request(GAME_DATE))
        .await;

    response.expect_error(409, "plan_already_exists");
}

#[sqlx::test(migrations = false)]
async fn date_picked_at_00_30_jst_is_stored_as_picked(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    server.clock.set_time(parse_time(HALF_PAST_MIDNIGHT));

    user.post("/attendance-plans", build_typed_request("2027-04-13"))
        .await
        .expect_success();

    assert_eq!(get_first_plan(&user).await["game"]["date"], "2027-04-13");
}

#[sqlx::test(migrations = false)]
async fn date_that_has_passed_in_jst_is_rejected(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    server.clock.set_time(parse_time(HALF_PAST_MIDNIGHT));

    let response = user
        .post("/attendance-plans", build_typed_request("2027-04-12"))
        .await;

    response.expect_field_error("date", "past_date");
}

#[sqlx::test(migrations = false)]
async fn invalid_fields_are_named_in_the_error(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;

    for (fields, expected_field, expected_code) in [
        (json!({"date": "2027-04-18"}), "fixture_id", "invalid"),
        (json!({"fixture_id": "a\0b"}), "fixture_id", "invalid"),
        (
            json!({"fixture_id": null, "venue": "　"}),
            "venue",
            "required",
        ),
        (
            json!({"fixture_id": null, "venue": "場".repeat(61)}),
            "venue",
            "too_long",
        ),
        (json!({"date": "2037-04-17"}), "date", "out_of_range"),
        (
            json!({"seat_area": "席".repeat(41)}),
            "seat_area",
            "too_long",
        ),
    ] {
        user.post("/attendance-plans", build_game_request(fields))
            .await
            .expect_field_error(expected_field, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn update_replaces_the_game_and_keeps_an_omitted_visibility(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;
    let plan_path = create_plan(&user, json!({"visibility": "private"})).await;

    user.put(
        &plan_path,
        build_game_request(json!({"fixture_id": OTHER_FIXTURE_ID})),
    )
    .await
    .expect_success();

    let plan = get_first_plan(&user).await;
    assert_eq!(
        [&plan["game"]["venue"], &plan["visibility"]],
        ["横浜スタジアム", "private"]
    );
}

#[sqlx::test(migrations = false)]
async fn update_to_a_date_that_has_a_plan_is_rejected(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;
    let plan_path = create_plan(&user, json!({})).await;
    user.post("/attendance-plans", build_typed_request("2027-04-18"))
        .await
        .expect_success();

    user.put(&plan_path, build_typed_request("2027-04-18"))
        .await
        .expect_error(409, "plan_already_exists");
}

#[sqlx::test(migrations = false)]
async fn delete_removes_the_plan(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;
    let plan_path = create_plan(&user, json!({})).await;

    user.delete(&plan_path).await.expect_success();

    assert!(user.list_items("/attendance-plans").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn past_plan_is_readable_and_read_only(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user().await;
    let plan_path = create_plan(&user, json!({})).await;
    server
        .clock
        .set_time(parse_time("2027-04-18T00:00:00+09:00"));

    user.put(&plan_path, build_typed_request("2027-04-20"))
        .await
        .expect_error(409, "plan_read_only");
    user.delete(&plan_path)
        .await
        .expect_error(409, "plan_read_only");

    assert_eq!(
        user.list_items("/attendance-plans?from=2027-04-01")
            .await
            .len(),
        1
    );
}

#[sqlx::test(migrations = false)]
async fn another_users_plan_is_not_found(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let plan_path = create_plan(&server.create_user().await, json!({})).await;
    let stranger = server.create_user().await;

    stranger
        .put(&plan_path, build_game_request(json!({})))
        .await
        .expect_error(404, "not_found");
    stranger
        .delete(&plan_path)
        .await
        .expect_error(404, "not_found");
    stranger
        .get(&format!("{plan_path}/attendees"))
        .await
        .expect_error(404, "not_found");
}
