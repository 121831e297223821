//! The `/dev` routes. Handlers take the stand-ins as `Extension<DevState>`.

mod clock;
mod mail;
mod push;
mod store;
mod users;

use axum::{Extension, Router};

use crate::DevState;

pub fn build_router(dev: &DevState) -> Router {
    Router::new()
        .merge(clock::build_router())
        .merge(mail::build_router())
        .merge(push::build_router())
        .merge(store::build_router())
        .merge(users::build_router())
        .layer(Extension(dev.clone()))
        .with_state(dev.app.clone())
}
