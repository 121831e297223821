use serde_json::json;
use sqlx::PgPool;

use super::support::{add_companion, apply_to, create_recruitment, list_recruitment_paths};
use crate::fixtures::support::{FIXTURE_ID, OTHER_FIXTURE_ID, start_server_with_fixtures};

#[sqlx::test(migrations = false)]
async fn each_filter_selects_its_recruitments(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let owner = server.create_user_with(json!({"club_id": 12})).await;
    let koshien = create_recruitment(
        &owner,
        json!({"conditions": ["beginners_welcome", "home_side"]}),
    )
    .await;
    let yokohama = create_recruitment(
        &owner,
        json!({"fixture_id": OTHER_FIXTURE_ID, "conditions": ["home_side"]}),
    )
    .await;
    let typed = create_recruitment(&owner, json!({"fixture_id": null, "venue": "甲子園"})).await;
    let later = create_recruitment(
        &owner,
        json!({"fixture_id": null, "venue": "甲子園", "date": "2027-04-20"}),
    )
    .await;

    for (query, expected_paths) in [
        (String::new(), vec![&koshien, &yokohama, &typed, &later]),
        ("club_id=1".to_owned(), vec![&koshien]),
        ("club_id=12".to_owned(), vec![&typed, &later]),
        ("date=2027-04-20".to_owned(), vec![&later]),
        ("conditions=home_side".to_owned(), vec![&koshien, &yokohama]),
        (
            "conditions=home_side,beginners_welcome".to_owned(),
            vec![&koshien],
        ),
        (format!("fixture_id={FIXTURE_ID}"), vec![&koshien, &typed]),
    ] {
        let paths = list_recruitment_paths(&owner, &format!("/recruitments?{query}")).await;
        assert_eq!(
            paths.iter().collect::<Vec<_>>(),
            expected_paths,
            "query {query}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn unknown_condition_is_rejected(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;

    let response = server
        .create_user()
        .await
        .get("/recruitments?conditions=cheap")
        .await;

    response.expect_field_error("conditions", "invalid");
}

#[sqlx::test(migrations = false)]
async fn list_omits_a_full_recruitment(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;

    add_companion(&owner, &applicant, &recruitment_path).await;

    assert!(applicant.list_items("/recruitments").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn pages_list_every_recruitment_once(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let mut expected_paths = Vec::new();
    for _ in 0..22 {
        expected_paths.push(create_recruitment(&server.create_user().await, json!({})).await);
    }

    assert_eq!(
        list_recruitment_paths(&server.create_user().await, "/recruitments").await,
        expected_paths
    );
}

#[sqlx::test(migrations = false)]
async fn own_lists_separate_posted_from_applied(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let applied_path = create_recruitment(&owner, json!({})).await;
    apply_to(&applicant, &applied_path).await;
    let posted_path = create_recruitment(&applicant, json!({})).await;

    assert_eq!(
        list_recruitment_paths(&applicant, "/me/recruitments?role=owner").await,
        [posted_path]
    );
    assert_eq!(
        list_recruitment_paths(&applicant, "/me/recruitments?role=applicant").await,
        [applied_path]
    );
}
