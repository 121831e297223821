use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    blocks::support::insert_block,
    likes::support::{make_friends, send_like},
    support::{TestServer, TestUser},
};

async fn get_detail(viewer: &TestUser, user: &TestUser) -> Value {
    viewer
        .get(&format!("/users/{}", user.id))
        .await
        .expect_success()
}

#[sqlx::test(migrations = false)]
async fn detail_has_the_profile_without_private_fields(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user().await;
    let user = server
        .create_user_with(json!({"bio": "外野派です", "birth_year": 1995}))
        .await;

    let detail = get_detail(&viewer, &user).await;

    assert_eq!(detail["bio"], "外野派です");
    assert_eq!(detail["age_decade"], 30);
    for private_field in ["birth_year", "last_login_at", "email"] {
        assert_eq!(detail.get(private_field), None, "{private_field}");
    }
}

#[sqlx::test(migrations = false)]
async fn detail_reports_the_direction_of_a_like(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sender = server.create_user_with(json!({"like_balance": 1})).await;
    let recipient = server.create_user().await;
    send_like(&sender, &recipient).await.expect_success();

    for (viewer, user, expected_flags) in [
        (&sender, &recipient, [true, false, false]),
        (&recipient, &sender, [false, true, false]),
    ] {
        let detail = get_detail(viewer, user).await;
        assert_eq!(
            ["has_liked", "has_liked_me", "is_friend"].map(|flag| detail[flag].clone()),
            expected_flags
        );
    }
}

#[sqlx::test(migrations = false)]
async fn detail_lists_public_plans_without_the_seat_area(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (viewer, user) = (server.create_user().await, server.create_user().await);
    for (date, visibility) in [("2027-04-17", "everyone"), ("2027-04-18", "friends")] {
        let plan = json!({"date": date, "venue": "甲子園", "seat_area": "ライト外野", "visibility": visibility});
        user.post("/attendance-plans", plan).await.expect_success();
    }

    let detail = get_detail(&viewer, &user).await;

    let plans = detail["attendance_plans"].as_array().unwrap();
    assert_eq!(plans.len(), 1);
    assert_eq!(plans[0]["game"]["date"], "2027-04-17");
    assert_eq!(plans[0].get("seat_area"), None);
}

#[sqlx::test(migrations = false)]
async fn blocker_and_unknown_user_give_the_same_error(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (viewer, blocker) = (server.create_user().await, server.create_user().await);
    insert_block(&pool, &blocker, &viewer).await;

    let blocker_error = viewer
        .get(&format!("/users/{}", blocker.id))
        .await
        .expect_error(404, "not_found");
    let unknown_error = viewer
        .get(&format!("/users/{}", Uuid::new_v4()))
        .await
        .expect_error(404, "not_found");

    assert_eq!(blocker_error, unknown_error);
}

#[sqlx::test(migrations = false)]
async fn message_cost_drops_to_zero_between_friends(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let viewer = server.create_user_with(json!({"like_balance": 1})).await;
    let user = server.create_user_with(json!({"like_balance": 1})).await;
    assert_eq!(get_detail(&viewer, &user).await["message_cost"], 3);

    make_friends(&viewer, &user).await;

    assert_eq!(get_detail(&viewer, &user).await["message_cost"], 0);
}
