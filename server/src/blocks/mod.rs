//! Blocks between users. The SQL function `visible_profiles` applies them to every read.

mod blocking;
mod routes;

pub use blocking::{block_user, delete_user_data, publish_visibility_change};
pub use routes::build_router;
