//! Likes between users, and the friendships that mutual likes create.

mod lists;
mod maintenance;
mod routes;
mod sending;

pub use lists::{Relationship, count_pending_likes, get_relationship};
pub use maintenance::{delete_user_data, end_friendship};
pub use routes::build_router;
pub use sending::send_like;
