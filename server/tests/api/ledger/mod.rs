use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestServer, parse_time};

#[sqlx::test(migrations = false)]
async fn acceptance_check_01_daily_like(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server
        .create_user_with(json!({"is_daily_like_pending": true}))
        .await;

    assert_eq!(user.get_like_balance().await, 1);

    let entries = user.list_items("/me/ledger").await;
    assert_eq!(entries.len(), 1);
    assert_eq!(
        (&entries[0]["delta"], &entries[0]["reason"]),
        (&json!(1), &json!("daily_login"))
    );
    assert_eq!(user.get_like_balance().await, 1);
}

#[sqlx::test(migrations = false)]
async fn twenty_concurrent_first_requests_grant_one_like(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server
        .create_user_with(json!({"is_daily_like_pending": true}))
        .await;

    let balances = join_all((0..20).map(|_| user.get_like_balance())).await;

    assert_eq!(balances, [1; 20]);
}

#[sqlx::test(migrations = false)]
async fn daily_like_arrives_at_midnight_jst(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    server.clock.freeze_time(parse_time("2027-04-12T14:59:59Z"));
    assert_eq!(user.get_like_balance().await, 0);

    server.clock.freeze_time(parse_time("2027-04-12T15:00:00Z"));
    assert_eq!(user.get_like_balance().await, 1);
}

#[sqlx::test(migrations = false)]
async fn history_pages_newest_first_without_gaps(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    for _ in 0..25 {
        server.clock.advance_time(chrono::TimeDelta::days(1));
        user.get("/me").await.expect_success();
    }

    let entries = user.list_items("/me/ledger").await;

    let times: Vec<_> = entries
        .iter()
        .map(|entry| parse_time(entry["created_at"].as_str().unwrap()))
        .collect();
    assert_eq!(times.len(), 25);
    assert!(times.is_sorted_by(|earlier_row, later_row| earlier_row > later_row));
}

#[sqlx::test(migrations = false)]
async fn history_rejects_a_forged_cursor(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    user.get("/me/ledger?cursor=AAAA")
        .await
        .expect_field_error("cursor", "invalid");
}
