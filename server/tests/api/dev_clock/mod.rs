use serde_json::json;
use sqlx::PgPool;

use crate::support::TestServer;

async fn move_clock_backward(server: &TestServer) {
    server
        .client
        .put("/dev/clock", json!({"now": "2027-01-01T00:00:00+09:00"}))
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn home_stays_in_activity_order_after_a_move_backward(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let earlier_user = server.create_user().await;

    move_clock_backward(&server).await;

    let (later_user, viewer) = (server.create_user().await, server.create_user().await);
    assert_eq!(
        viewer.list_user_ids("/users").await,
        [later_user.id, earlier_user.id]
    );
}

#[sqlx::test(migrations = false)]
async fn code_can_be_requested_again_after_a_move_backward(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let request_code = || {
        server
            .client
            .post("/auth/code/request", json!({"email": "mio@example.jp"}))
    };
    request_code().await.expect_success();

    move_clock_backward(&server).await;

    request_code().await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn move_backward_grants_no_daily_like(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;

    move_clock_backward(&server).await;

    assert_eq!(user.get_like_balance().await, 0);
}
