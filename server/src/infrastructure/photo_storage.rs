use std::time::Duration;

use async_trait::async_trait;
use aws_sdk_s3::{
    Client,
    config::{
        Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
        timeout::TimeoutConfig,
    },
    operation::get_object::GetObjectError,
};
use bytes::Bytes;

const OPERATION_TIMEOUT: Duration = Duration::from_secs(10);

/// A private bucket of JPEG objects.
#[async_trait]
pub trait PhotoStorage: Send + Sync {
    async fn put_object(&self, key: &str, jpeg: Bytes) -> anyhow::Result<()>;
    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>>;
    /// Succeeds when the object does not exist.
    async fn delete_object(&self, key: &str) -> anyhow::Result<()>;
}

#[derive(clap::Args)]
pub struct S3Config {
    #[arg(long, env)]
    pub s3_endpoint: String,
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,
    #[arg(long, env)]
    pub s3_bucket: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_access_key_id: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: String,
}

impl S3Config {
    pub fn build_client(&self) -> Client {
        let credentials = Credentials::new(
            &self.s3_access_key_id,
            &self.s3_secret_access_key,
            None,
            None,
            "configuration",
        );
        let config = aws_sdk_s3::Config::builder()
            .endpoint_url(&self.s3_endpoint)
            .region(Region::new(self.s3_region.clone()))
            .credentials_provider(credentials)
            // Path style and optional checksums are what S3-compatible stores have in common.
            .force_path_style(true)
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(OPERATION_TIMEOUT)
                    .build(),
            )
            .build();
        Client::from_conf(config)
    }
}

pub struct S3PhotoStorage {
    client: Client,
    bucket: String,
}

impl S3PhotoStorage {
    pub fn new(config: &S3Config) -> Self {
        Self {
            client: config.build_client(),
            bucket: config.s3_bucket.clone(),
        }
    }
}

#[async_trait]
impl PhotoStorage for S3PhotoStorage {
    async fn put_object(&self, key: &str, jpeg: Bytes) -> anyhow::Result<()> {
        let request = self.client.put_object().bucket(&self.bucket).key(key);
        request
            .content_type("image/jpeg")
            .body(jpeg.into())
            .send()
            .await?;
        Ok(())
    }

    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>> {
        match self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(key)
            .send()
            .await
        {
            Ok(output) => Ok(Some(output.body.collect().await?.into_bytes())),
            Err(error)
                if error
                    .as_service_error()
                    .is_some_and(GetObjectError::is_no_such_key) =>
            {
                Ok(None)
            }
            Err(error) => Err(error.into()),
        }
    }

    async fn delete_object(&self, key: &str) -> anyhow::Result<()> {
        self.client
            .delete_object()
            .bucket(&self.bucket)
            .key(key)
            .send()
            .await?;
        Ok(())
    }
}
