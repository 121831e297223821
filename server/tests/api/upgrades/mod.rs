//! Data that an earlier release stored, opened by the current server.

use sqlx::PgPool;
use tonaseki::auth::reinstate_user;
use uuid::Uuid;

use crate::support::{TestServer, TestUser};

const LAST_MIGRATION_OF_0_1: i64 = 16;
const ACTIVE_USER_ID: Uuid = Uuid::from_u128(1);
const SUSPENDED_USER_ID: Uuid = Uuid::from_u128(2);

async fn start_upgraded_server(pool: &PgPool) -> TestServer {
    sqlx::migrate!()
        .run_to(LAST_MIGRATION_OF_0_1, pool)
        .await
        .unwrap();
    sqlx::raw_sql(include_str!("data_0_1.sql"))
        .execute(pool)
        .await
        .unwrap();
    TestServer::start(pool).await
}

async fn list_attendee_ids(viewer: &TestUser) -> Vec<Uuid> {
    viewer.list_user_ids("/fixtures/stored/attendees").await
}

#[sqlx::test(migrations = false)]
async fn stored_profiles_appear_on_home(pool: PgPool) {
    let server = start_upgraded_server(&pool).await;
    let viewer = server.create_user().await;

    assert_eq!(viewer.list_user_ids("/users").await, [ACTIVE_USER_ID]);
}

#[sqlx::test(migrations = false)]
async fn stored_plan_of_a_suspended_user_stays_hidden(pool: PgPool) {
    let server = start_upgraded_server(&pool).await;
    let viewer = server.create_user().await;

    assert_eq!(list_attendee_ids(&viewer).await, [ACTIVE_USER_ID]);
}

#[sqlx::test(migrations = false)]
async fn stored_plan_reappears_after_reinstatement(pool: PgPool) {
    let server = start_upgraded_server(&pool).await;
    let viewer = server.create_user().await;

    reinstate_user(&mut pool.acquire().await.unwrap(), SUSPENDED_USER_ID)
        .await
        .unwrap();

    assert_eq!(
        list_attendee_ids(&viewer).await,
        [SUSPENDED_USER_ID, ACTIVE_USER_ID]
    );
}
