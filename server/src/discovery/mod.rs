//! Finding other users: Home, a player's fans, detailed search and User detail.

mod detail;
mod home;
mod results;
mod routes;
mod search;

pub use routes::build_router;
