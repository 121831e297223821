//! Processes of the release binary, against PostgreSQL, MinIO and Mailpit.

use std::{fs::File, process::Stdio};

use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::process::{Child, Command};
use tonaseki::infrastructure::photo_storage::S3Config;
use tonaseki_dev::{DevState, test_users::create_test_user};

use super::{
    ApiClient, TestUser,
    external_services::{create_bucket, get_test_variable},
    tcp_proxy::TcpProxy,
    wait_until,
};

/// The services that instances share, each behind a proxy that a test can cut.
pub struct Deployment {
    pub database: TcpProxy,
    pub smtp: TcpProxy,
    pub s3: TcpProxy,
    pub bucket: S3Config,
    /// Creates users directly in the database. It serves nothing and runs no job.
    seeder: DevState,
    _seeder_directory: TempDir,
}

pub struct Instance {
    pub process: Child,
    pub client: ApiClient,
    working_directory: TempDir,
}

/// `TONASEKI_BINARY` selects an installed binary instead of the one cargo built for the tests.
pub fn build_release_command() -> Command {
    let default_path = env!("CARGO_BIN_EXE_tonaseki");
    let mut command =
        Command::new(std::env::var("TONASEKI_BINARY").unwrap_or(default_path.to_owned()));
    command.env_clear().stdin(Stdio::null()).kill_on_drop(true);
    command
}

impl Deployment {
    pub async fn create(pool: &PgPool) -> Self {
        let bucket = create_bucket().await;
        let seeder_directory = TempDir::new().unwrap();
        Self {
            database: TcpProxy::start(pool.connect_options().to_url_lossy().as_str()).await,
            smtp: TcpProxy::start(&get_test_variable("TEST_SMTP_URL")).await,
            s3: TcpProxy::start(&bucket.s3_endpoint).await,
            bucket,
            seeder: DevState::initialize(pool.clone(), seeder_directory.path().to_owned())
                .await
                .unwrap(),
            _seeder_directory: seeder_directory,
        }
    }

    pub async fn start_instance(&self) -> Instance {
        let working_directory = TempDir::new().unwrap();
        let log_path = working_directory.path().join("log");
        let process = build_release_command()
            .arg("serve")
            .envs([
                ("PORT", "0"),
                ("METRICS_ADDRESS", "127.0.0.1:0"),
                ("DATABASE_URL", &self.database.url),
                ("SECRET_KEY", "a-secret-key-for-the-release-tests"),
                ("OPERATOR_NAME", "Test operator"),
                ("CONTACT_EMAIL", "support@operator.example"),
                ("SMTP_URL", &self.smtp.url),
                ("MAIL_FROM", "Tonaseki <no-reply@operator.example>"),
                ("S3_ENDPOINT", &self.s3.url),
                ("S3_BUCKET", &self.bucket.s3_bucket),
                ("S3_ACCESS_KEY_ID", &self.bucket.s3_access_key_id),
                ("S3_SECRET_ACCESS_KEY", &self.bucket.s3_secret_access_key),
            ])
            .current_dir(&working_directory)
            .stderr(File::create(&log_path).unwrap())
            .spawn()
            .unwrap();
        let address = wait_until("the instance to listen", async || {
            find_logged_address(&std::fs::read_to_string(&log_path).unwrap(), "listening")
        })
        .await;
        Instance {
            process,
            client: ApiClient::new(format!("http://{address}")),
            working_directory,
        }
    }

    /// A user with 3 likes, the cost of one conversation, whose client calls `instance`.
    pub async fn create_user(&self, instance: &Instance) -> TestUser {
        let options = serde_json::from_value(json!({"like_balance": 3})).unwrap();
        let login = create_test_user(&self.seeder.app, options).await.unwrap();
        TestUser {
            id: login.user_id,
            email: login.email,
            client: instance.client.with_token(&login.token),
        }
    }
}

impl Instance {
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.working_directory.path().join("log")).unwrap()
    }

    pub fn get_metrics_client(&self) -> ApiClient {
        let address = find_logged_address(&self.read_log(), "serving metrics").unwrap();
        ApiClient::new(format!("http://{address}"))
    }
}

fn find_logged_address(log: &str, message: &str) -> Option<String> {
    log.lines()
        .filter_map(|line| serde_json::from_str::<Value>(line).ok())
        .find(|record| record["fields"]["message"] == message)
        .map(|record| record["fields"]["address"].as_str().unwrap().to_owned())
}
