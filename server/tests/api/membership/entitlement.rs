use serde_json::json;
use sqlx::PgPool;

use super::support::{
    get_membership, purchase_plan, reduce_balance_to, run_jobs_at, send_store_event,
};
use crate::support::{TestServer, TestUser, parse_time};

/// Opens a conversation with a new user and returns the likes charged.
async fn measure_message_cost(server: &TestServer, user: &TestUser) -> i64 {
    let recipient = server.create_user().await;
    let initial_balance = user.get_like_balance().await;
    let body = json!({"user_id": recipient.id, "expected_cost": 3});
    user.post("/conversations", body).await.expect_success();
    initial_balance - user.get_like_balance().await
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_04_paid_member_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let member = server.create_user().await;
    let recipient = server.create_user().await;
    purchase_plan(&member, "m1").await;
    reduce_balance_to(&server, &member, 5).await;

    let body = json!({"user_id": recipient.id, "expected_cost": 1});
    member.post("/conversations", body).await.expect_success();

    assert_eq!(member.get_like_balance().await, 4);
}

#[sqlx::test(migrations = false)]
async fn cancelled_plan_keeps_the_1_like_cost_until_period_end(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m12").await;
    send_store_event(&user, "cancel").await;

    run_jobs_at(&server, "2028-04-12T11:50:00+09:00").await;
    assert_eq!(get_membership(&user).await["state"], "cancelled");
    assert_eq!(measure_message_cost(&server, &user).await, 1);

    run_jobs_at(&server, "2028-04-12T12:10:00+09:00").await;
    assert_eq!(measure_message_cost(&server, &user).await, 3);
}

#[sqlx::test(migrations = false)]
async fn expiry_keeps_the_balance_locks_search_and_restores_the_3_like_cost(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;
    user.get("/users/search").await.expect_success();

    assert_eq!(send_store_event(&user, "expire").await["state"], "expired");

    assert_eq!(user.get_like_balance().await, 30);
    user.get("/users/search")
        .await
        .expect_error(402, "membership_required");
    assert_eq!(measure_message_cost(&server, &user).await, 3);
}

#[sqlx::test(migrations = false)]
async fn period_expires_without_a_job_or_a_notification(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;

    server
        .clock
        .set_time(parse_time("2027-05-12T12:10:00+09:00"));

    let membership = get_membership(&user).await;
    assert_eq!(membership["state"], "expired");
    assert_eq!(membership["has_paid_entitlement"], false);
}

#[sqlx::test(migrations = false)]
async fn grace_keeps_the_entitlement_until_grace_period_end(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;

    assert_eq!(send_store_event(&user, "grace").await["state"], "grace");
    assert_eq!(measure_message_cost(&server, &user).await, 1);

    server
        .clock
        .set_time(parse_time("2027-04-29T00:00:00+09:00"));
    assert_eq!(get_membership(&user).await["state"], "expired");
}
