//! A running server with stand-ins, and a client for it.

mod client;
pub mod deployment;
pub mod external_services;
mod server;
pub mod socket;
mod tcp_proxy;

use std::time::Duration;

use chrono::{DateTime, Utc};
use serde_json::Value;
use uuid::Uuid;

pub use client::{ApiClient, ApiResponse};
pub use server::{TestServer, TestUser};

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `find_value` until it returns `Some`.
pub async fn wait_until<T>(description: &str, find_value: impl AsyncFn() -> Option<T>) -> T {
    wait_with_timeout(WAIT_TIMEOUT, description, find_value).await
}

pub async fn wait_with_timeout<T>(
    timeout: Duration,
    description: &str,
    find_value: impl AsyncFn() -> Option<T>,
) -> T {
    let poll = async {
        loop {
            match find_value().await {
                Some(value) => return value,
                None => tokio::time::sleep(POLL_INTERVAL).await,
            }
        }
    };
    tokio::time::timeout(timeout, poll)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting for {description}"))
}

pub fn get_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}

/// Returns `object` with `fields` added or replaced.
pub fn merge_fields(mut object: Value, fields: Value) -> Value {
    for (name, value) in fields.as_object().unwrap() {
        object[name] = value.clone();
    }
    object
}

pub fn parse_time(rfc3339: &str) -> DateTime<Utc> {
    rfc3339.parse().unwrap()
}

/// The six-digit code in the body of a mail.
pub fn find_code(body: &str) -> Option<String> {
    let code = regex::Regex::new(r"\d{6}").unwrap().find(body)?;
    Some(code.as_str().to_owned())
}

pub fn build_sample_jpeg() -> Vec<u8> {
    encode_black_jpeg(16, 16)
}

pub fn encode_black_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut jpeg = std::io::Cursor::new(Vec::new());
    image::RgbImage::new(width, height)
        .write_to(&mut jpeg, image::ImageFormat::Jpeg)
        .unwrap();
    jpeg.into_inner()
}
