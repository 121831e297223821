//! In-app notifications, pushes, and the switches that control both.

mod delivery;
mod devices;
mod notification;
mod routes;
mod settings;

pub use delivery::{PushJob, enqueue_pushes, notify_users, send_push};
pub use notification::{Notification, NotificationType};
pub use routes::build_router;
pub use settings::delete_user_data;
