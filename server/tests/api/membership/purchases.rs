use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use tonaseki::membership::{MembershipPlan, StoreTransaction};
use tonaseki_dev::fake_store::{encode_token, simulation::build_purchase};
use uuid::Uuid;

use super::support::{
    create_purchase_token, get_membership, purchase_plan, restore_purchase, run_jobs_at,
    send_store_event, submit_token, sum_granted_likes,
};
use crate::support::TestServer;

#[sqlx::test(migrations = false)]
async fn purchase_changes_state_from_none_to_active(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let token = create_purchase_token(&user, "m3").await;
    assert_eq!(get_membership(&user).await["state"], "none");

    let membership = submit_token(&user, &token).await.expect_success();

    assert_eq!(membership["state"], "active");
    assert_eq!(membership["plan"], "m3");
    assert!(
        membership["period_end"]
            .as_str()
            .unwrap()
            .starts_with("2027-07-12")
    );
    assert!(
        membership["next_grant_at"]
            .as_str()
            .unwrap()
            .starts_with("2027-05-12")
    );
    assert_eq!(get_membership(&user).await, membership);
}

#[sqlx::test(migrations = false)]
async fn invalid_token_changes_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    submit_token(&user, "not a token")
        .await
        .expect_error(422, "invalid_purchase");

    assert_eq!(get_membership(&user).await["state"], "none");
    assert_eq!(user.get_like_balance().await, 0);
}

#[sqlx::test(migrations = false)]
async fn purchase_requires_a_session(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let token = create_purchase_token(&server.create_user().await, "m1").await;

    let response = server
        .client
        .post("/membership/purchases", json!({"purchase_token": token}))
        .await;

    response.expect_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn concurrent_submissions_of_one_token_grant_once(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let token = create_purchase_token(&user, "m1").await;

    for response in join_all((0..6).map(|_| submit_token(&user, &token))).await {
        response.expect_success();
    }

    assert_eq!(user.get_like_balance().await, 30);
}

#[sqlx::test(migrations = false)]
async fn restoring_twice_grants_nothing_and_keeps_a_cancellation(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m3").await;
    send_store_event(&user, "cancel").await;

    restore_purchase(&user).await;

    assert_eq!(restore_purchase(&user).await["state"], "cancelled");
    assert_eq!(user.get_like_balance().await, 30);
}

#[sqlx::test(migrations = false)]
async fn replayed_token_does_not_undo_a_refund(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let token = purchase_plan(&user, "m3").await;
    send_store_event(&user, "refund").await;

    assert_eq!(
        submit_token(&user, &token).await.expect_success()["state"],
        "expired"
    );
    assert_eq!(user.get_like_balance().await, 0);
}

#[sqlx::test(migrations = false)]
async fn second_account_is_refused_before_and_after_the_buyer_submits(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let buyer = server.create_user().await;
    let other_user = server.create_user().await;
    let token = create_purchase_token(&buyer, "m1").await;

    submit_token(&other_user, &token)
        .await
        .expect_error(409, "purchase_owned_by_another_account");
    submit_token(&buyer, &token).await.expect_success();
    submit_token(&other_user, &token)
        .await
        .expect_error(409, "purchase_owned_by_another_account");

    assert_eq!(buyer.get_like_balance().await, 30);
    assert_eq!(other_user.get_like_balance().await, 0);
}

#[sqlx::test(migrations = false)]
async fn restore_after_account_deletion_grants_only_the_remaining_months(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let deleted_user = server.create_user().await;
    let token = purchase_plan(&deleted_user, "m3").await;
    deleted_user.delete("/me").await.expect_success();
    let new_user = server.create_user().await;

    assert_eq!(
        submit_token(&new_user, &token).await.expect_success()["state"],
        "active"
    );
    assert_eq!(new_user.get_like_balance().await, 0);

    run_jobs_at(&server, "2027-08-01T00:00:00+09:00").await;
    assert_eq!(sum_granted_likes(&new_user).await, 60);
}

#[sqlx::test(migrations = false)]
async fn purchase_that_names_no_known_account_is_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let purchase = build_purchase(user.id, MembershipPlan::M1, server.app.now());

    for user_id in [None, Some(Uuid::new_v4())] {
        let token = encode_token(&StoreTransaction {
            user_id,
            ..purchase.clone()
        });
        submit_token(&user, &token)
            .await
            .expect_error(422, "invalid_purchase");
    }

    assert_eq!(user.get_like_balance().await, 0);
}

#[sqlx::test(migrations = false)]
async fn transaction_that_names_no_account_extends_the_owners_subscription(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;
    let upgrade = StoreTransaction {
        user_id: None,
        ..build_purchase(user.id, MembershipPlan::M6, server.app.now())
    };

    let membership = submit_token(&user, &encode_token(&upgrade))
        .await
        .expect_success();

    assert_eq!(membership["plan"], "m6");
}
