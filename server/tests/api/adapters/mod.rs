//! The SMTP and S3 adapters against real servers.

use bytes::Bytes;
use tonaseki::infrastructure::{
    mail::{Mail, Mailer, SmtpConfig, SmtpMailer},
    photo_storage::{PhotoStorage, S3PhotoStorage},
};

use crate::support::external_services::{
    create_bucket, generate_address, get_test_variable, wait_for_mail,
};

const SUBJECT: &str = "【トナセキ】確認コードのお知らせ";
const BODY: &str = "確認コード：012345";

async fn send_mail(to: &str) {
    let config = SmtpConfig {
        smtp_url: get_test_variable("TEST_SMTP_URL"),
        mail_from: "Tonaseki <no-reply@operator.example>".parse().unwrap(),
    };
    let mail = Mail {
        to: to.to_owned(),
        subject: SUBJECT.to_owned(),
        body: BODY.to_owned(),
    };
    SmtpMailer::new(config)
        .unwrap()
        .send_mail(mail)
        .await
        .unwrap();
}

#[tokio::test]
#[ignore = "needs Mailpit"]
async fn smtp_mailer_delivers_japanese_text() {
    let address = generate_address("mio");

    send_mail(&address).await;

    let mail = wait_for_mail(&address).await;
    assert_eq!(mail["Subject"], SUBJECT);
    assert_eq!(mail["Text"].as_str().unwrap().trim(), BODY);
}

#[tokio::test]
#[ignore = "needs Mailpit"]
async fn smtp_mailer_delivers_to_a_carrier_address_with_consecutive_dots() {
    let address = generate_address("a..b.");

    send_mail(&address).await;

    let mail = wait_for_mail(&address).await;
    assert_eq!(
        mail["To"][0]["Address"].as_str().unwrap().replace('"', ""),
        address
    );
}

#[tokio::test]
#[ignore = "needs MinIO"]
async fn s3_storage_returns_the_stored_bytes() {
    let storage = S3PhotoStorage::new(&create_bucket().await);
    let expected_bytes: Bytes = (0..=255).cycle().take(1_000_000).collect();

    storage
        .put_object("photo.jpg", expected_bytes.clone())
        .await
        .unwrap();

    assert_eq!(
        storage.get_object("photo.jpg").await.unwrap(),
        Some(expected_bytes)
    );
}

#[tokio::test]
#[ignore = "needs MinIO"]
async fn s3_storage_deletion_is_idempotent() {
    let storage = S3PhotoStorage::new(&create_bucket().await);
    storage
        .put_object("photo.jpg", Bytes::from_static(b"jpeg"))
        .await
        .unwrap();

    storage.delete_object("photo.jpg").await.unwrap();
    storage.delete_object("photo.jpg").await.unwrap();

    assert_eq!(storage.get_object("photo.jpg").await.unwrap(), None);
}
