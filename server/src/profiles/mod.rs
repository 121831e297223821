//! The user's own profile, and the summary that other users see.

mod editing;
mod me;
mod moderation;
mod routes;
mod summary;

pub use editing::{ProfileFields, delete_user_data, record_login, save_profile};
pub use moderation::{hide_profile_content, restore_profile_content};
pub use routes::build_router;
pub use summary::{FanLevel, Gender, UserSummary, get_visible_user};
