use sqlx::PgPool;

use super::support::{
    list_deltas, purchase_plan, reduce_balance_to, run_jobs_at, send_store_event, sum_granted_likes,
};
use crate::support::{TestServer, parse_time};

#[sqlx::test(migrations = false)]
async fn acceptance_check_06_join_and_monthly_grants(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    purchase_plan(&user, "m3").await;
    assert_eq!(list_deltas(&user, "join_grant").await, [30]);
    assert_eq!(user.get_like_balance().await, 30);

    run_jobs_at(&server, "2027-05-12T12:01:00+09:00").await;
    server.run_scheduled_jobs().await;
    assert_eq!(list_deltas(&user, "monthly_grant").await, [30]);
}

#[sqlx::test(migrations = false)]
async fn three_months_from_31_january_grant_on_each_month_end(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    server
        .clock
        .set_time(parse_time("2027-01-31T08:00:00+09:00"));
    let user = server.create_user().await;
    purchase_plan(&user, "m3").await;

    for (time, expected_total) in [
        ("2027-02-27T23:00:00+09:00", 30),
        ("2027-02-28T08:10:00+09:00", 60),
        ("2027-03-28T08:10:00+09:00", 60),
        ("2027-03-30T23:00:00+09:00", 60),
        ("2027-03-31T08:10:00+09:00", 90),
        ("2027-04-30T08:10:00+09:00", 90),
        ("2027-06-01T08:10:00+09:00", 90),
    ] {
        run_jobs_at(&server, time).await;
        assert_eq!(sum_granted_likes(&user).await, expected_total, "at {time}");
    }
}

#[sqlx::test(migrations = false)]
async fn late_job_catches_up_every_month_after_expiry(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    server
        .clock
        .set_time(parse_time("2027-01-31T08:00:00+09:00"));
    let user = server.create_user().await;
    purchase_plan(&user, "m3").await;

    run_jobs_at(&server, "2027-06-01T00:00:00+09:00").await;

    assert_eq!(sum_granted_likes(&user).await, 90);
}

#[sqlx::test(migrations = false)]
async fn concurrent_jobs_on_two_instances_grant_each_month_once(pool: PgPool) {
    let first_server = TestServer::start(&pool).await;
    let second_server = TestServer::start(&pool).await;
    let user = first_server.create_user().await;
    purchase_plan(&user, "m6").await;

    let time = "2027-06-13T00:00:00+09:00";
    tokio::join!(
        run_jobs_at(&first_server, time),
        run_jobs_at(&second_server, time),
        run_jobs_at(&second_server, time),
    );

    assert_eq!(list_deltas(&user, "monthly_grant").await, [30, 30]);
}

#[sqlx::test(migrations = false)]
async fn twelve_months_cancelled_on_the_first_day_grant_360(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m12").await;
    send_store_event(&user, "cancel").await;

    run_jobs_at(&server, "2028-05-01T00:00:00+09:00").await;

    assert_eq!(sum_granted_likes(&user).await, 360);
}

#[sqlx::test(migrations = false)]
async fn renewal_grants_30_as_a_monthly_grant(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;
    run_jobs_at(&server, "2027-05-12T12:01:00+09:00").await;

    assert_eq!(send_store_event(&user, "renew").await["state"], "active");

    assert_eq!(list_deltas(&user, "join_grant").await, [30]);
    assert_eq!(list_deltas(&user, "monthly_grant").await, [30]);
}

#[sqlx::test(migrations = false)]
async fn grace_grants_nothing_until_recovery(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;
    run_jobs_at(&server, "2027-05-12T12:01:00+09:00").await;
    send_store_event(&user, "grace").await;

    run_jobs_at(&server, "2027-05-20T12:00:00+09:00").await;
    assert_eq!(sum_granted_likes(&user).await, 30);

    send_store_event(&user, "renew").await;
    assert_eq!(sum_granted_likes(&user).await, 60);
}

#[sqlx::test(migrations = false)]
async fn replaced_period_stops_granting(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m3").await;
    run_jobs_at(&server, "2027-04-20T12:00:00+09:00").await;
    purchase_plan(&user, "m6").await;

    run_jobs_at(&server, "2027-12-01T00:00:00+09:00").await;

    assert_eq!(sum_granted_likes(&user).await, 30 + 6 * 30);
}

#[sqlx::test(migrations = false)]
async fn refund_reclaims_only_the_grants_of_its_period_and_stops_later_ones(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server
        .create_user_with(serde_json::json!({"like_balance": 50}))
        .await;
    purchase_plan(&user, "m3").await;

    assert_eq!(send_store_event(&user, "refund").await["state"], "expired");
    send_store_event(&user, "refund").await;
    run_jobs_at(&server, "2027-08-01T00:00:00+09:00").await;

    assert_eq!(list_deltas(&user, "refund").await, [-30]);
    assert_eq!(sum_granted_likes(&user).await, 30);
}

#[sqlx::test(migrations = false)]
async fn refund_reclaims_at_most_the_balance(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    purchase_plan(&user, "m1").await;
    reduce_balance_to(&server, &user, 12).await;

    send_store_event(&user, "refund").await;

    assert_eq!(user.get_like_balance().await, 0);
}
