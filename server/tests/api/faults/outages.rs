use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use tonaseki_dev::test_users::TEST_PASSWORD;

use crate::{
    chat::support::{open_conversation, post_message},
    profiles::support::save_profile,
    support::{
        ApiClient, TestUser, build_sample_jpeg,
        deployment::{Deployment, Instance},
        external_services::{count_objects, generate_address, wait_for_code},
        socket::TestSocket,
        wait_until, wait_with_timeout,
    },
};

/// Covers two runs of the jobs that are scheduled once a minute.
const SCHEDULED_JOB_TIMEOUT: Duration = Duration::from_secs(150);

/// Cuts the database while 16 clients send requests, and restores it once each has seen a 503.
async fn cut_database_under_load(deployment: &Deployment, instance: &Instance) {
    let users = join_all((0..16).map(|_| deployment.create_user(instance))).await;
    let request_until_refused = async |user: &TestUser| {
        wait_until("a failed request", async || {
            Some(user.get("/users").await).filter(|response| !response.is_success())
        })
        .await
        .expect_error(503, "service_unavailable");
    };
    let cut_database = async {
        users[0].get("/users").await.expect_success();
        deployment.database.cut();
    };
    tokio::join!(
        join_all(users.iter().map(request_until_refused)),
        cut_database
    );

    instance
        .client
        .get("/health")
        .await
        .expect_error(503, "service_unavailable");
    deployment.database.restore();
    // Each connection that was idle in the pool during the cut fails once.
    wait_until("the pool to recover", async || {
        let responses = join_all((0..32).map(|_| instance.client.get("/health"))).await;
        responses
            .iter()
            .all(|response| response.is_success())
            .then_some(())
    })
    .await;
}

async fn request_code(client: &ApiClient) -> String {
    let email = generate_address("mio");
    client
        .post("/auth/code/request", json!({"email": email}))
        .await
        .expect_success();
    email
}

async fn expect_mailed_code_to_sign_in(client: &ApiClient, email: &str) {
    let body =
        json!({"email": email, "code": wait_for_code(email).await, "is_adult_confirmed": true});
    client
        .post("/auth/code/verify", body)
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn live_events_resume_after_a_database_outage(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;
    let (sender, recipient) = (
        deployment.create_user(&instance).await,
        deployment.create_user(&instance).await,
    );
    let conversation_id = open_conversation(&sender, &recipient).await;
    let mut interrupted_socket = TestSocket::connect(&recipient).await;

    cut_database_under_load(&deployment, &instance).await;

    interrupted_socket.expect_close(4409).await;
    let mut socket = TestSocket::connect(&recipient).await;
    let ack = post_message(&sender, &conversation_id, "つながった").await;
    assert_eq!(
        socket.receive_frame_of_type("message.new").await["id"],
        ack["id"]
    );
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn background_jobs_resume_after_a_database_outage(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;

    cut_database_under_load(&deployment, &instance).await;

    let email = request_code(&instance.client).await;
    expect_mailed_code_to_sign_in(&instance.client, &email).await;
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn code_mail_is_retried_after_an_smtp_outage(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;
    deployment.smtp.cut();
    let email = request_code(&instance.client).await;
    wait_until("a failed send", async || {
        instance
            .read_log()
            .contains("mail server is unavailable")
            .then_some(())
    })
    .await;

    deployment.smtp.restore();

    expect_mailed_code_to_sign_in(&instance.client, &email).await;
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn only_uploads_fail_while_smtp_and_s3_are_down(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;
    let user = deployment.create_user(&instance).await;

    deployment.smtp.cut();
    deployment.s3.cut();

    user.post_photo(build_sample_jpeg())
        .await
        .expect_error(503, "service_unavailable");
    user.post(
        "/auth/login",
        json!({"email": user.email, "password": TEST_PASSWORD}),
    )
    .await
    .expect_success();
    save_profile(&user, json!({})).await.expect_success();
    user.get("/users").await.expect_success();
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn no_object_or_row_is_orphaned_by_an_s3_outage(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let instance = deployment.start_instance().await;
    let user = deployment.create_user(&instance).await;
    let photo = user.upload_sample_photo().await;
    save_profile(&user, json!({"photo_ids": [photo["id"]]}))
        .await
        .expect_success();

    deployment.s3.cut();
    save_profile(&user, json!({"photo_ids": []}))
        .await
        .expect_success();
    user.post_photo(build_sample_jpeg())
        .await
        .expect_error(503, "service_unavailable");
    deployment.s3.restore();
    wait_until("the removed photo's objects to be deleted", async || {
        (count_objects(&deployment.bucket).await == 0).then_some(())
    })
    .await;
    // The release binary has no adjustable clock, so the failed upload is aged instead.
    sqlx::query("UPDATE photos SET created_at = created_at - $1")
        .bind(TimeDelta::hours(24))
        .execute(&pool)
        .await
        .unwrap();

    wait_with_timeout(
        SCHEDULED_JOB_TIMEOUT,
        "the scheduled job to purge the photo rows",
        async || {
            let row_count: i64 = sqlx::query_scalar("SELECT count(*) FROM photos")
                .fetch_one(&pool)
                .await
                .unwrap();
            (row_count == 0).then_some(())
        },
    )
    .await;
    assert_eq!(count_objects(&deployment.bucket).await, 0);
}
