//! Stand-ins, seed data and `/dev` routes. The release binary never depends on this package.

pub mod adjustable_clock;
pub mod captured_mail;
pub mod directory_storage;
pub mod fake_store;
pub mod recorded_push;
mod routes;
pub mod seed;
pub mod test_users;

use std::{path::PathBuf, sync::Arc};

use axum::{
    Router,
    http::{HeaderValue, Uri},
};
use sqlx::PgPool;
use tonaseki::{
    config::Settings,
    infrastructure::database::migrate_database,
    state::{AppState, Services},
};
use tower_http::cors::{AllowOrigin, CorsLayer};

use crate::{
    adjustable_clock::AdjustableClock, captured_mail::CapturedMail,
    directory_storage::DirectoryStorage, fake_store::FakeStore, recorded_push::RecordedPush,
};

/// The server's state, with handles to the stand-ins inside it.
#[derive(Clone)]
pub struct DevState {
    pub app: AppState,
    pub clock: Arc<AdjustableClock>,
    pub mail: Arc<CapturedMail>,
    pub push: Arc<RecordedPush>,
}

impl DevState {
    /// Migrates the database and hands the stand-ins to the server.
    pub async fn initialize(pool: PgPool, photo_directory: PathBuf) -> anyhow::Result<Self> {
        migrate_database(&pool).await?;
        sqlx::raw_sql(include_str!("schema.sql"))
            .execute(&pool)
            .await?;

        let clock = Arc::new(AdjustableClock::load(&pool).await?);
        let mail = Arc::new(CapturedMail::default());
        let push = Arc::new(RecordedPush::default());

        let services = Services {
            clock: clock.clone(),
            mailer: mail.clone(),
            photo_storage: Arc::new(DirectoryStorage::create(photo_directory)?),
            push_service: Some(push.clone()),
            purchase_verifier: Arc::new(FakeStore),
        };
        let settings = Settings {
            secret_key: "development-only-secret-key-0123456789".to_owned(),
            operator_name: "Tonaseki".to_owned(),
            contact_email: "support@tonaseki.example".to_owned(),
            client_ip_header: None,
        };
        let app = AppState::new(pool, services, settings);
        Ok(Self {
            app,
            clock,
            mail,
            push,
        })
    }

    /// The API plus `/dev`, with CORS for a browser preview served from this machine.
    pub fn build_router(&self) -> Router {
        let cors = CorsLayer::very_permissive()
            .allow_credentials(false)
            .allow_origin(AllowOrigin::predicate(|origin, _| {
                is_loopback_origin(origin)
            }));
        tonaseki::http::build_router(self.app.clone())
            .merge(routes::build_router(self))
            .layer(cors)
    }
}

fn is_loopback_origin(origin: &HeaderValue) -> bool {
    Uri::try_from(origin.as_bytes())
        .is_ok_and(|uri| matches!(uri.host(), Some("localhost" | "127.0.0.1" | "[::1]")))
}
