//! MinIO and Mailpit, at the addresses in the `TEST_*` variables.

use serde_json::Value;
use tonaseki::infrastructure::photo_storage::S3Config;
use uuid::Uuid;

use super::{ApiClient, wait_until};

pub fn get_test_variable(name: &str) -> String {
    std::env::var(name).unwrap_or_else(|_| panic!("{name} must be set"))
}

pub async fn create_bucket() -> S3Config {
    let config = S3Config {
        s3_endpoint: get_test_variable("TEST_S3_ENDPOINT"),
        s3_region: "us-east-1".to_owned(),
        s3_bucket: format!("test-{}", Uuid::new_v4()),
        s3_access_key_id: get_test_variable("TEST_S3_ACCESS_KEY_ID"),
        s3_secret_access_key: get_test_variable("TEST_S3_SECRET_ACCESS_KEY"),
    };
    config
        .build_client()
        .create_bucket()
        .bucket(&config.s3_bucket)
        .send()
        .await
        .unwrap();
    config
}

pub async fn count_objects(config: &S3Config) -> usize {
    let listing = config
        .build_client()
        .list_objects_v2()
        .bucket(&config.s3_bucket)
        .send()
        .await
        .unwrap();
    listing.contents().len()
}

/// An address whose domain no other test uses, since all tests share one inbox.
pub fn generate_address(local_part: &str) -> String {
    format!("{local_part}@d{}.example", Uuid::new_v4().simple())
}

/// Mailpit's record of the newest message to `address`, with `Subject` and `Text`.
pub async fn wait_for_mail(address: &str) -> Value {
    let mailpit = ApiClient::new(get_test_variable("TEST_MAILPIT_URL"));
    let (_, domain) = address.rsplit_once('@').unwrap();
    let message_id = wait_until("mail in Mailpit", async || {
        let results = mailpit
            .get(&format!("/api/v1/search?query=to:{domain}"))
            .await
            .expect_success();
        results["messages"][0]["ID"].as_str().map(str::to_owned)
    })
    .await;
    mailpit
        .get(&format!("/api/v1/message/{message_id}"))
        .await
        .expect_success()
}

pub async fn wait_for_code(address: &str) -> String {
    let mail = wait_for_mail(address).await;
    super::find_code(mail["Text"].as_str().unwrap()).unwrap()
}
