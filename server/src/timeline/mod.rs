//! The shared timeline: posts and their comments.

mod comments;
mod feed;
mod posts;
mod removal;
mod routes;

pub use comments::{NewComment, save_comment};
pub use posts::{NewPost, save_post};
pub use removal::{delete_user_data, set_comment_hidden, set_post_hidden};
pub use routes::build_router;
