//! Blocks between users. The SQL function `visible_profiles` applies them to every read.

mod blocking;
mod events;
mod list;
mod routes;

pub use blocking::{block_user, delete_user_data};
pub use events::publish_status_change;
pub use routes::build_router;
