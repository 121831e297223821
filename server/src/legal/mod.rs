//! Public pages: terms, privacy, safety advice, contact and account deletion.

mod documents;
mod routes;

pub use routes::build_router;

/// Recorded for each user at sign-up. Change it whenever the terms change.
pub const TERMS_VERSION: &str = "2027-01-10";
