use std::ops::Deref;

use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tonaseki::{
    auth,
    infrastructure::{database::connect_pool, jobs::run_scheduled_jobs},
    server::run_server,
};
use tonaseki_dev::{DevState, test_users::create_test_user};
use uuid::Uuid;

use super::{ApiClient, parse_time};

/// Monday 12:00 JST. Tests start here so that no result depends on the real date.
const START_TIME: &str = "2027-04-12T03:00:00Z";
const POOL_SIZE: u32 = 10;

/// Dereferences to the stand-ins: `server.clock`, `server.mail`, `server.app.pool`.
pub struct TestServer {
    dev: DevState,
    /// Sends no token.
    pub client: ApiClient,
    pub photo_directory: TempDir,
}

/// Dereferences to a client that sends the user's token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub client: ApiClient,
}

impl TestServer {
    /// Takes the pool of `#[sqlx::test(migrations = false)]`. A second call starts a second instance.
    pub async fn start(test_pool: &PgPool) -> Self {
        let pool = connect_pool((*test_pool.connect_options()).clone(), POOL_SIZE)
            .await
            .unwrap();
        let photo_directory = TempDir::new().unwrap();
        let dev = DevState::initialize(pool, photo_directory.path().to_owned())
            .await
            .unwrap();
        dev.clock.set_time(parse_time(START_TIME));

        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let client = ApiClient::new(format!("http://{}", listener.local_addr().unwrap()));
        tokio::spawn(run_server(dev.app.clone(), listener, dev.build_router()));
        Self {
            dev,
            client,
            photo_directory,
        }
    }

    /// A woman who follows club 2, with 0 likes and today's daily like already granted.
    pub async fn create_user(&self) -> TestUser {
        self.create_user_with(json!({})).await
    }

    /// `options` holds fields of `TestUserOptions`, such as `{"like_balance": 3}`.
    pub async fn create_user_with(&self, options: Value) -> TestUser {
        let login = create_test_user(&self.app, serde_json::from_value(options).unwrap())
            .await
            .unwrap();
        TestUser {
            id: login.user_id,
            email: login.email,
            client: self.client.with_token(&login.token),
        }
    }

    /// Changes only the status: no audit entry, mail or event for other users.
    pub async fn suspend_user(&self, user: &TestUser) {
        let mut connection = self.app.pool.acquire().await.unwrap();
        auth::suspend_user(&mut connection, user.id, "spam")
            .await
            .unwrap();
    }

    pub fn count_stored_objects(&self) -> usize {
        self.photo_directory.path().read_dir().unwrap().count()
    }

    pub async fn run_scheduled_jobs(&self) {
        run_scheduled_jobs(&self.app).await.unwrap();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.app.shutdown.cancel();
    }
}

impl Deref for TestServer {
    type Target = DevState;

    fn deref(&self) -> &DevState {
        &self.dev
    }
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
