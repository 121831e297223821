use sqlx::PgPool;

use crate::support::TestServer;

#[sqlx::test(migrations = false)]
async fn every_document_exists_in_both_languages_with_no_unfilled_placeholder(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for name in ["terms", "privacy", "safety", "contact", "account-deletion"] {
        for language in ["ja", "en"] {
            let path = format!("/legal/{name}/content?language={language}");
            let document = server.client.get(&path).await.expect_success();
            for section in document["sections"].as_array().unwrap() {
                assert!(
                    !section["paragraphs"].to_string().contains('{'),
                    "{path}: {section}"
                );
            }
        }
    }
}

#[sqlx::test(migrations = false)]
async fn contact_page_shows_the_configured_address(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server
        .client
        .build_request(reqwest::Method::GET, "/legal/contact")
        .send()
        .await
        .unwrap();

    assert!(
        response
            .text()
            .await
            .unwrap()
            .contains(&server.app.settings.contact_email)
    );
}
