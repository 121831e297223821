use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{
    apply_to, create_recruitment, list_recruitment_paths, post_action, post_application,
    post_recruitment,
};
use crate::{
    fixtures::support::start_server_with_fixtures,
    support::{TestServer, TestUser},
};

fn build_women_only_fields() -> Value {
    json!({"conditions": ["women_only"]})
}

async fn set_gender_to_male(server: &TestServer, user: &TestUser) {
    sqlx::query("UPDATE profiles SET gender = 'male' WHERE user_id = $1")
        .bind(user.id)
        .execute(&server.app.pool)
        .await
        .unwrap();
}

#[sqlx::test(migrations = false)]
async fn non_female_user_cannot_list_open_or_apply(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let recruitment_path =
        create_recruitment(&server.create_user().await, build_women_only_fields()).await;

    for gender in ["male", "other", "not_stated"] {
        let user = server.create_user_with(json!({"gender": gender})).await;

        assert!(user.list_items("/recruitments").await.is_empty());
        user.get(&recruitment_path)
            .await
            .expect_error(403, "women_only");
        post_application(&user, &recruitment_path)
            .await
            .expect_error(403, "women_only");
    }
}

#[sqlx::test(migrations = false)]
async fn non_female_user_cannot_create(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user = server.create_user_with(json!({"gender": "male"})).await;

    post_recruitment(&user, build_women_only_fields())
        .await
        .expect_error(403, "women_only");
}

#[sqlx::test(migrations = false)]
async fn eligibility_is_checked_again_at_acceptance(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, build_women_only_fields()).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    set_gender_to_male(&server, &applicant).await;

    post_action(&owner, &application_path, "accept")
        .await
        .expect_error(403, "women_only");
}

#[sqlx::test(migrations = false)]
async fn owner_who_is_no_longer_female_is_the_only_viewer(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, build_women_only_fields()).await;

    set_gender_to_male(&server, &owner).await;

    assert!(applicant.list_items("/recruitments").await.is_empty());
    assert_eq!(
        list_recruitment_paths(&owner, "/me/recruitments?role=owner").await,
        [recruitment_path]
    );
}
