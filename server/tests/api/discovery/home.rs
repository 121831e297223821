use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{blocks::support::insert_block, support::TestServer};

#[sqlx::test(migrations = false)]
async fn home_lists_other_users_by_recent_activity(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = (server.create_user().await, server.create_user().await);
    let viewer = server.create_user().await;
    assert_eq!(viewer.list_user_ids("/users").await, [second.id, first.id]);

    server.clock.advance_time(TimeDelta::minutes(10));
    first.get("/me").await.expect_success();

    assert_eq!(viewer.list_user_ids("/users").await, [first.id, second.id]);
}

#[sqlx::test(migrations = false)]
async fn home_pages_through_equal_login_times(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    server.clock.freeze_time(server.app.now());
    let viewer = server.create_user().await;
    let mut expected_ids = Vec::new();
    for _ in 0..25 {
        expected_ids.push(server.create_user().await.id);
    }
    expected_ids.sort();
    expected_ids.reverse();

    assert_eq!(viewer.list_user_ids("/users").await, expected_ids);
    assert_eq!(viewer.list_user_ids("/users?club_id=2").await, expected_ids);
}

#[sqlx::test(migrations = false)]
async fn quick_filters_apply_alone_and_combined(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user_with(json!({"club_id": 2})).await;
    let same_club = server.create_user_with(json!({"gender": "male"})).await;
    let woman = server.create_user_with(json!({"club_id": 5})).await;
    let beginner = server
        .create_user_with(json!({"club_id": 5, "gender": "other", "fan_level": "beginner"}))
        .await;
    let all_three = server
        .create_user_with(json!({"fan_level": "beginner"}))
        .await;

    for (query, expected_ids) in [
        ("club_id=2", vec![all_three.id, same_club.id]),
        ("gender=female", vec![all_three.id, woman.id]),
        ("fan_level=beginner", vec![all_three.id, beginner.id]),
        (
            "club_id=2&gender=female&fan_level=beginner",
            vec![all_three.id],
        ),
    ] {
        assert_eq!(
            viewer.list_user_ids(&format!("/users?{query}")).await,
            expected_ids,
            "{query}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn free_list_refuses_paid_filter_values(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user_with(json!({"club_id": 2})).await;

    for query in [
        "club_id=5",
        "gender=male",
        "fan_level=devoted",
        "favourite_player=a&club_id=5",
    ] {
        viewer
            .get(&format!("/users?{query}"))
            .await
            .expect_error(402, "membership_required");
    }
}

#[sqlx::test(migrations = false)]
async fn free_list_ignores_search_parameters(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user().await;
    let other = server
        .create_user_with(json!({"club_id": 2, "prefecture_code": 13}))
        .await;
    server.clock.advance_time(TimeDelta::hours(2));

    let path = "/users?club_ids=5&prefecture_codes=1&last_login_within_hours=1";

    assert_eq!(viewer.list_user_ids(path).await, [other.id]);
}

#[sqlx::test(migrations = false)]
async fn home_omits_blocked_and_suspended_users(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user().await;
    insert_block(&pool, &viewer, &server.create_user().await).await;
    insert_block(&pool, &server.create_user().await, &viewer).await;
    let (suspended, visible) = (server.create_user().await, server.create_user().await);
    server.suspend_user(&suspended).await;

    assert_eq!(viewer.list_user_ids("/users").await, [visible.id]);
}

#[sqlx::test(migrations = false)]
async fn player_fans_match_across_width_case_and_whitespace(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user().await;
    let fan = server
        .create_user_with(json!({"favourite_player": "Ｔ．山田　太郎"}))
        .await;
    server
        .create_user_with(json!({"favourite_player": "山田 次郎"}))
        .await;

    assert_eq!(
        viewer
            .list_user_ids("/users?favourite_player=t.山田太郎")
            .await,
        [fan.id]
    );
}

#[sqlx::test(migrations = false)]
async fn player_filter_rejects_nul(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user().await;

    viewer
        .get("/users?favourite_player=a%00")
        .await
        .expect_field_error("favourite_player", "invalid");
}

#[sqlx::test(migrations = false)]
async fn same_player_tag_requires_a_named_player(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server
        .create_user_with(json!({"favourite_player": "山田 太郎"}))
        .await;
    server
        .create_user_with(json!({"favourite_player": "山田太郎"}))
        .await;
    server.create_user().await;
    let viewer_without_player = server.create_user().await;

    for (user, expected_tags) in [
        (viewer, [false, false, true]),
        (viewer_without_player, [false; 3]),
    ] {
        let items = user.list_items("/users").await;
        let tags: Vec<_> = items
            .iter()
            .map(|item| item["has_same_favourite_player"].clone())
            .collect();
        assert_eq!(tags, expected_tags);
    }
}

#[sqlx::test(migrations = false)]
async fn card_names_the_shared_game(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (viewer, companion) = (server.create_user().await, server.create_user().await);
    for user in [&viewer, &companion] {
        user.post(
            "/attendance-plans",
            json!({"date": "2027-04-17", "venue": "甲子園"}),
        )
        .await
        .expect_success();
    }

    assert_eq!(
        viewer.list_items("/users").await[0]["shared_game"]["date"],
        "2027-04-17"
    );
}
