use std::io::Cursor;

use chrono::TimeDelta;
use image::{
    ImageDecoder, ImageEncoder, Rgb, RgbImage,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use tonaseki::photos;

use crate::{
    profiles::support::save_profile,
    support::{TestServer, encode_black_jpeg, get_id, wait_until},
};

/// A big-endian TIFF block: Orientation 6 (rotate 90° clockwise) and a GPS directory with GPSLatitudeRef.
#[rustfmt::skip]
const EXIF_WITH_ORIENTATION_6_AND_GPS: [u8; 56] = [
    b'M', b'M', 0, 42, 0, 0, 0, 8,
    0, 2,
    0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0,
    0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38,
    0, 0, 0, 0,
    0, 1,
    0, 1, 0, 2, 0, 0, 0, 2, b'N', 0, 0, 0,
    0, 0, 0, 0,
];

/// 64x32 as stored, white on the left: upright, it is 32x64 and white at the top.
fn encode_rotated_jpeg() -> Vec<u8> {
    let image = RgbImage::from_fn(64, 32, |x, _| Rgb([if x < 32 { 255 } else { 0 }; 3]));
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder
        .set_exif_metadata(EXIF_WITH_ORIENTATION_6_AND_GPS.to_vec())
        .unwrap();
    image.write_with_encoder(encoder).unwrap();
    jpeg
}

async fn download_photo(server: &TestServer, url: &Value) -> Vec<u8> {
    let response = server
        .client
        .build_request(Method::GET, url.as_str().unwrap())
        .send()
        .await
        .unwrap();
    response
        .error_for_status()
        .unwrap()
        .bytes()
        .await
        .unwrap()
        .to_vec()
}

#[sqlx::test(migrations = false)]
async fn jpeg_with_orientation_6_is_stored_upright(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let photo = server
        .create_user()
        .await
        .post_photo(encode_rotated_jpeg())
        .await
        .expect_success();

    let stored = image::load_from_memory(&download_photo(&server, &photo["url"]).await)
        .unwrap()
        .to_luma8();

    assert_eq!(stored.dimensions(), (32, 64));
    assert!(stored[(16, 8)][0] > 200 && stored[(16, 56)][0] < 50);
}

#[sqlx::test(migrations = false)]
async fn gps_metadata_is_removed_from_photo_and_thumbnail(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let photo = server
        .create_user()
        .await
        .post_photo(encode_rotated_jpeg())
        .await
        .expect_success();

    for url in [&photo["url"], &photo["thumbnail_url"]] {
        let mut decoder =
            JpegDecoder::new(Cursor::new(download_photo(&server, url).await)).unwrap();
        assert_eq!(decoder.exif_metadata().unwrap(), None);
    }
}

#[sqlx::test(migrations = false)]
async fn thumbnail_is_at_most_640_pixels_wide(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let photo = server
        .create_user()
        .await
        .post_photo(encode_black_jpeg(1280, 100))
        .await
        .expect_success();

    let thumbnail =
        image::load_from_memory(&download_photo(&server, &photo["thumbnail_url"]).await).unwrap();

    assert_eq!((thumbnail.width(), thumbnail.height()), (640, 50));
}

#[sqlx::test(migrations = false)]
async fn bytes_that_are_not_jpeg_are_rejected_and_store_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server
        .create_user()
        .await
        .post_photo(b"\x89PNG\r\n\x1a\n".to_vec())
        .await;

    response.expect_error(422, "invalid_photo");
    assert_eq!(server.count_stored_objects(), 0);
}

#[sqlx::test(migrations = false)]
async fn upload_over_5_mb_is_rejected(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server
        .create_user()
        .await
        .post_photo(vec![0; 5 * 1024 * 1024 + 1])
        .await;

    response.expect_error(413, "payload_too_large");
}

#[sqlx::test(migrations = false)]
async fn jpeg_over_the_pixel_limit_is_rejected(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server
        .create_user()
        .await
        .post_photo(encode_black_jpeg(6001, 8))
        .await;

    response.expect_error(422, "invalid_photo");
}

#[sqlx::test(migrations = false)]
async fn removing_a_profile_photo_deletes_its_objects(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let photo = user.upload_sample_photo().await;
    save_profile(&user, json!({"photo_ids": [photo["id"]]}))
        .await
        .expect_success();

    save_profile(&user, json!({"photo_ids": []}))
        .await
        .expect_success();

    user.get(photo["url"].as_str().unwrap())
        .await
        .expect_error(404, "not_found");
    wait_until("the objects to be deleted", async || {
        (server.count_stored_objects() == 0).then_some(())
    })
    .await;
}

#[sqlx::test(migrations = false)]
async fn scheduled_job_purges_only_unattached_uploads(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let (attached, _unattached) = (
        user.upload_sample_photo().await,
        user.upload_sample_photo().await,
    );
    save_profile(&user, json!({"photo_ids": [attached["id"]]}))
        .await
        .expect_success();
    server.clock.advance_time(TimeDelta::hours(24));

    server.run_scheduled_jobs().await;

    assert_eq!(server.count_stored_objects(), 2);
    user.get(attached["url"].as_str().unwrap())
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn object_written_after_its_owners_deletion_is_purged(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let key = photos::build_photo_key(get_id(&user.upload_sample_photo().await));
    user.delete("/me").await.expect_success();
    server.run_scheduled_jobs().await;

    let storage = &server.app.services.photo_storage;
    storage.put_object(&key, "late write".into()).await.unwrap();
    server.run_scheduled_jobs().await;

    assert_eq!(server.count_stored_objects(), 0);
}
