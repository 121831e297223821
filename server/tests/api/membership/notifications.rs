use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use tonaseki::membership::{MembershipPlan, StoreNotification, StoreTransaction};
use tonaseki_dev::fake_store::{
    encode_token,
    simulation::{StoreEvent, build_notification, build_purchase},
};

use super::support::{get_membership, submit_token};
use crate::support::{TestServer, TestUser};

async fn start_with_purchase(pool: &PgPool) -> (TestServer, TestUser, StoreTransaction) {
    let server = TestServer::start(pool).await;
    let user = server.create_user().await;
    let purchase = build_purchase(user.id, MembershipPlan::M3, server.app.now());
    (server, user, purchase)
}

/// Builds the notification that the store signs `minute_offset` minutes after the purchase.
fn build_later_notification(
    purchase: &StoreTransaction,
    event: StoreEvent,
    minute_offset: i64,
) -> StoreNotification {
    let signed_at = purchase.signed_at + TimeDelta::minutes(minute_offset);
    build_notification(
        StoreTransaction {
            signed_at,
            ..purchase.clone()
        },
        event,
        signed_at,
    )
}

async fn post_notification(server: &TestServer, notification: &StoreNotification) {
    let body = json!({"signedPayload": encode_token(notification)});
    server
        .client
        .post("/membership/notifications", body)
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn notification_before_the_app_submission_grants_once(pool: PgPool) {
    let (server, user, purchase) = start_with_purchase(&pool).await;

    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Cancel, 1),
    )
    .await;
    assert_eq!(user.get_like_balance().await, 30);

    let membership = submit_token(&user, &encode_token(&purchase))
        .await
        .expect_success();
    assert_eq!(membership["state"], "cancelled");
    assert_eq!(user.get_like_balance().await, 30);
}

#[sqlx::test(migrations = false)]
async fn older_notification_does_not_overwrite_newer_state(pool: PgPool) {
    let (server, user, purchase) = start_with_purchase(&pool).await;

    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Expire, 2),
    )
    .await;
    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Cancel, 1),
    )
    .await;

    assert_eq!(get_membership(&user).await["state"], "expired");
}

#[sqlx::test(migrations = false)]
async fn duplicate_notification_id_is_ignored(pool: PgPool) {
    let (server, user, purchase) = start_with_purchase(&pool).await;
    let first = build_later_notification(&purchase, StoreEvent::Cancel, 1);
    let duplicate = StoreNotification {
        id: first.id,
        ..build_later_notification(&purchase, StoreEvent::Expire, 2)
    };

    post_notification(&server, &first).await;
    post_notification(&server, &duplicate).await;

    assert_eq!(get_membership(&user).await["state"], "cancelled");
}

#[sqlx::test(migrations = false)]
async fn reversed_refund_restores_the_membership_and_its_likes(pool: PgPool) {
    let (server, user, purchase) = start_with_purchase(&pool).await;
    submit_token(&user, &encode_token(&purchase))
        .await
        .expect_success();

    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Refund, 1),
    )
    .await;
    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Cancel, 2),
    )
    .await;

    assert_eq!(get_membership(&user).await["has_paid_entitlement"], true);
    assert_eq!(user.get_like_balance().await, 30);
}

#[sqlx::test(migrations = false)]
async fn notification_for_an_unknown_account_is_accepted_and_grants_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let purchase = build_purchase(uuid::Uuid::new_v4(), MembershipPlan::M1, server.app.now());

    post_notification(
        &server,
        &build_later_notification(&purchase, StoreEvent::Renew, 1),
    )
    .await;

    let entry_count: i64 = sqlx::query_scalar("SELECT count(*) FROM like_ledger")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(entry_count, 0);
}

#[sqlx::test(migrations = false)]
async fn unverifiable_notification_is_refused(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server
        .client
        .post(
            "/membership/notifications",
            json!({"signedPayload": "a.b.c"}),
        )
        .await;

    response.expect_error(422, "invalid_purchase");
}
